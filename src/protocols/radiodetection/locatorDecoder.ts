import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import type { DetectorReading } from '@/domain/features/types';
import { createSentenceReader, formatSentence, parseNumberField } from '@/protocols/nmea/sentences';

import { createFrameReader } from './pppFrames';

const METRES_PER_DEPTH_UNIT = new Map([
  ['cm', 0.01],
  ['inches', 0.0254],
]);

/** A survey measurement frame. Offsets include the 8 header bytes, and values are little-endian. */
export const FRAME_LAYOUT = {
  header: [0xff, 0x03, 0x00, 0x21, 0x01],
  payloadOffset: 8,
  frequencyOffset: 16,
  depthOffset: 28,
  currentOffset: 36,
  checksumOffset: 148,
  byteLength: 152,
};

/** Removes the binary noise of a 32-bit float or of a unit conversion. */
function scaleValue(value: number | null, factor = 1): number | null {
  return value !== null && Number.isFinite(value) && value >= 0
    ? Number((value * factor).toPrecision(7))
    : null;
}

function parseSentence(body: string): DetectorReading | null {
  const fields = body.split(',');
  const metresPerUnit = METRES_PER_DEPTH_UNIT.get(fields[11] ?? '');
  if (!body.startsWith('RD') || !metresPerUnit || fields[13] !== 'mA') {
    return null;
  }
  return {
    depthM: scaleValue(parseNumberField(fields[12]), metresPerUnit),
    currentMA: scaleValue(parseNumberField(fields[14])),
    frequencyHz: scaleValue(parseNumberField(fields[6]?.replace(/Hz$/, ''))),
    raw: formatSentence(body).trimEnd(),
  };
}

export function computePayloadChecksum(frame: DataView): number {
  const wordOffsets = range(FRAME_LAYOUT.payloadOffset, FRAME_LAYOUT.checksumOffset, 4);
  return sumBy(wordOffsets, (offset) => frame.getUint32(offset, true)) % 2 ** 32;
}

function parseFrame(frame: DataView): DetectorReading | null {
  const isMeasurement =
    frame.byteLength === FRAME_LAYOUT.byteLength &&
    FRAME_LAYOUT.header.every((byte, offset) => frame.getUint8(offset) === byte) &&
    frame.getUint32(FRAME_LAYOUT.checksumOffset, true) === computePayloadChecksum(frame);
  if (!isMeasurement) {
    return null;
  }
  return {
    depthM: scaleValue(frame.getFloat32(FRAME_LAYOUT.depthOffset, true)),
    currentMA: scaleValue(frame.getFloat32(FRAME_LAYOUT.currentOffset, true), 1000),
    frequencyHz: scaleValue(frame.getFloat32(FRAME_LAYOUT.frequencyOffset, true)),
    raw: range(frame.byteLength)
      .map((offset) => frame.getUint8(offset).toString(16).padStart(2, '0'))
      .join(''),
  };
}

/** Returns the depth that the locator sent, from the `raw` text of a reading. */
export function readRawDepthM(raw: string): number | null {
  if (raw.startsWith('$')) {
    return parseSentence(raw.slice(1, raw.indexOf('*')))?.depthM ?? null;
  }
  const bytes = Uint8Array.from(raw.match(/../g) ?? [], (digits) => parseInt(digits, 16));
  return parseFrame(new DataView(bytes.buffer))?.depthM ?? null;
}

/** Decodes both `$RDMRX` sentences and PPP frames, so that the protocol needs no setting. */
export function createLocatorDecoder(
  onReading: (reading: DetectorReading) => void,
): (bytes: Uint8Array) => void {
  /** The locator sends 0 for a depth that it did not measure, and as the frequency of radio mode. */
  function emitReading(reading: DetectorReading | null): void {
    if (reading) {
      const { depthM, frequencyHz } = reading;
      onReading({ ...reading, depthM: depthM || null, frequencyHz: frequencyHz || null });
    }
  }

  const readSentences = createSentenceReader((body) => emitReading(parseSentence(body)));
  const readFrames = createFrameReader((frame) => emitReading(parseFrame(frame)));
  return (bytes) => {
    readSentences(bytes);
    readFrames(bytes);
  };
}
