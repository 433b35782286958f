import type { rastersTexts as englishTexts } from '@/i18n/en/rasters';

export const rastersTexts: typeof englishTexts = {};
