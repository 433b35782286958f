import type { Coordinate, Geometry } from '@/domain/geometry/types';
import type { WkbGeometry } from '@/domain/geometry/wkb';
import { sampleBulge } from '@/formats/dxf/arcs';

/** An arc sweeps twice the angle under which any other point of its circle sees its chord. */
function computeBulge(start: Coordinate, end: Coordinate, other: Coordinate): number {
  const [startX, startY] = [start[0] - other[0], start[1] - other[1]];
  const [endX, endY] = [end[0] - other[0], end[1] - other[1]];
  return Math.tan(Math.atan2(startX * endY - startY * endX, startX * endX + startY * endY) / 2);
}

/** Returns the points after `start`, up to `end`, with an interpolated Z. */
function sampleBulgeSegment(start: Coordinate, end: Coordinate, bulge: number): Coordinate[] {
  const points =
    bulge === 0 ? [] : sampleBulge([start[0], start[1], 0], [end[0], end[1], 0], bulge);
  const innerPoints = points.map(([x, y], index): Coordinate =>
    start.length === 3 && end.length === 3
      ? [x, y, start[2] + ((end[2] - start[2]) * (index + 1)) / (points.length + 1)]
      : [x, y],
  );
  return [...innerPoints, end];
}

/** Each arc has a start, a point on it and an end. Equal ends make a circle. */
function sampleCircularString(points: Coordinate[]): Coordinate[] {
  return points.flatMap((end, index) => {
    const [start, middle] = [points[index - 2], points[index - 1]];
    if (index % 2 === 1) return [];
    if (!start || !middle) return [end];
    const isCircle = start[0] === end[0] && start[1] === end[1];
    return [
      ...sampleBulgeSegment(start, middle, isCircle ? 1 : computeBulge(start, middle, end)),
      ...sampleBulgeSegment(middle, end, isCircle ? 1 : computeBulge(middle, end, start)),
    ];
  });
}

function listLines(members: Geometry[]): Coordinate[][] {
  return members.flatMap((member) => (member.type === 'LineString' ? [member.coordinates] : []));
}

/** Replaces arcs with segments, and a collection with its members. */
export function linearizeGeometry(geometry: WkbGeometry): Geometry[] {
  if (geometry.type === 'CircularString') {
    return [{ type: 'LineString', coordinates: sampleCircularString(geometry.coordinates) }];
  }
  if (!('geometries' in geometry)) return [geometry];
  const members = geometry.geometries.flatMap(linearizeGeometry);
  switch (geometry.type) {
    case 'GeometryCollection':
      return members;
    case 'CompoundCurve': {
      // Each member starts where the previous one ends.
      const coordinates = listLines(members).flatMap((line, index) =>
        line.slice(index === 0 ? 0 : 1),
      );
      return [{ type: 'LineString', coordinates }];
    }
    case 'CurvePolygon':
      return [{ type: 'Polygon', coordinates: listLines(members) }];
    case 'MultiCurve':
      return [{ type: 'MultiLineString', coordinates: listLines(members) }];
    case 'MultiSurface': {
      const coordinates = members.flatMap((member) =>
        member.type === 'Polygon' ? [member.coordinates] : [],
      );
      return [{ type: 'MultiPolygon', coordinates }];
    }
  }
}
