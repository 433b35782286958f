import type { backgroundsTexts as englishTexts } from '@/i18n/en/backgrounds';

export const backgroundsTexts: typeof englishTexts = {};
