import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

function createGeometryFilter(geoJsonType: string): ExpressionSpecification {
  return [
    'any',
    ['==', ['geometry-type'], geoJsonType],
    ['==', ['geometry-type'], `Multi${geoJsonType}`],
  ];
}

export const IS_POINT = createGeometryFilter('Point');
export const IS_LINE = createGeometryFilter('LineString');
export const IS_POLYGON = createGeometryFilter('Polygon');

/** The `text-font` of every symbol layer: the only font whose glyphs the app bundles. */
export const MAP_FONT = 'RobotoMedium';
