import type { offsetTexts as englishTexts } from '@/i18n/en/offset';

export const offsetTexts: typeof englishTexts = {};
