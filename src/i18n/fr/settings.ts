import type { settingsTexts as englishTexts } from '@/i18n/en/settings';

export const settingsTexts: typeof englishTexts = {};
