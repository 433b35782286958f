import { IS_LINE, IS_POLYGON } from '@/domain/map/styleFilters';
import type { Coordinate } from '@/domain/geometry/types';
import type { OverlayFeature, StyleLayer } from '@/domain/map/types';
import { colors } from '@/theme/colors';
import { mapColors } from '@/theme/mapColors';

const MARKER_STYLES = {
  vertex: { radius: 5, fill: colors.surfaceRaised, stroke: colors.brand },
  midpoint: { radius: 4.5, fill: colors.accent, stroke: colors.surfaceRaised },
  unfinished: { radius: 3.5, fill: colors.surfaceRaised, stroke: colors.accent },
  crossing: { radius: 7, fill: colors.danger, stroke: colors.surfaceRaised },
  snap: { radius: 13, fill: mapColors.highlightFill, stroke: mapColors.highlight },
};

type MarkerKind = keyof typeof MARKER_STYLES;

export function createMarker(kind: MarkerKind, coordinates: Coordinate[]): OverlayFeature[] {
  return coordinates.length === 0
    ? []
    : [{ geometry: { type: 'MultiPoint', coordinates }, properties: { kind } }];
}

export function createMarkerLayer(kind: MarkerKind): StyleLayer {
  const { radius, fill, stroke } = MARKER_STYLES[kind];
  return {
    id: kind,
    type: 'circle',
    filter: ['==', ['get', 'kind'], kind],
    paint: {
      'circle-radius': radius,
      'circle-color': fill,
      'circle-stroke-color': stroke,
      'circle-stroke-width': 2.5,
    },
  };
}

export const SHAPE_LAYERS: StyleLayer[] = [
  {
    id: 'fill',
    type: 'fill',
    filter: IS_POLYGON,
    paint: { 'fill-color': colors.accent, 'fill-opacity': 0.18 },
  },
  {
    id: 'line',
    type: 'line',
    filter: IS_LINE,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': ['match', ['get', 'role'], 'splitOff', colors.action, colors.accent],
      'line-width': 4,
    },
  },
  createMarkerLayer('vertex'),
  createMarkerLayer('crossing'),
];

const DASHED_LINE_LAYER: StyleLayer = {
  id: 'line',
  type: 'line',
  filter: IS_LINE,
  paint: { 'line-color': colors.accent, 'line-width': 3, 'line-dasharray': [1.6, 1.4] },
};

export const PREVIEW_LAYERS: StyleLayer[] = [DASHED_LINE_LAYER, createMarkerLayer('snap')];

export const UNFINISHED_LAYERS: StyleLayer[] = [DASHED_LINE_LAYER, createMarkerLayer('unfinished')];
