import { createNestingError } from '@/formats/errors';
import { MAX_NESTING_DEPTH } from '@/formats/limits';

const BACKSLASH = 0x5c;
const FEATURES_KEY = '"features"';
const ARRAY_START_PATTERN = /^\s*:\s*\[/;

interface FeatureSplitter {
  /** Returns the elements of `features` that this chunk completes, separated by commas. */
  pushText(chunk: string): string;
  /** Returns the document so far, without the elements that `pushText` returned. */
  getRemainingText(): string;
}

function findCharacter(text: string, character: string, startIndex: number): number {
  const index = text.indexOf(character, startIndex);
  return index < 0 ? text.length : index;
}

/** Returns the index of the quote that closes the string, or -1. */
function findStringEnd(text: string, openingIndex: number): number {
  let index = text.indexOf('"', openingIndex + 1);
  while (index >= 0) {
    let backslashCount = 0;
    while (text.charCodeAt(index - backslashCount - 1) === BACKSLASH) backslashCount += 1;
    if (backslashCount % 2 === 0) break;
    index = text.indexOf('"', index + 1);
  }
  return index;
}

/**
 * Cuts the top-level `features` array into pieces small enough for `JSON.parse`, which validates
 * them. It visits only quotes and braces, so that the native `indexOf` skips the coordinates.
 */
export function createFeatureSplitter(path: string): FeatureSplitter {
  let objectDepth = 0;
  let section: 'beforeFeatures' | 'afterKey' | 'features' | 'afterFeatures' = 'beforeFeatures';
  let headText = '';
  let scannedText = '';
  let unscannedText = '';

  function pushText(chunk: string): string {
    const text = unscannedText + chunk;
    let quoteIndex = -1;
    let openIndex = -1;
    let closeIndex = -1;
    let cursor = 0;
    let keptIndex = 0;
    let elementsEndIndex = 0;

    while (true) {
      if (quoteIndex < cursor) quoteIndex = findCharacter(text, '"', cursor);
      if (openIndex < cursor) openIndex = findCharacter(text, '{', cursor);
      if (closeIndex < cursor) closeIndex = findCharacter(text, '}', cursor);
      const braceIndex = openIndex < closeIndex ? openIndex : closeIndex;
      const index = quoteIndex < braceIndex ? quoteIndex : braceIndex;
      if (index === text.length) break;

      if (section === 'afterKey') {
        const arrayStart = ARRAY_START_PATTERN.exec(text.slice(cursor, index));
        section = arrayStart ? 'features' : 'beforeFeatures';
        if (arrayStart) {
          cursor = keptIndex = cursor + arrayStart[0].length;
          headText = scannedText + text.slice(0, keptIndex);
          scannedText = '';
        }
      }
      if (objectDepth === 1 && section === 'features' && index !== openIndex) {
        section = 'afterFeatures';
      }

      if (index === quoteIndex) {
        const endIndex = findStringEnd(text, index);
        if (endIndex < 0) break;
        cursor = endIndex + 1;
        const isTopLevel = objectDepth === 1 && section === 'beforeFeatures';
        if (isTopLevel && text.startsWith(FEATURES_KEY, index)) section = 'afterKey';
      } else {
        cursor = index + 1;
        objectDepth += index === openIndex ? 1 : -1;
        if (objectDepth > MAX_NESTING_DEPTH) throw createNestingError(path);
        if (objectDepth === 1 && section === 'features') elementsEndIndex = cursor;
      }
    }

    unscannedText = text.slice(cursor);
    if (elementsEndIndex === 0) {
      scannedText += text.slice(keptIndex, cursor);
      return '';
    }
    const elementsText = scannedText + text.slice(keptIndex, elementsEndIndex);
    scannedText = text.slice(elementsEndIndex, cursor);
    return elementsText.replace(/^\s*,/, '');
  }

  return { pushText, getRemainingText: () => headText + scannedText + unscannedText };
}
