import deburr from 'lodash/deburr';

/** Removes case, accents and curly apostrophes, so that "Cœur d’Îlot" and "coeur d'ilot" compare equal. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replaceAll('’', "'");
}

/** Tells whether `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearchText(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
