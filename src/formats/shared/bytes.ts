import type { ByteSink, ByteSource } from '@/platform/files';

const COPY_CHUNK_BYTES = 256 * 1024;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function writeText(sink: ByteSink, text: string): Promise<void> {
  return sink.writeBytes(encodeUtf8(text));
}

/** Awaits `onChunk` with the size of each chunk, so that the caller can yield or cancel. */
export async function copyBytes(
  source: ByteSource,
  sink: ByteSink,
  onChunk?: (byteCount: number) => Promise<void>,
): Promise<void> {
  for (let byteOffset = 0; byteOffset < source.sizeBytes; byteOffset += COPY_CHUNK_BYTES) {
    const bytes = await source.readBytes(byteOffset, COPY_CHUNK_BYTES);
    await sink.writeBytes(bytes);
    await onChunk?.(bytes.length);
  }
}
