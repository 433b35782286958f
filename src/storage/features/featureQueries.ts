import { and, asc, eq, getTableColumns, gte, inArray, lte, max, min, type SQL } from 'drizzle-orm';
import omit from 'lodash/omit';

import { AppError } from '@/domain/errors/AppError';
import type { Feature, FeatureId, FeatureWithVertices } from '@/domain/features/types';
import type { Bounds } from '@/domain/geometry/types';
import type { SqlSession } from '@/storage/Database';
import { isInList } from '@/storage/isInList';
import { features } from '@/storage/schema/features';
import { layers } from '@/storage/schema/layers';

import { attachVertices } from './vertexRepository';

export const featureColumns = omit(getTableColumns(features), 'west', 'south', 'east', 'north');

/** The condition that selects the saved features of a layer, and thus leaves out its drafts. */
export function isSavedInLayer(layerId: string): SQL | undefined {
  return and(eq(features.layerId, layerId), eq(features.status, 'saved'));
}

export function listFeaturesById(session: SqlSession, featureIds: FeatureId[]): Promise<Feature[]> {
  return session.orm.select(featureColumns).from(features).where(isInList(features.id, featureIds));
}

export async function findFeature(
  session: SqlSession,
  featureId: FeatureId,
): Promise<FeatureWithVertices | null> {
  const [feature] = await attachVertices(session, await listFeaturesById(session, [featureId]));
  return feature ?? null;
}

export async function getFeature(
  session: SqlSession,
  featureId: FeatureId,
): Promise<FeatureWithVertices> {
  return requireFeature(await findFeature(session, featureId), featureId);
}

export function requireFeature<Row>(row: Row | null | undefined, featureId: FeatureId): Row {
  if (!row) {
    throw new AppError('common.errors.notFound', `No feature has featureId=${featureId}`);
  }
  return row;
}

/** Returns the saved features whose bounding box intersects `bounds`. A negative `maxCount` is no limit. */
export function listFeaturesInBounds(
  session: SqlSession,
  layerIds: string[],
  [west, south, east, north]: Bounds,
  maxCount = -1,
): Promise<Feature[]> {
  return session.orm
    .select(featureColumns)
    .from(features)
    .where(
      and(
        inArray(features.layerId, layerIds),
        eq(features.status, 'saved'),
        lte(features.west, east),
        gte(features.east, west),
        lte(features.south, north),
        gte(features.north, south),
      ),
    )
    .limit(maxCount);
}

/** Returns the oldest draft first. */
export function listDrafts(session: SqlSession, projectId: string): Promise<Feature[]> {
  return session.orm
    .select(featureColumns)
    .from(layers)
    .innerJoin(features, and(eq(features.layerId, layers.id), eq(features.status, 'draft')))
    .where(eq(layers.projectId, projectId))
    .orderBy(asc(features.createdAt));
}

/** Returns `null` for a layer without saved features. */
export async function getLayerBounds(session: SqlSession, layerId: string): Promise<Bounds | null> {
  const row = await session.orm
    .select({
      west: min(features.west).mapWith(Number),
      south: min(features.south).mapWith(Number),
      east: max(features.east).mapWith(Number),
      north: max(features.north).mapWith(Number),
    })
    .from(features)
    .where(isSavedInLayer(layerId))
    .groupBy(features.layerId)
    .get();
  return row ? [row.west, row.south, row.east, row.north] : null;
}
