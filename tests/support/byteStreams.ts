import fc from 'fast-check';

import type { GnssEpoch } from '@/domain/position/types';
import { createNmeaDecoder } from '@/protocols/nmea/nmeaDecoder';

export const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 120 }), { minLength: 1 });

/** Repeats `chunkSizes` until the bytes end. */
export function splitIntoChunks(bytes: Uint8Array, chunkSizes: number[]): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const chunkSize = chunkSizes[chunks.length % chunkSizes.length] ?? 1;
    chunks.push(bytes.subarray(offset, offset + chunkSize));
    offset += chunkSize;
  }
  return chunks;
}

export function decodeNmeaChunks(chunks: Uint8Array[]): GnssEpoch[] {
  const epochs: GnssEpoch[] = [];
  const decoder = createNmeaDecoder((epoch) => epochs.push(epoch));
  chunks.forEach((chunk) => decoder.pushBytes(chunk));
  decoder.flush();
  return epochs;
}

/** A `ConnectionListener` that keeps what it receives. */
export function createRecordingListener() {
  const receivedBytes: number[] = [];
  return {
    receivedBytes,
    onData: (bytes: Uint8Array) => void receivedBytes.push(...bytes),
    onClose: jest.fn(),
  };
}

export function decodeMessages<Message>(
  createDecoder: (onMessage: (message: Message) => void) => (bytes: Uint8Array) => void,
  chunks: (Uint8Array | string)[],
): Message[] {
  const messages: Message[] = [];
  const pushBytes = createDecoder((message) => messages.push(message));
  chunks.forEach((chunk) => pushBytes(Buffer.from(chunk)));
  return messages;
}

export function flipBit(bytes: Uint8Array, bitIndex: number): Uint8Array {
  const byteIndex = Math.floor(bitIndex / 8) % bytes.length;
  return bytes.map((byte, index) => (index === byteIndex ? byte ^ (1 << (bitIndex % 8)) : byte));
}
