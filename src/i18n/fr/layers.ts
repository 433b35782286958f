import type { layersTexts as englishTexts } from '@/i18n/en/layers';

export const layersTexts: typeof englishTexts = {};
