import { and, eq, isNotNull } from 'drizzle-orm';

import type { FeatureId, FeatureWithVertices } from '@/domain/features/types';
import { encodeWkbList } from '@/domain/geometry/wkb';
import { buildValuesQuery } from '@/platform/buildValuesQuery';
import type { SqlSession, Transaction } from '@/storage/Database';
import { features, vertexMetadata } from '@/storage/schema/features';

/** Returns the saved features and the drafts that have a vertex with an ellipsoidal height. */
export async function listFeatureIdsWithMeasuredHeight(
  session: SqlSession,
  layerId: string,
): Promise<FeatureId[]> {
  const rows = await session.orm
    .selectDistinct({ id: features.id })
    .from(features)
    .innerJoin(vertexMetadata, eq(vertexMetadata.featureId, features.id))
    .where(and(eq(features.layerId, layerId), isNotNull(vertexMetadata.ellipsoidalHeightM)));
  return rows.map((row) => row.id);
}

/** Writes geometries and height references in two statements. X and Y must be unchanged. */
export async function updateFeatureHeights(
  transaction: Transaction,
  changedFeatures: FeatureWithVertices[],
): Promise<void> {
  if (changedFeatures.length === 0) return;
  const wkbList = encodeWkbList(changedFeatures.map((feature) => feature.geometry));
  const geometryQuery = buildValuesQuery(
    changedFeatures.map(({ id }, index) => [id, wkbList[index] ?? null]),
  );
  const referenceRows = changedFeatures.flatMap(({ id, vertices }) =>
    vertices.flatMap(({ ellipsoidalHeightM, heightReference }, vertexIndex) =>
      ellipsoidalHeightM === null ? [] : [[id, vertexIndex, heightReference]],
    ),
  );
  await transaction.query(
    `UPDATE features SET geometry = change.column2
     FROM (${geometryQuery.sql}) AS change
     WHERE features.id = change.column1`,
    geometryQuery.parameters,
  );
  await transaction.query(
    `UPDATE vertex_metadata SET height_reference = change.value ->> 2
     FROM json_each(?) AS change
     WHERE feature_id = change.value ->> 0 AND vertex_index = change.value ->> 1`,
    [JSON.stringify(referenceRows)],
  );
  transaction.reportChange('features', 'drafts');
}
