import type { editingTexts as englishTexts } from '@/i18n/en/editing';

export const editingTexts: typeof englishTexts = {};
