import type { FeatureId } from '@/domain/features/types';
import type { Bounds } from '@/domain/geometry/types';
import type { SqlSession } from '@/storage/Database';

/** Includes the deleted features. */
export async function listChangedFeatureIds(
  session: SqlSession,
  layerId: string,
  sinceRevision: number,
): Promise<FeatureId[]> {
  const rows = await session.query(
    'SELECT feature_id FROM feature_changes WHERE layer_id = ? AND revision > ?',
    [layerId, sinceRevision],
  );
  return rows.map((row) => Number(row[0]));
}

export async function readLayerRevision(
  session: SqlSession,
  layerId: string,
): Promise<{ revision: number; baseRevision: number }> {
  const [row] = await session.query(
    'SELECT revision, base_revision FROM layer_revisions WHERE layer_id = ?',
    [layerId],
  );
  return { revision: Number(row?.[0] ?? 0), baseRevision: Number(row?.[1] ?? 0) };
}

/** Unlike a count, it reads no more than `featureCount` index entries. */
export async function hasMoreFeaturesThan(
  session: SqlSession,
  layerId: string,
  featureCount: number,
): Promise<boolean> {
  const rows = await session.query(
    `SELECT 1 FROM features WHERE layer_id = ? AND status = 'saved' LIMIT 1 OFFSET ?`,
    [layerId, featureCount],
  );
  return rows.length > 0;
}

/** Returns the bounds of the `featureCount` newest features, or `null` for an empty layer. */
export async function readRecentBounds(
  session: SqlSession,
  layerId: string,
  featureCount: number,
): Promise<Bounds | null> {
  const [row] = await session.query(
    `SELECT min(west), min(south), max(east), max(north) FROM (
       SELECT west, south, east, north FROM features
       WHERE layer_id = ? AND status = 'saved' ORDER BY id DESC LIMIT ?)`,
    [layerId, featureCount],
  );
  return row?.[0] === null ? null : (row as Bounds);
}
