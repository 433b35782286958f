import type { reportTexts as englishTexts } from '@/i18n/en/report';

export const reportTexts: typeof englishTexts = {};
