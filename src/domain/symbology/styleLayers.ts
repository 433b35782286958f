import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { FeatureId } from '@/domain/features/types';
import type { Layer } from '@/domain/layers/types';
import { IS_POINT, IS_POLYGON, MAP_FONT } from '@/domain/map/styleFilters';
import type { StyleLayer } from '@/domain/map/types';
import { mapColors } from '@/theme/mapColors';

import {
  DASH_PATTERNS,
  FILL_OPACITY,
  getSymbology,
  OTHER_VALUES_COLOR,
  POINT_SYMBOL_SHAPES,
} from './symbology';
import type { LegendEntry } from './types';

type Expression = ExpressionSpecification;

export type StyledLayer = Pick<Layer, 'kind' | 'geometryType' | 'color' | 'opacity' | 'symbology'>;

const LABEL_MIN_ZOOM = 15;

/** Ids are strings in the sources, because Android converts the numbers of a filter to floats. */
export function createIdFilter(featureIds: FeatureId[], mode: 'include' | 'exclude'): Expression {
  // `match` needs at least one label, and no feature has an empty id.
  return [
    'match',
    ['get', 'id'],
    ['', ...featureIds.map(String)],
    mode === 'include',
    mode === 'exclude',
  ];
}

function createColorExpression(layer: StyledLayer, legend: LegendEntry[]): Expression {
  const [firstEntry, ...otherEntries] = legend;
  if (!firstEntry) {
    return ['to-color', ['coalesce', ['get', 'color'], layer.color]];
  }
  const otherCases = otherEntries.flatMap(({ option, color }) => [option, color]);
  return [
    'match',
    ['get', 'option'],
    firstEntry.option,
    firstEntry.color,
    ...otherCases,
    OTHER_VALUES_COLOR,
  ];
}

/** Returns the halo of the features that pass `filter`. */
export function createHaloLayers(filter: Expression): StyleLayer[] {
  return [
    {
      id: 'line-halo',
      type: 'line',
      filter: ['all', ['!', IS_POINT], filter],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': mapColors.highlight, 'line-width': 3.5, 'line-gap-width': 4 },
    },
    {
      id: 'point-halo',
      type: 'circle',
      filter: ['all', IS_POINT, filter],
      paint: {
        'circle-radius': 15,
        'circle-color': mapColors.highlight,
        'circle-opacity': 0.15,
        'circle-stroke-width': 4,
        'circle-stroke-color': mapColors.highlight,
      },
    },
  ];
}

/** Returns the symbols of the features that pass `filter`. */
export function createFeatureLayers(
  layer: StyledLayer,
  legend: LegendEntry[],
  filter: Expression,
): StyleLayer[] {
  const { pointSymbol, lineWidthPt, lineDash } = getSymbology(layer);
  const shape = POINT_SYMBOL_SHAPES[pointSymbol];
  const color = createColorExpression(layer, legend);
  return [
    {
      id: 'fill',
      type: 'fill',
      filter: ['all', IS_POLYGON, filter],
      paint: { 'fill-color': color, 'fill-opacity': FILL_OPACITY * layer.opacity },
    },
    {
      id: 'line',
      type: 'line',
      filter: ['all', ['!', IS_POINT], filter],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': color,
        'line-width': lineWidthPt,
        'line-opacity': layer.opacity,
        ...(lineDash !== 'solid' && { 'line-dasharray': DASH_PATTERNS[lineDash] }),
      },
    },
    {
      id: 'disc',
      type: 'circle',
      filter: ['all', IS_POINT, filter],
      paint: {
        'circle-radius': shape.discRadiusPt,
        'circle-color': mapColors.casing,
        'circle-opacity': layer.opacity,
        'circle-stroke-width': shape.rimWidthPt,
        'circle-stroke-color': shape.hasColoredRim ? color : mapColors.outline,
        'circle-stroke-opacity': layer.opacity,
      },
    },
    {
      id: 'dot',
      type: 'circle',
      filter: ['all', IS_POINT, filter],
      paint: {
        'circle-radius': shape.dotRadiusPt,
        'circle-color': color,
        'circle-opacity': layer.opacity,
      },
    },
  ];
}

export function createLabelLayer(layer: StyledLayer, filter: Expression): StyleLayer {
  const isPointLayer = layer.geometryType === 'point' || layer.geometryType === null;
  return {
    id: 'label',
    type: 'symbol',
    minzoom: LABEL_MIN_ZOOM,
    filter,
    layout: {
      'text-field': ['to-string', ['get', 'label']],
      'text-font': [MAP_FONT],
      'text-size': 13,
      'symbol-placement': layer.geometryType === 'line' ? 'line' : 'point',
      'text-anchor': isPointLayer ? 'bottom-left' : 'bottom',
      'text-offset': isPointLayer ? [1.2, -0.8] : [0, -0.3],
    },
    paint: {
      'text-color': mapColors.outline,
      'text-halo-color': mapColors.casing,
      'text-halo-width': 1.6,
      'text-opacity': layer.opacity,
    },
  };
}
