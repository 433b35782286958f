import type { queryTexts as englishTexts } from '@/i18n/en/query';

export const queryTexts: typeof englishTexts = {};
