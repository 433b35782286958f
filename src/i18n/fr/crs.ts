import type { crsTexts as englishTexts } from '@/i18n/en/crs';

export const crsTexts: typeof englishTexts = {};
