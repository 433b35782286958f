import type { exportTexts as englishTexts } from '@/i18n/en/export';

export const exportTexts: typeof englishTexts = {};
