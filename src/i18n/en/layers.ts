export const layersTexts = {
  count: {
    point_one: '{{count}} point',
    point_other: '{{count, integer}} points',
    line_one: '{{count}} line',
    line_other: '{{count, integer}} lines',
    polygon_one: '{{count}} surface',
    polygon_other: '{{count, integer}} surfaces',
  },
};
