import type { devicesTexts as englishTexts } from '@/i18n/en/devices';

export const devicesTexts: typeof englishTexts = {};
