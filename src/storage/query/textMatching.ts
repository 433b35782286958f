import { type SQL, sql } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import { normalizeSearchText } from '@/domain/text/searchText';

// SQLite's LIKE ignores the case of ASCII letters only, and never ignores an accent. So each letter
// becomes a GLOB class of its variants: `e` gives `[EeÈÉÊËèéêë…]`.
const LATIN_LETTERS = range(0x41, 0x180)
  .map((codePoint) => String.fromCodePoint(codePoint))
  .filter((character) => /^[a-z]+$/.test(normalizeSearchText(character)));

/** The iOS keyboard types the curly one. */
const APOSTROPHES = ["'", '’'];

const VARIANTS_BY_LETTERS = groupBy([...LATIN_LETTERS, ...APOSTROPHES], normalizeSearchText);

/** Such as `œ`, which a class cannot match against two letters. */
const LIGATURES = LATIN_LETTERS.filter((letter) => normalizeSearchText(letter).length > 1);

export type TextMatchMode = 'equals' | 'startsWith' | 'contains';

function toCharacterPattern(character: string): string {
  const variants = VARIANTS_BY_LETTERS[character] ?? uniq([character, character.toUpperCase()]);
  return variants.length > 1 || '*?['.includes(character) ? `[${variants.join('')}]` : character;
}

/** Compares `subject` with `text`, ignoring case and accents. No character of `text` is a wildcard. */
export function matchText(subject: SQL, mode: TextMatchMode, text: string): SQL {
  const normalizedText = normalizeSearchText(text);
  const prefix = mode === 'contains' ? '*' : '';
  const suffix = mode === 'equals' ? '' : '*';
  const pattern = prefix + Array.from(normalizedText, toCharacterPattern).join('') + suffix;
  let expandedSubject = subject;
  for (const ligature of LIGATURES) {
    const letters = normalizeSearchText(ligature);
    if (normalizedText.includes(letters)) {
      expandedSubject = sql`replace(${expandedSubject}, ${ligature}, ${letters})`;
    }
  }
  return sql`${expandedSubject} GLOB ${pattern}`;
}
