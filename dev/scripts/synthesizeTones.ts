// Writes the app's tones as 16-bit mono WAV files. Run it with `npm run assets:tones`.
import { writeFileSync } from 'node:fs';

import kebabCase from 'lodash/kebabCase';

import type { Tone } from '@/platform/device';

const SAMPLE_RATE_HZ = 16_000;
const PEAK_AMPLITUDE = 0.85 * 0x7fff;
/** A note that starts or ends abruptly clicks. */
const FADE_SAMPLE_COUNT = 0.008 * SAMPLE_RATE_HZ;

// A frequency of 0 is a rest. A phone's speaker is weak below 400 Hz.
const MELODIES: Record<Tone, { frequenciesHz: number[]; noteDurationS: number }> = {
  accuracyLost: { frequenciesHz: [1319, 988, 659], noteDurationS: 0.16 },
  accuracyRestored: { frequenciesHz: [784, 1175, 1568], noteDurationS: 0.1 },
  confirmation: { frequenciesHz: [1760], noteDurationS: 0.14 },
  refusal: { frequenciesHz: [466, 0, 466], noteDurationS: 0.09 },
  approach: { frequenciesHz: [1397], noteDurationS: 0.06 },
  arrival: { frequenciesHz: [1397, 0, 1397, 0, 2093], noteDurationS: 0.06 },
  alarm: { frequenciesHz: [2093, 1568, 2093, 1568, 2093, 1568], noteDurationS: 0.13 },
};

function synthesizeNote(frequencyHz: number, durationS: number): number[] {
  const sampleCount = Math.round(durationS * SAMPLE_RATE_HZ);
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const gain = Math.min(1, Math.min(sampleIndex, sampleCount - sampleIndex) / FADE_SAMPLE_COUNT);
    const phaseRad = (2 * Math.PI * frequencyHz * sampleIndex) / SAMPLE_RATE_HZ;
    return Math.round(PEAK_AMPLITUDE * gain * Math.sin(phaseRad));
  });
}

function encodeChunk(chunkId: string, ...parts: Buffer[]): Buffer {
  const chunk = Buffer.concat([Buffer.from(chunkId), Buffer.alloc(4), ...parts]);
  chunk.writeUInt32LE(chunk.length - 8, 4);
  return chunk;
}

function encodeWav(samples: number[]): Buffer {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0); // PCM
  format.writeUInt16LE(1, 2); // Channel count
  format.writeUInt32LE(SAMPLE_RATE_HZ, 4);
  format.writeUInt32LE(SAMPLE_RATE_HZ * 2, 8); // Bytes per second
  format.writeUInt16LE(2, 12); // Bytes per frame
  format.writeUInt16LE(16, 14); // Bits per sample
  const data = Buffer.alloc(samples.length * 2);
  samples.forEach((sample, sampleIndex) => data.writeInt16LE(sample, sampleIndex * 2));
  return encodeChunk(
    'RIFF',
    Buffer.from('WAVE'),
    encodeChunk('fmt ', format),
    encodeChunk('data', data),
  );
}

for (const [tone, { frequenciesHz, noteDurationS }] of Object.entries(MELODIES)) {
  const samples = frequenciesHz.flatMap((frequencyHz) =>
    synthesizeNote(frequencyHz, noteDurationS),
  );
  writeFileSync(`src/assets/tones/${kebabCase(tone)}.wav`, encodeWav(samples));
}
