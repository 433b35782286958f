import type { Feature, FeatureId } from '@/domain/features/types';
import type { Geometry } from '@/domain/geometry/types';
import { createWkbCursor, readWkb } from '@/domain/geometry/wkb';
import type { SqlSession } from '@/storage/Database';

type FeatureValues = [
  Feature['id'],
  Feature['meanAccuracyM'],
  Feature['fixType'],
  Feature['color'],
  Feature['createdAt'],
  Feature['updatedAt'],
];

// A page is one row of three values, because each value crosses the native bridge separately.
// `quote` keeps every digit of a real number, whereas `json_array` would keep 15.
const PAGE_QUERY = `
  SELECT
    json_group_array(json_array(
      id, json(lower(quote(mean_accuracy_m))), fix_type, color, created_at, updated_at)),
    group_concat(attributes),
    CAST(group_concat(geometry, '') AS BLOB)
  FROM (SELECT * FROM features WHERE layer_id = ? AND status = ? AND id > ? ORDER BY id LIMIT ?)
  HAVING count(*) > 0`;

/** Returns features in insertion order. The first page has `afterId` 0. */
export async function listFeaturePage(
  session: SqlSession,
  layerId: string,
  { afterId, pageSize }: { afterId: FeatureId; pageSize: number },
  status: Feature['status'] = 'saved',
): Promise<Feature[]> {
  const [row] = await session.query(PAGE_QUERY, [layerId, status, afterId, pageSize]);
  if (!row) return [];
  const [valuesJson, attributesList, wkbList] = row as [string, string, Uint8Array];
  const attributeRows = JSON.parse(`[${attributesList}]`);
  const cursor = createWkbCursor(wkbList);
  return (JSON.parse(valuesJson) as FeatureValues[]).map(
    ([id, meanAccuracyM, fixType, color, createdAt, updatedAt], index) => ({
      id,
      layerId,
      status,
      meanAccuracyM,
      fixType,
      color,
      createdAt,
      updatedAt,
      attributes: attributeRows[index],
      geometry: readWkb(cursor) as Geometry,
    }),
  );
}
