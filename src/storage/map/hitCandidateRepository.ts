import type { Feature } from '@/domain/features/types';
import type { Bounds } from '@/domain/geometry/types';
import type { SqlSession } from '@/storage/Database';
import { listFeaturesById } from '@/storage/features/featureQueries';

/** From far away, one press covers a whole layer. */
const MAX_CANDIDATE_COUNT = 300;

/** Returns the saved features whose bounding boxes are nearest to the centre of `bounds`. */
export async function listHitCandidates(
  session: SqlSession,
  layerIds: string[],
  [west, south, east, north]: Bounds,
): Promise<Feature[]> {
  const x = (west + east) / 2;
  const y = (south + north) / 2;
  const rows = await session.query(
    `SELECT id FROM features
     WHERE layer_id IN (SELECT value FROM json_each(?)) AND status = 'saved'
       AND west <= ? AND east >= ? AND south <= ? AND north >= ?
     ORDER BY max(west - ?, ? - east, 0) + max(south - ?, ? - north, 0) LIMIT ?`,
    [JSON.stringify(layerIds), east, west, north, south, x, x, y, y, MAX_CANDIDATE_COUNT],
  );
  return listFeaturesById(
    session,
    rows.map((row) => Number(row[0])),
  );
}
