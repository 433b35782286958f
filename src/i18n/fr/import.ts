import type { importTexts as englishTexts } from '@/i18n/en/import';

export const importTexts: typeof englishTexts = {};
