import type { mapTexts as englishTexts } from '@/i18n/en/map';

export const mapTexts: typeof englishTexts = {};
