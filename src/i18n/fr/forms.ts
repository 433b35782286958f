import type { formsTexts as englishTexts } from '@/i18n/en/forms';

export const formsTexts: typeof englishTexts = {};
