import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { FeatureId } from '@/domain/features/types';
import type { Layer } from '@/domain/layers/types';
import { IS_POINT, IS_POLYGON, MAP_FONT } from '@/domain/map/styleFilters';
import type { StyleLayer } from '@/domain/map/types';
import { mapColors } from '@/theme/mapColors';

import {
  CIRCLE_SYMBOL_SHAPES,
  isPolygonSymbol,
  SYMBOL_CASING_WIDTH_PT,
  SYMBOL_IMAGE_PIXELS_PER_PT,
} from './pointSymbols';
import { DASH_PATTERNS, FILL_OPACITY, getSymbology, OTHER_VALUES_COLOR } from './symbology';
import type { CircleSymbol, LegendEntry, PolygonSymbol } from './types';

type Expression = ExpressionSpecification;

export type StyledLayer = Pick<Layer, 'kind' | 'geometryType' | 'color' | 'opacity' | 'symbology'>;

interface PointStyle {
  filter: Expression;
  color: Expression;
  opacity: number;
}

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

function createCircleSymbolLayers(
  symbol: CircleSymbol,
  { filter, color, opacity }: PointStyle,
): StyleLayer[] {
  const shape = CIRCLE_SYMBOL_SHAPES[symbol];
  return [
    {
      id: 'disc',
      type: 'circle',
      filter,
      paint: {
        'circle-radius': shape.discRadiusPt,
        'circle-color': mapColors.casing,
        'circle-opacity': opacity,
        'circle-stroke-width': shape.rimWidthPt,
        'circle-stroke-color': shape.hasColoredRim ? color : mapColors.outline,
        'circle-stroke-opacity': opacity,
      },
    },
    {
      id: 'dot',
      type: 'circle',
      filter,
      paint: {
        'circle-radius': shape.dotRadiusPt,
        'circle-color': color,
        'circle-opacity': opacity,
      },
    },
  ];
}

function createPolygonSymbolLayers(
  symbol: PolygonSymbol,
  { filter, color, opacity }: PointStyle,
): StyleLayer[] {
  return [
    {
      id: 'icon',
      type: 'symbol',
      filter,
      layout: {
        'icon-image': symbol,
        'icon-size': 1 / SYMBOL_IMAGE_PIXELS_PER_PT,
        // A surveyed point is always drawn, and hides no label.
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
      paint: {
        'icon-color': color,
        'icon-opacity': opacity,
        'icon-halo-color': mapColors.casing,
        'icon-halo-width': SYMBOL_CASING_WIDTH_PT,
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
  const color = createColorExpression(layer, legend);
  const pointStyle: PointStyle = {
    filter: ['all', IS_POINT, filter],
    color,
    opacity: layer.opacity,
  };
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
    ...(isPolygonSymbol(pointSymbol)
      ? createPolygonSymbolLayers(pointSymbol, pointStyle)
      : createCircleSymbolLayers(pointSymbol, pointStyle)),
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
      'text-offset': isPointLayer ? [1.1, -0.7] : [0, -0.3],
    },
    paint: {
      'text-color': mapColors.outline,
      'text-halo-color': mapColors.casing,
      'text-halo-width': 1.6,
      'text-opacity': layer.opacity,
    },
  };
}
