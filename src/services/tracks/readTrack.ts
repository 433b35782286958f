import { computePointBounds } from '@/domain/geometry/coordinates';
import type { Bounds } from '@/domain/geometry/types';
import { toTrackVertex, type TrackVertex } from '@/domain/tracks/trackGeometry';
import type { Track, TrackPoint } from '@/domain/tracks/types';
import type { ServiceContext } from '@/services/ServiceContext';
import { getTrack, listTrackPoints, updateTrack } from '@/storage/tracks/trackRepository';

const PAGE_SIZE = 1000;

type TrackExtent = Pick<Track, 'id' | 'pointCount'>;

/** Reads the first `pointCount` points in pages, so that other database work runs in between. */
export async function visitTrackPoints(
  { database }: ServiceContext,
  { id, pointCount }: TrackExtent,
  visitPage: (points: TrackPoint[]) => Promise<void> | void,
): Promise<void> {
  for (let startIndex = 0; startIndex < pointCount; startIndex += PAGE_SIZE) {
    const endIndex = Math.min(startIndex + PAGE_SIZE, pointCount);
    const points = await database.read((session) =>
      listTrackPoints(session, id, startIndex, endIndex),
    );
    if (points.length === 0) {
      return;
    }
    await visitPage(points);
  }
}

/** Returns the vertices to draw, without Z. */
export async function readTrackVertices(
  context: ServiceContext,
  track: TrackExtent,
): Promise<TrackVertex[]> {
  const vertices: TrackVertex[] = [];
  await visitTrackPoints(context, track, (points) => {
    vertices.push(...points.map(toTrackVertex));
  });
  return vertices;
}

/** Makes a track visible and returns its bounds. The track must have a point. */
export async function revealTrack(context: ServiceContext, trackId: string): Promise<Bounds> {
  const track = await context.database.write(async (transaction) => {
    await updateTrack(transaction, trackId, { visible: true });
    return getTrack(transaction, trackId);
  });
  const coordinates = (await readTrackVertices(context, track)).map((vertex) => vertex.coordinate);
  return computePointBounds(coordinates);
}
