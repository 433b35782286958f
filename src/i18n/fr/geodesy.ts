import type { geodesyTexts as englishTexts } from '@/i18n/en/geodesy';

export const geodesyTexts: typeof englishTexts = {};
