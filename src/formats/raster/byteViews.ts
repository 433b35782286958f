import sumBy from 'lodash/sumBy';

import { createDataView } from '@/formats/shared/bytes';
import type { ByteSource } from '@/platform/files';

export interface ByteRange {
  byteOffset: number;
  byteCount: number;
}

export function concatenateBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let byteOffset = 0;
  for (const part of parts) {
    bytes.set(part, byteOffset);
    byteOffset += part.length;
  }
  return bytes;
}

/** The view is shorter at the end of the file, so that reading past the end throws. */
export async function readView(
  source: ByteSource,
  byteOffset: number,
  byteCount: number,
): Promise<DataView> {
  return createDataView(await source.readBytes(byteOffset, byteCount));
}

export function checkRange(source: ByteSource, { byteOffset, byteCount }: ByteRange): void {
  if (byteCount < 0 || byteOffset + byteCount > source.sizeBytes) {
    throw new RangeError(
      `byteCount=${byteCount} at byteOffset=${byteOffset} is outside sizeBytes=${source.sizeBytes}`,
    );
  }
}

export function readRange(source: ByteSource, range: ByteRange): Promise<Uint8Array> {
  checkRange(source, range);
  return source.readBytes(range.byteOffset, range.byteCount);
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    readBytes: (byteOffset, byteCount) =>
      Promise.resolve(bytes.slice(byteOffset, byteOffset + byteCount)),
  };
}
