import type { layersTexts as englishTexts } from '@/i18n/en/layers';

export const layersTexts: typeof englishTexts = {
  count: {
    point_one: '{{count}} point',
    point_other: '{{count, integer}} points',
    line_one: '{{count}} ligne',
    line_other: '{{count, integer}} lignes',
    polygon_one: '{{count}} surface',
    polygon_other: '{{count, integer}} surfaces',
  },
};
