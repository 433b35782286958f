import type { templatesTexts as englishTexts } from '@/i18n/en/templates';

export const templatesTexts: typeof englishTexts = {};
