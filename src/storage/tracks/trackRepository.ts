import { and, asc, desc, eq, gte, lt } from 'drizzle-orm';

import { AppError } from '@/domain/errors/AppError';
import type { Track, TrackPoint, TrackTotals } from '@/domain/tracks/types';
import type { SqlSession, Transaction } from '@/storage/Database';
import { insertRows } from '@/storage/insertRows';
import { updateProject } from '@/storage/projects/projectRepository';
import { trackPoints, tracks } from '@/storage/schema/tracks';

/** The newest track comes first. */
export function listTracks(session: SqlSession, projectId: string): Promise<Track[]> {
  return session.orm
    .select()
    .from(tracks)
    .where(eq(tracks.projectId, projectId))
    .orderBy(desc(tracks.startedAt));
}

export function findTrack(session: SqlSession, trackId: string): Promise<Track | undefined> {
  return session.orm.select().from(tracks).where(eq(tracks.id, trackId)).get();
}

export async function getTrack(session: SqlSession, trackId: string): Promise<Track> {
  const track = await findTrack(session, trackId);
  if (!track) {
    throw new AppError('common.errors.notFound', `No track with trackId=${trackId}`);
  }
  return track;
}

export async function insertTrack(transaction: Transaction, track: Track): Promise<void> {
  await transaction.orm.insert(tracks).values(track);
  await updateProject(transaction, track.projectId);
  transaction.reportChange('tracks');
}

export type TrackChanges = Partial<Pick<Track, 'name' | 'visible' | 'endedAt'>>;

export async function updateTrack(
  transaction: Transaction,
  trackId: string,
  changes: TrackChanges,
): Promise<void> {
  await transaction.orm.update(tracks).set(changes).where(eq(tracks.id, trackId));
  transaction.reportChange('tracks');
}

/** The track ends at its last point, which after a kill can be days ago. */
export async function markTrackEnded(transaction: Transaction, trackId: string): Promise<void> {
  const { projectId, pointCount, startedAt } = await getTrack(transaction, trackId);
  const [lastPoint] = await listTrackPoints(transaction, trackId, pointCount - 1, pointCount);
  await updateTrack(transaction, trackId, { endedAt: lastPoint?.measuredAt ?? startedAt });
  await updateProject(transaction, projectId);
}

export async function deleteTrackRow(transaction: Transaction, trackId: string): Promise<void> {
  await transaction.orm.delete(tracks).where(eq(tracks.id, trackId));
  transaction.reportChange('tracks');
}

/** It reports no change, so that no query reloads for each point. */
export async function appendTrackPoints(
  transaction: Transaction,
  trackId: string,
  points: TrackPoint[],
  totals: TrackTotals,
): Promise<void> {
  const rows = points.map((point) => ({ ...point, trackId }));
  await insertRows(transaction, trackPoints, rows);
  await transaction.orm.update(tracks).set(totals).where(eq(tracks.id, trackId));
}

/** `endIndex` is excluded. */
export function listTrackPoints(
  session: SqlSession,
  trackId: string,
  startIndex: number,
  endIndex: number,
): Promise<TrackPoint[]> {
  return session.orm
    .select()
    .from(trackPoints)
    .where(
      and(
        eq(trackPoints.trackId, trackId),
        gte(trackPoints.pointIndex, startIndex),
        lt(trackPoints.pointIndex, endIndex),
      ),
    )
    .orderBy(asc(trackPoints.pointIndex));
}
