import { createMarkerLayer } from '@/components/recording/draftStyles';
import { IS_LINE, MAP_FONT } from '@/domain/map/styleFilters';
import type { StyleLayer } from '@/domain/map/types';
import { colors } from '@/theme/colors';
import { mapColors } from '@/theme/mapColors';

export const MARKER_LAYERS: StyleLayer[] = [
  {
    id: 'marker',
    type: 'circle',
    paint: {
      'circle-radius': 6,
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
      'text-size': 15,
      'text-anchor': 'top',
      'text-offset': [0, 1],
    },
    paint: {
      'text-color': mapColors.outline,
      'text-halo-color': mapColors.casing,
      'text-halo-width': 2,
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
  createMarkerLayer('snap'),
];
