import type { positionTexts as englishTexts } from '@/i18n/en/position';

export const positionTexts: typeof englishTexts = {};
