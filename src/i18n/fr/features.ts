import type { featuresTexts as englishTexts } from '@/i18n/en/features';

export const featuresTexts: typeof englishTexts = {};
