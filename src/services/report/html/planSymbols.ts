// Geometries here are in points from the top left corner of the plan.
import { getGeometryType, listPaths } from '@/domain/geometry/coordinates';
import type { Coordinate, Geometry, GeometryType } from '@/domain/geometry/types';
import type { Layer } from '@/domain/layers/types';
import {
  CIRCLE_SYMBOL_SHAPES,
  isPolygonSymbol,
  POLYGON_SYMBOL_VERTICES,
  SYMBOL_CASING_WIDTH_PT,
} from '@/domain/symbology/pointSymbols';
import { DASH_PATTERNS, FILL_OPACITY, getSymbology } from '@/domain/symbology/symbology';
import type { PointSymbol, Symbology } from '@/domain/symbology/types';
import { colors } from '@/theme/colors';

import { type Content, type Markup, markup } from './markup';

/** Paper is read closer than a phone in the field, so symbols are half as large. */
const SYMBOL_SCALE = 0.5;

// prettier-ignore
const LEGEND_GEOMETRIES: Record<GeometryType, Geometry> = {
  point: { type: 'Point', coordinates: [0, 0] },
  line: { type: 'LineString', coordinates: [[-8, 0], [8, 0]] },
  polygon: { type: 'Polygon', coordinates: [[[-8, -3.5], [8, -3.5], [8, 3.5], [-8, 3.5], [-8, -3.5]]] },
};

function renderPointSymbol(symbol: PointSymbol, color: string): Markup {
  if (isPolygonSymbol(symbol)) {
    const points = POLYGON_SYMBOL_VERTICES[symbol].join(' ');
    return markup`<polygon points="${points}" fill="${color}" stroke="${colors.surfaceRaised}" stroke-width="${2 * SYMBOL_CASING_WIDTH_PT}" stroke-linejoin="round" paint-order="stroke"/>`;
  }
  const { discRadiusPt, rimWidthPt, hasColoredRim, dotRadiusPt } = CIRCLE_SYMBOL_SHAPES[symbol];
  return markup`<circle r="${discRadiusPt + rimWidthPt / 2}" fill="${colors.surfaceRaised}" stroke="${hasColoredRim ? color : colors.brand}" stroke-width="${rimWidthPt}"/>
<circle r="${dotRadiusPt}" fill="${color}"/>`;
}

function renderPoint([x, y]: Coordinate, { pointSymbol }: Symbology, color: string): Markup {
  return markup`<g transform="translate(${x} ${y}) scale(${SYMBOL_SCALE})">${renderPointSymbol(pointSymbol, color)}</g>`;
}

function formatPathData(geometry: Geometry): string {
  return listPaths(geometry)
    .map((path) => `M${path.join(' ')}`)
    .join('');
}

export function renderBaseGeometry(geometry: Geometry): Markup {
  return markup`<path class="base" d="${formatPathData(geometry)}"/>`;
}

export function renderGeometry(geometry: Geometry, symbology: Symbology, color: string): Content {
  const geometryType = getGeometryType(geometry);
  const paths = listPaths(geometry);
  if (geometryType === 'point') {
    return paths.flat().map((point) => renderPoint(point, symbology, color));
  }
  const pathData = formatPathData(geometry);
  const widthPt = symbology.lineWidthPt * SYMBOL_SCALE;
  const dashes =
    symbology.lineDash === 'solid'
      ? 'none'
      : DASH_PATTERNS[symbology.lineDash].map((length) => length * widthPt).join(' ');
  const fill = geometryType === 'polygon' ? color : 'none';
  return markup`<path d="${pathData}" fill="${fill}" fill-opacity="${FILL_OPACITY}" stroke="${color}" stroke-width="${widthPt}" stroke-dasharray="${dashes}"/>`;
}

export function renderStake([x, y]: Coordinate): Markup {
  return markup`<path d="M${x} ${y}m0 -4.4l3.8 6.6h-7.6z" fill="${colors.accent}" stroke="${colors.brand}" stroke-width="0.6"/>`;
}

/** `symbol` is centred on the origin. */
export function renderSwatch(symbol: Content): Markup {
  return markup`<svg class="symbol" viewBox="-10 -5 20 10">${symbol}</svg>`;
}

export function renderLayerSymbol(layer: Layer, color: string): Markup {
  const geometry = LEGEND_GEOMETRIES[layer.geometryType ?? 'line'];
  return renderSwatch(renderGeometry(geometry, getSymbology(layer), color));
}

export function renderBaseSymbol(): Markup {
  return renderSwatch(renderBaseGeometry(LEGEND_GEOMETRIES.line));
}
