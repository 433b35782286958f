import type { Coordinate, Geometry } from '@/domain/geometry/types';
import { normalizeGeometry } from '@/formats/shared/normalizeGeometry';
import { formatPlainNumber } from '@/formats/shared/precision';

const HEADER_PATTERN = /^(?:SRID=\d+;)?((?:MULTI)?(?:POINT|LINESTRING|POLYGON))\s*(Z?M?)\s*\(/i;
const MAX_LIST_DEPTH = 3;

const GEOMETRY_TYPE_BY_KEYWORD: Record<string, Geometry['type']> = {
  POINT: 'Point',
  MULTIPOINT: 'MultiPoint',
  LINESTRING: 'LineString',
  MULTILINESTRING: 'MultiLineString',
  POLYGON: 'Polygon',
  MULTIPOLYGON: 'MultiPolygon',
};

function findNumberEnd(text: string, startIndex: number): number {
  const spaceIndex = text.indexOf(' ', startIndex);
  return spaceIndex < 0 ? text.length : spaceIndex;
}

/** Single spaces separate the numbers of `text`. Slicing it takes half the time of `split`. */
function parsePosition(text: string, maxDimension: number): number[] {
  const xEndIndex = text.indexOf(' ');
  if (xEndIndex < 0) return [];
  const yEndIndex = findNumberEnd(text, xEndIndex + 1);
  const x = Number(text.slice(0, xEndIndex));
  const y = Number(text.slice(xEndIndex + 1, yEndIndex));
  if (maxDimension === 2 || yEndIndex === text.length) return [x, y];
  return [x, y, Number(text.slice(yEndIndex + 1, findNumberEnd(text, yEndIndex + 1)))];
}

function parsePositions(rawText: string, maxDimension: number): number[][] {
  const text = rawText.includes('  ') ? rawText.replace(/ +/g, ' ') : rawText;
  return text.split(',').map((positionText) => parsePosition(positionText.trim(), maxDimension));
}

/** Parses nested lists of positions. `startIndex` is just after the first opening parenthesis. */
function parseLists(text: string, startIndex: number, maxDimension: number): unknown[] | null {
  let index = startIndex;

  function consumeToken(token: string): boolean {
    while (text.charCodeAt(index) <= 0x20) index += 1;
    const isFound = text[index] === token;
    if (isFound) index += 1;
    return isFound;
  }

  function parseList(depth: number): unknown[] | null {
    const lists: unknown[] = [];
    while (depth < MAX_LIST_DEPTH && consumeToken('(')) {
      lists.push(parseList(depth + 1));
      if (!consumeToken(',')) return consumeToken(')') ? lists : null;
    }
    const endIndex = text.indexOf(')', index);
    if (lists.length > 0 || endIndex < 0) return null;
    const positions = parsePositions(text.slice(index, endIndex), maxDimension);
    index = endIndex + 1;
    return positions;
  }

  const list = parseList(1);
  return index === text.length ? list : null;
}

/** Parses trimmed WKT or EWKT. Returns `null` for invalid text, curves and collections. */
export function parseWkt(text: string): Geometry | null {
  const header = HEADER_PATTERN.exec(text);
  if (!header) return null;
  const type = GEOMETRY_TYPE_BY_KEYWORD[header[1]?.toUpperCase() ?? ''];
  const maxDimension = header[2]?.toUpperCase() === 'M' ? 2 : 3;
  const list = parseLists(text, header[0].length, maxDimension);
  if (type === 'Point') {
    return list?.length === 1 ? normalizeGeometry(type, list[0]) : null;
  }
  // The members of a MULTIPOINT come with or without their own parentheses.
  const geometry = normalizeGeometry(type, list);
  return !geometry && type === 'MultiPoint' ? normalizeGeometry(type, list?.flat()) : geometry;
}

/** With `hasZ`, a missing Z is written as 0, because WKT has one dimension for all vertices. */
export function formatWkt(geometry: Geometry, hasZ: boolean): string {
  function formatPosition(position: Coordinate): string {
    const xyText = `${formatPlainNumber(position[0])} ${formatPlainNumber(position[1])}`;
    return hasZ ? `${xyText} ${formatPlainNumber(position[2] ?? 0)}` : xyText;
  }
  const formatPath = (path: Coordinate[]): string => `(${path.map(formatPosition).join(',')})`;
  const formatPaths = (paths: Coordinate[][]): string => `(${paths.map(formatPath).join(',')})`;
  const keyword = geometry.type.toUpperCase() + (hasZ ? ' Z ' : ' ');

  switch (geometry.type) {
    case 'Point':
      return keyword + formatPath([geometry.coordinates]);
    case 'MultiPoint':
      return keyword + formatPaths(geometry.coordinates.map((position) => [position]));
    case 'LineString':
      return keyword + formatPath(geometry.coordinates);
    case 'MultiLineString':
    case 'Polygon':
      return keyword + formatPaths(geometry.coordinates);
    case 'MultiPolygon':
      return `${keyword}(${geometry.coordinates.map(formatPaths).join(',')})`;
  }
}
