import type { Geometry } from './types';

export type SingleGeometry = Extract<Geometry, { type: 'Point' | 'LineString' | 'Polygon' }>;

export function listSingleGeometries(geometry: Geometry): SingleGeometry[] {
  switch (geometry.type) {
    case 'MultiPoint':
      return geometry.coordinates.map((coordinates) => ({ type: 'Point', coordinates }));
    case 'MultiLineString':
      return geometry.coordinates.map((coordinates) => ({ type: 'LineString', coordinates }));
    case 'MultiPolygon':
      return geometry.coordinates.map((coordinates) => ({ type: 'Polygon', coordinates }));
    default:
      return [geometry];
  }
}

export function isMultipart(type: string): boolean {
  return type.startsWith('Multi');
}

export function toMultipart(geometry: Geometry): Geometry {
  if (isMultipart(geometry.type)) return geometry;
  return { type: `Multi${geometry.type}`, coordinates: [geometry.coordinates] } as Geometry;
}
