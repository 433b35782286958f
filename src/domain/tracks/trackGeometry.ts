import type { Coordinate, Geometry } from '@/domain/geometry/types';

import type { TrackPoint } from './types';

/** The map redraws one chunk for a new point, so this bounds the cost of an update. */
export const CHUNK_POINT_COUNT = 600;

export interface TrackVertex {
  coordinate: Coordinate;
  startsSegment: boolean;
}

/** The points of a running track. A full chunk never changes. */
export interface TrackChunks {
  fullChunks: TrackVertex[][];
  lastChunk: TrackVertex[];
}

export const EMPTY_TRACK_CHUNKS: TrackChunks = { fullChunks: [], lastChunk: [] };

export function toTrackVertex(point: TrackPoint): TrackVertex {
  return {
    coordinate: [point.longitudeDeg, point.latitudeDeg],
    startsSegment: point.startsSegment,
  };
}

/** A new chunk repeats the last vertex of the previous one, so that the two lines join. */
export function appendToChunks(
  { fullChunks, lastChunk }: TrackChunks,
  point: TrackPoint,
): TrackChunks {
  const vertex = toTrackVertex(point);
  return lastChunk.length < CHUNK_POINT_COUNT
    ? { fullChunks, lastChunk: lastChunk.concat(vertex) }
    : { fullChunks: [...fullChunks, lastChunk], lastChunk: lastChunk.slice(-1).concat(vertex) };
}

/** Leaves out the segments of a single point. */
export function listLineParts<Point extends TrackVertex>(points: Point[]): Point[][] {
  const segments: Point[][] = [];
  for (const point of points) {
    const segment = segments[segments.length - 1];
    if (segment && !point.startsSegment) {
      segment.push(point);
    } else {
      segments.push([point]);
    }
  }
  return segments.filter((segment) => segment.length > 1);
}

/** Returns `null` when no segment has two points. */
export function buildTrackLine(vertices: TrackVertex[]): Geometry | null {
  const coordinates = listLineParts(vertices).map((part) =>
    part.map((vertex) => vertex.coordinate),
  );
  return coordinates.length > 0 ? { type: 'MultiLineString', coordinates } : null;
}

/** Keeps one vertex in `step`, and both ends of each segment. */
export function downsampleVertices(vertices: TrackVertex[], step: number): TrackVertex[] {
  return vertices.filter(
    ({ startsSegment }, index) =>
      index % step === 0 || startsSegment || (vertices[index + 1]?.startsSegment ?? true),
  );
}
