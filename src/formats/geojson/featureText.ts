import type { Coordinate, Geometry } from '@/domain/geometry/types';
import { formatOrdinate } from '@/formats/shared/precision';

type NestedCoordinates = Coordinate | NestedCoordinates[];

function isPosition(coordinates: NestedCoordinates): coordinates is Coordinate {
  return typeof coordinates[0] === 'number';
}

function formatCoordinates(coordinates: NestedCoordinates, includesZ: boolean): string {
  if (!isPosition(coordinates)) {
    return `[${coordinates.map((member) => formatCoordinates(member, includesZ)).join(',')}]`;
  }
  const xyText = `${formatOrdinate(coordinates[0])},${formatOrdinate(coordinates[1])}`;
  return includesZ && coordinates.length === 3
    ? `[${xyText},${formatOrdinate(coordinates[2])}]`
    : `[${xyText}]`;
}

/** Returns the text of a GeoJSON Feature, with its coordinates to a tenth of a millimetre. */
export function formatFeatureText(
  properties: object,
  geometry: Geometry,
  includesZ: boolean,
): string {
  const coordinatesText = formatCoordinates(geometry.coordinates, includesZ);
  const geometryText = `{"type":"${geometry.type}","coordinates":${coordinatesText}}`;
  return `{"type":"Feature","properties":${JSON.stringify(properties)},"geometry":${geometryText}}`;
}
