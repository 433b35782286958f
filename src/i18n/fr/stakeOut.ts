import type { stakeOutTexts as englishTexts } from '@/i18n/en/stakeOut';

export const stakeOutTexts: typeof englishTexts = {};
