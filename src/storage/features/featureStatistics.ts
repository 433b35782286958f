import { and, count, eq, gt, max, ne, type SQL, sql } from 'drizzle-orm';

import type { AttributeColumn, FeatureId } from '@/domain/features/types';
import type { Geometry } from '@/domain/geometry/types';
import type { SqlSession } from '@/storage/Database';
import { isInList } from '@/storage/isInList';
import { detectorReadings, features } from '@/storage/schema/features';
import { media } from '@/storage/schema/media';

import { geometryTypeExpression } from './bulkFeatures';
import { isSavedInLayer } from './featureQueries';

/** The saved features of a layer, or those of them that are in `featureIds`. */
export interface FeatureScope {
  layerId: string;
  featureIds?: FeatureId[];
}

interface GeometrySummary {
  featureCount: number;
  geometryTypes: Geometry['type'][];
  hasMeasurements: boolean;
}

export interface StoredValueType {
  name: string;
  type: AttributeColumn['type'] | 'array' | 'null';
}

function isInScope({ layerId, featureIds }: FeatureScope): SQL | undefined {
  return and(isSavedInLayer(layerId), featureIds && isInList(features.id, featureIds));
}

export async function summarizeGeometries(
  session: SqlSession,
  scope: FeatureScope,
): Promise<GeometrySummary> {
  const row = await session.orm
    .select({
      featureCount: count(),
      typeList: sql<string | null>`group_concat(DISTINCT ${geometryTypeExpression})`,
      fixType: max(features.fixType),
    })
    .from(features)
    .where(isInScope(scope))
    .get();
  return {
    featureCount: row?.featureCount ?? 0,
    geometryTypes: (row?.typeList?.split(',') ?? []) as Geometry['type'][],
    hasMeasurements: Boolean(row?.fixType),
  };
}

/** Returns each distinct pair of an attribute name and the type of a value stored under it. */
export function listStoredValueTypes(
  session: SqlSession,
  scope: FeatureScope,
): Promise<StoredValueType[]> {
  return session.orm
    .selectDistinct({
      name: sql<string>`attribute.key`,
      type: sql<StoredValueType['type']>`CASE
        WHEN attribute.type IN ('true', 'false') THEN 'boolean'
        WHEN attribute.type = 'text' AND length(attribute.atom) = 10
          AND date(attribute.atom) = attribute.atom THEN 'date'
        ELSE attribute.type END`,
    })
    .from(features)
    .crossJoin(sql`json_each(${features.attributes}) AS attribute`)
    .where(isInScope(scope));
}

/** Returns the distinct values stored under an attribute name, with lists split into their items. */
export async function listStoredOptions(
  session: SqlSession,
  layerId: string,
  attributeName: string,
): Promise<string[]> {
  const rows = await session.query(
    `SELECT DISTINCT item.value
     FROM features, json_each(features.attributes) AS attribute,
       json_each(iif(attribute.type = 'array', attribute.value, json_array(attribute.value))) AS item
     WHERE features.layer_id = ? AND attribute.key = ? AND item.value IS NOT NULL`,
    [layerId, attributeName],
  );
  return rows.map((row) => String(row[0]));
}

/** Returns the id of the feature of each photo and sketch, so an id may repeat. */
export async function listMediaFeatureIds(
  session: SqlSession,
  scope: FeatureScope,
): Promise<FeatureId[]> {
  // A cross join makes SQLite start from the media, which are far fewer than imported features.
  const rows = await session.orm
    .select({ featureId: media.featureId })
    .from(media)
    .crossJoin(features)
    .where(and(eq(features.id, media.featureId), ne(media.state, 'added'), isInScope(scope)))
    .orderBy(media.featureId);
  return rows.map((row) => row.featureId);
}

export async function hasDepthReadings(session: SqlSession, scope: FeatureScope): Promise<boolean> {
  const rows = await session.orm
    .select({ featureId: detectorReadings.featureId })
    .from(detectorReadings)
    .crossJoin(features)
    .where(
      and(
        eq(features.id, detectorReadings.featureId),
        gt(detectorReadings.depthM, 0),
        isInScope(scope),
      ),
    )
    .limit(1);
  return rows.length > 0;
}
