import type { formatsTexts as englishTexts } from '@/i18n/en/formats';

export const formatsTexts: typeof englishTexts = {};
