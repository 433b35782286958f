import { createDamagedFileError, createNestingError } from '@/formats/errors';
import { MAX_NESTING_DEPTH } from '@/formats/limits';
import { visitTextChunks } from '@/formats/shared/textChunks';
import type { ByteSource } from '@/platform/files';

import { createFeatureSplitter } from './featureSplitter';

const TOO_DEEP_ARRAY = '['.repeat(MAX_NESTING_DEPTH + 1);
const STRING_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"/g;
/** A string, or a member's value that is an integer of 16 digits or more. */
const LONG_INTEGER_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"|:\s*(-?\d{16,})(?=\s*[,}])/g;

function parseJson(text: string, path: string): unknown {
  if (text.includes(TOO_DEEP_ARRAY) && text.replace(STRING_PATTERN, '').includes(TOO_DEEP_ARRAY)) {
    throw createNestingError(path);
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createDamagedFileError(path, 'invalid JSON', error);
  }
}

function isUnsafeInteger(value: unknown): boolean {
  return typeof value === 'number' && Math.abs(value) > Number.MAX_SAFE_INTEGER;
}

function hasUnsafeInteger(element: unknown): boolean {
  const { id, properties } = (element ?? {}) as { id?: unknown; properties?: object | null };
  return isUnsafeInteger(id) || Object.values(properties ?? {}).some(isUnsafeInteger);
}

/** `JSON.parse` rounds a 64-bit identifier, so a batch that has one is parsed again with it quoted. */
function parseElements(text: string, path: string): unknown[] {
  const elements = parseJson(`[${text}]`, path) as unknown[];
  if (!elements.some(hasUnsafeInteger)) return elements;
  const quotedText = text.replace(LONG_INTEGER_PATTERN, (match, digits?: string) =>
    digits && String(Number(digits)) !== digits ? `:"${digits}"` : match,
  );
  return parseJson(`[${quotedText}]`, path) as unknown[];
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
    visitElements(parseElements(splitter.pushText(text), path), fraction),
  );
  return parseJson(splitter.getRemainingText(), path);
}
