import { and, eq, or, type SQL, sql } from 'drizzle-orm';

import type { Attributes, AttributeValue, FeatureId } from '@/domain/features/types';
import { toRadians } from '@/domain/geometry/angles';
import type { Bounds, Coordinate } from '@/domain/geometry/types';
import type { FeatureQuery } from '@/domain/query/types';
import { normalizeSearchText } from '@/domain/text/searchText';
import type { SqlSession } from '@/storage/Database';
import { isSavedInLayer } from '@/storage/features/featureQueries';
import { features } from '@/storage/schema/features';

import { buildConditionSql, readAttribute, toJsonPath } from './conditionSql';
import { matchText } from './textMatching';

export interface FeatureMatches {
  featureIds: FeatureId[];
  /** `null` when nothing matches. */
  bounds: Bounds | null;
}

export interface FeatureSearch {
  layerId: string;
  searchText: string;
  /** A coordinate orders by the distance from it to the bounding box of each feature. */
  order: 'newest' | 'oldest' | Coordinate;
}

/** One scan that returns one row: 100,000 separate rows would cross the native bridge slowly. */
async function selectMatches(
  session: SqlSession,
  layerId: string,
  condition: SQL | undefined,
  order: SQL,
): Promise<FeatureMatches> {
  const { id, west, south, east, north } = features;
  // An order by id follows the index here, whereas inside the aggregate it would need a sort.
  const matches = session.orm
    .select({ id, west, south, east, north })
    .from(features)
    .where(and(isSavedInLayer(layerId), condition))
    .orderBy(order)
    .as('matches');
  const [row] = await session.orm
    .select({
      idsJson: sql<string>`json_group_array(${matches.id})`,
      west: sql<number>`min(${matches.west})`,
      south: sql<number>`min(${matches.south})`,
      east: sql<number>`max(${matches.east})`,
      north: sql<number>`max(${matches.north})`,
    })
    .from(matches);
  const featureIds: FeatureId[] = JSON.parse(row?.idsJson ?? '[]');
  return {
    featureIds,
    bounds: row && featureIds.length > 0 ? [row.west, row.south, row.east, row.north] : null,
  };
}

export function findQueryMatches(
  session: SqlSession,
  { layerId, conditions, joiner }: FeatureQuery,
): Promise<FeatureMatches> {
  const joinConditions = joiner === 'AND' ? and : or;
  return selectMatches(
    session,
    layerId,
    joinConditions(...conditions.map(buildConditionSql)),
    buildOrderSql('oldest'),
  );
}

function buildOrderSql(order: FeatureSearch['order']): SQL {
  if (order === 'oldest') return sql`${features.id}`;
  if (order === 'newest') return sql`${features.id} DESC`;
  const [longitudeDeg, latitudeDeg] = order;
  const longitudeScale = Math.cos(toRadians(latitudeDeg));
  const deltaX = sql`(max(${features.west} - ${longitudeDeg}, ${longitudeDeg} - ${features.east}, 0) * ${longitudeScale})`;
  const deltaY = sql`max(${features.south} - ${latitudeDeg}, ${latitudeDeg} - ${features.north}, 0)`;
  return sql`${deltaX} * ${deltaX} + ${deltaY} * ${deltaY}`;
}

function buildWordSql(word: string): SQL | undefined {
  // The length rejects most values before the slower pattern does.
  const isInValue = sql`EXISTS (SELECT 1 FROM json_each(${features.attributes})
    WHERE octet_length(value) >= ${normalizeSearchText(word).length}
      AND ${matchText(sql`value`, 'contains', word)})`;
  // French shows the stored number 1.5 as 1,5.
  if (/^-?\d+,\d*$/.test(word)) {
    return or(isInValue, buildWordSql(word.replace(',', '.')));
  }
  return /^#\d+$/.test(word) ? or(isInValue, eq(features.id, Number(word.slice(1)))) : isInValue;
}

/** Each word must be in some attribute value, or be the `#id` of the feature. */
export async function findSearchMatches(
  session: SqlSession,
  { layerId, searchText, order }: FeatureSearch,
): Promise<FeatureId[]> {
  const wordConditions = (searchText.match(/\S+/g) ?? []).map(buildWordSql);
  return (await selectMatches(session, layerId, and(...wordConditions), buildOrderSql(order)))
    .featureIds;
}

/** Returns the attributes of the oldest and the newest features, which show the columns in use. */
export async function listSampleAttributes(
  session: SqlSession,
  layerId: string,
  sampleSize: number,
): Promise<Attributes[]> {
  const selectSample = (order: 'oldest' | 'newest'): Promise<{ attributes: Attributes }[]> =>
    session.orm
      .select({ attributes: features.attributes })
      .from(features)
      .where(isSavedInLayer(layerId))
      .orderBy(buildOrderSql(order))
      .limit(sampleSize / 2);
  return [...(await selectSample('oldest')), ...(await selectSample('newest'))].map(
    (row) => row.attributes,
  );
}

/** Returns the value of one attribute in each saved feature and draft of a layer. */
export async function listAttributeValues(
  session: SqlSession,
  layerId: string,
  attributeName: string,
): Promise<AttributeValue[]> {
  const value = readAttribute(toJsonPath(attributeName));
  const [row] = await session.orm
    .select({ valuesJson: sql<string>`json_group_array(${value})` })
    .from(features)
    .where(eq(features.layerId, layerId));
  return JSON.parse(row?.valuesJson ?? '[]');
}
