import type { gasTexts as englishTexts } from '@/i18n/en/gas';

export const gasTexts: typeof englishTexts = {};
