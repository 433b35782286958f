import type { archiveTexts as englishTexts } from '@/i18n/en/archive';

export const archiveTexts: typeof englishTexts = {};
