import type { checkTexts as englishTexts } from '@/i18n/en/check';

export const checkTexts: typeof englishTexts = {};
