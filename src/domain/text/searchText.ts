import deburr from 'lodash/deburr';

/** Removes case and accents, so that "Cœur d'Îlot" and "coeur d'ilot" compare equal. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase();
}

/** Tells whether `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearchText(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
