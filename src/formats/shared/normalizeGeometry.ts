import { closeRing, isClosedPath } from '@/domain/geometry/coordinates';
import type { Coordinate, Geometry } from '@/domain/geometry/types';

function parseQuotedNumber(value: unknown): number {
  return Number(String(value).trim() || NaN);
}

function toCoordinate(rawValue: unknown): Coordinate | null {
  if (!Array.isArray(rawValue)) return null;
  // Scripts that build GeoJSON from a spreadsheet often leave the numbers in quotes.
  const value: unknown[] =
    typeof rawValue[0] === 'string' ? rawValue.map(parseQuotedNumber) : rawValue;
  if (!Number.isFinite(value[0]) || !Number.isFinite(value[1])) {
    return null;
  }
  const dimension = Number.isFinite(value[2]) ? 3 : 2;
  return (value.length === dimension ? value : value.slice(0, dimension)) as Coordinate;
}

function toList<Item>(value: unknown, toItem: (item: unknown) => Item | null): Item[] | null {
  if (!Array.isArray(value) || value.length === 0) return null;
  const items = value.map(toItem);
  return items.includes(null) ? null : (items as Item[]);
}

function toLine(value: unknown): Coordinate[] | null {
  const line = toList(value, toCoordinate);
  return line && line.length >= 2 ? line : null;
}

function toRing(value: unknown): Coordinate[] | null {
  const line = toLine(value);
  if (!line) return null;
  const ring = isClosedPath(line) ? line : closeRing(line);
  return ring.length >= 4 ? ring : null;
}

function toRings(value: unknown): Coordinate[][] | null {
  return toList(value, toRing);
}

const COORDINATE_PARSERS = new Map<unknown, (value: unknown) => Geometry['coordinates'] | null>([
  ['Point', toCoordinate],
  ['MultiPoint', (value) => toList(value, toCoordinate)],
  ['LineString', toLine],
  ['MultiLineString', (value) => toList(value, toLine)],
  ['Polygon', toRings],
  ['MultiPolygon', (value) => toList(value, toRings)],
]);

/**
 * Builds a geometry from untrusted values. It closes open rings and drops M values. It returns
 * `null` for an unknown type, a non-finite X or Y, a line under 2 vertices or a ring under 3.
 */
export function normalizeGeometry(type: unknown, rawCoordinates: unknown): Geometry | null {
  const coordinates = COORDINATE_PARSERS.get(type)?.(rawCoordinates);
  return coordinates ? ({ type, coordinates } as Geometry) : null;
}
