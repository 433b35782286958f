import type { detectorTexts as englishTexts } from '@/i18n/en/detector';

export const detectorTexts: typeof englishTexts = {};
