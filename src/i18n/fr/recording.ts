import type { recordingTexts as englishTexts } from '@/i18n/en/recording';

export const recordingTexts: typeof englishTexts = {};
