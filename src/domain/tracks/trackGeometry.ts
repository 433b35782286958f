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

function splitIntoSegments(vertices: TrackVertex[]): Coordinate[][] {
  const segments: Coordinate[][] = [];
  for (const vertex of vertices) {
    const segment = segments[segments.length - 1];
    if (segment && !vertex.startsSegment) {
      segment.push(vertex.coordinate);
    } else {
      segments.push([vertex.coordinate]);
    }
  }
  return segments;
}

/** Leaves out the segments of a single point. Returns `null` when no segment remains. */
export function buildTrackLine(vertices: TrackVertex[]): Geometry | null {
  const coordinates = splitIntoSegments(vertices).filter((segment) => segment.length > 1);
  return coordinates.length > 0 ? { type: 'MultiLineString', coordinates } : null;
}
