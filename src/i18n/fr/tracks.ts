import type { tracksTexts as englishTexts } from '@/i18n/en/tracks';

export const tracksTexts: typeof englishTexts = {};
