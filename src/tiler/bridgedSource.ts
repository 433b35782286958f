import { fromBase64 } from '@exodus/bytes/base64.js';
import pLimit from 'p-limit';
import QuickLRU from 'quick-lru';

import type { ByteSource } from '@/platform/files';

import type { HostFunctions } from './protocol';

/** Small enough that encoding one chunk does not delay the app's JavaScript thread. */
const CHUNK_SIZE_BYTES = 64 * 1024;
const CACHED_CHUNK_COUNT = 64;
const MAX_PENDING_READ_COUNT = 4;

/** Reads the app's file over the bridge, in cached chunks and a few at a time. */
export function createBridgedSource(host: HostFunctions, sizeBytes: number): ByteSource {
  const chunks = new QuickLRU<number, Promise<Uint8Array>>({ maxSize: CACHED_CHUNK_COUNT });
  const limitReads = pLimit(MAX_PENDING_READ_COUNT);

  function readChunk(chunkOffset: number): Promise<Uint8Array> {
    const chunk =
      chunks.get(chunkOffset) ??
      limitReads(async () => fromBase64(await host.readBase64(chunkOffset, CHUNK_SIZE_BYTES)));
    chunks.set(chunkOffset, chunk);
    return chunk;
  }

  return {
    sizeBytes,
    async readBytes(byteOffset, byteCount) {
      const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, sizeBytes - byteOffset)));
      let copiedCount = 0;
      while (copiedCount < bytes.length) {
        const offsetInChunk = (byteOffset + copiedCount) % CHUNK_SIZE_BYTES;
        const chunk = await readChunk(byteOffset + copiedCount - offsetInChunk);
        bytes.set(
          chunk.subarray(offsetInChunk, offsetInChunk + bytes.length - copiedCount),
          copiedCount,
        );
        copiedCount += CHUNK_SIZE_BYTES - offsetInChunk;
      }
      return bytes;
    },
  };
}
