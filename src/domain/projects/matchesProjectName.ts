import { normalizeSearchText } from '@/domain/text/searchText';

function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(/\s+/g, ' ').trim();
}

/** Ignores what a phone keyboard changes unasked: case, accents, spacing and curly apostrophes. */
export function matchesProjectName(typedName: string, projectName: string): boolean {
  return normalizeName(typedName) === normalizeName(projectName);
}
