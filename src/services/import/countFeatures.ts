import { readTextChunk } from '@/formats/shared/textChunks';
import type { ByteSource } from '@/platform/files';

/** Exceeds the shortest match of every `featurePattern`. */
const OVERLAP_LENGTH = 32;

/** Counts the matches of `featurePattern` in a text file. Awaits `onChunk` after each chunk. */
export async function countFeatures(
  source: ByteSource,
  featurePattern: RegExp,
  onChunk: () => Promise<void>,
): Promise<number> {
  let featureCount = 0;
  let byteOffset = 0;
  let unmatchedTail = '';
  while (byteOffset < source.sizeBytes) {
    const chunk = await readTextChunk(source, byteOffset);
    const gaps = (unmatchedTail + chunk.text).split(featurePattern);
    featureCount += gaps.length - 1;
    unmatchedTail = gaps.at(-1)?.slice(-OVERLAP_LENGTH) ?? '';
    byteOffset = chunk.endOffset;
    await onChunk();
  }
  return featureCount;
}
