import { IS_LINE, IS_POINT, MAP_FONT } from '@/domain/map/styleFilters';
import type { StyleLayer } from '@/domain/map/types';
import { colors } from '@/theme/colors';
import { mapColors } from '@/theme/mapColors';

/** A vertex holds its number, and a target has its name under it. */
export const MARKER_LAYERS: StyleLayer[] = [
  {
    id: 'marker',
    type: 'circle',
    paint: {
      'circle-radius': ['match', ['get', 'type'], 'vertex', 10, 6],
      'circle-color': ['case', ['==', ['get', 'isStaked'], true], colors.success, colors.accent],
      'circle-stroke-color': mapColors.casing,
      'circle-stroke-width': 2,
    },
  },
];

export const MARKER_LABEL_LAYERS: StyleLayer[] = [
  {
    id: 'label',
    type: 'symbol',
    layout: {
      'text-field': ['get', 'label'],
      'text-font': [MAP_FONT],
      'text-size': 14,
      'text-anchor': ['match', ['get', 'type'], 'vertex', 'center', 'top'],
      'text-radial-offset': ['match', ['get', 'type'], 'vertex', 0, 1.2],
    },
    paint: {
      'text-color': mapColors.outline,
      'text-halo-color': mapColors.casing,
      'text-halo-width': ['match', ['get', 'type'], 'vertex', 0, 2],
    },
  },
];

export const GUIDE_LAYERS: StyleLayer[] = [
  {
    id: 'line',
    type: 'line',
    filter: IS_LINE,
    paint: { 'line-color': colors.brand, 'line-width': 3, 'line-dasharray': [1.6, 1.2] },
  },
  {
    id: 'ring',
    type: 'circle',
    filter: IS_POINT,
    paint: {
      'circle-radius': 17,
      'circle-color': mapColors.highlightFill,
      'circle-stroke-color': mapColors.outline,
      'circle-stroke-width': 2,
    },
  },
];
