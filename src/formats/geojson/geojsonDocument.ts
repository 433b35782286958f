import { createDamagedFileError, createNestingError } from '@/formats/errors';
import { MAX_NESTING_DEPTH } from '@/formats/limits';
import { visitTextChunks } from '@/formats/shared/textChunks';
import type { ByteSource } from '@/platform/files';

import { createFeatureSplitter } from './featureSplitter';

const TOO_DEEP_ARRAY = '['.repeat(MAX_NESTING_DEPTH + 1);

function parseJson(text: string, path: string): unknown {
  if (text.includes(TOO_DEEP_ARRAY)) {
    throw createNestingError(path);
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createDamagedFileError(path, 'invalid JSON', error);
  }
}

/**
 * Streams the elements of the top-level `features` array, unvalidated, in batches that may be
 * empty. Returns the rest of the document, in which that array is empty.
 */
export async function readGeoJsonDocument(
  source: ByteSource,
  path: string,
  visitElements: (elements: unknown[], fraction: number) => Promise<void>,
): Promise<unknown> {
  const splitter = createFeatureSplitter(path);
  await visitTextChunks(source, (text, fraction) =>
    visitElements(parseJson(`[${splitter.pushText(text)}]`, path) as unknown[], fraction),
  );
  return parseJson(splitter.getRemainingText(), path);
}
