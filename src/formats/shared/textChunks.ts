import { ensureString } from 'ensure-string';

import type { ByteSource } from '@/platform/files';

// Both are even, so that every chunk starts on a UTF-16 code unit.
const SAMPLE_CHUNK_BYTES = 128 * 1024;
const STREAM_CHUNK_BYTES = 32 * 1024;

/** True when two ASCII bytes precede `index`, which ends a character in UTF-8 and in UTF-16. */
function isCharacterBoundary(bytes: Uint8Array, index: number): boolean {
  return ((bytes[index - 2] ?? 0) | (bytes[index - 1] ?? 0)) < 0x80;
}

/** `ensureString` recognises UTF-16 by its byte order mark, so each later chunk gets a copy. */
async function decodeChunk(
  source: ByteSource,
  bytes: Uint8Array,
  byteOffset: number,
  encoding?: string,
): Promise<string> {
  const byteOrderMark = await source.readBytes(0, 2);
  if (byteOffset === 0 || byteOrderMark.some((byte) => byte < 0xfe)) {
    return ensureString(bytes, { encoding });
  }
  const markedBytes = new Uint8Array(byteOrderMark.length + bytes.length);
  markedBytes.set(byteOrderMark);
  markedBytes.set(bytes, byteOrderMark.length);
  return ensureString(markedBytes);
}

/** Decodes one chunk. `byteOffset` is 0, or the `endOffset` of the previous chunk. */
export async function readTextChunk(
  source: ByteSource,
  byteOffset: number,
  declaredEncoding?: string,
  maxByteCount = SAMPLE_CHUNK_BYTES,
): Promise<{ text: string; endOffset: number }> {
  const bytes = await source.readBytes(byteOffset, maxByteCount);
  const isLastChunk = byteOffset + bytes.length >= source.sizeBytes;
  let boundaryIndex = bytes.length;
  while (!isLastChunk && !isCharacterBoundary(bytes, boundaryIndex)) {
    boundaryIndex -= 2;
  }
  const byteCount = boundaryIndex > 0 ? boundaryIndex : bytes.length;
  const text = await decodeChunk(
    source,
    bytes.subarray(0, byteCount),
    byteOffset,
    declaredEncoding,
  );
  return { text, endOffset: byteOffset + byteCount };
}

/** Decodes the end of a file. Only its ASCII characters are reliable. */
export async function readTextTail(source: ByteSource, byteCount: number): Promise<string> {
  const byteOffset = 2 * Math.floor(Math.max(0, source.sizeBytes - byteCount) / 2);
  const bytes = await source.readBytes(byteOffset, source.sizeBytes - byteOffset);
  return decodeChunk(source, bytes, byteOffset);
}

/** Decodes a text file chunk by chunk. `fraction` is 1 for the last chunk, and only for it. */
export async function visitTextChunks(
  source: ByteSource,
  visitChunk: (text: string, fraction: number) => Promise<void>,
  declaredEncoding?: string,
): Promise<void> {
  let byteOffset = 0;
  while (byteOffset < source.sizeBytes) {
    const { text, endOffset } = await readTextChunk(
      source,
      byteOffset,
      declaredEncoding,
      STREAM_CHUNK_BYTES,
    );
    await visitChunk(text, endOffset / source.sizeBytes);
    byteOffset = endOffset;
  }
}
