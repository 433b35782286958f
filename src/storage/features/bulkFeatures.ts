import { and, inArray, sql } from 'drizzle-orm';
import chunk from 'lodash/chunk';
import concat from 'lodash/concat';

import type { Feature } from '@/domain/features/types';
import { computeBounds } from '@/domain/geometry/coordinates';
import type { Bounds, Geometry } from '@/domain/geometry/types';
import { encodeWkbList } from '@/domain/geometry/wkb';
import { buildValuesQuery } from '@/platform/buildValuesQuery';
import type { SqlValue } from '@/platform/sql';
import type { Transaction } from '@/storage/Database';
import { ROWS_PER_STATEMENT } from '@/storage/insertRows';
import { features } from '@/storage/schema/features';

import { addToFeatureCount } from './featureCounts';
import { isSavedInLayer } from './featureQueries';

export type ImportedFeature = Pick<Feature, 'geometry' | 'attributes' | 'color'>;

/** An imported feature, serialised so that the transaction itself does no JavaScript work. */
export interface ImportedRow {
  bounds: Bounds;
  color: string | null;
  attributesJson: string;
  wkb: Uint8Array;
}

/** The second byte of the stored WKB is the low byte of its type code, without or with Z. */
export const geometryTypeExpression = sql<Geometry['type']>`CASE substr(${features.geometry}, 2, 1)
  WHEN x'01' THEN 'Point' WHEN x'E9' THEN 'Point'
  WHEN x'02' THEN 'LineString' WHEN x'EA' THEN 'LineString'
  WHEN x'03' THEN 'Polygon' WHEN x'EB' THEN 'Polygon'
  WHEN x'04' THEN 'MultiPoint' WHEN x'EC' THEN 'MultiPoint'
  WHEN x'05' THEN 'MultiLineString' WHEN x'ED' THEN 'MultiLineString'
  WHEN x'06' THEN 'MultiPolygon' WHEN x'EE' THEN 'MultiPolygon' END`;

export function createImportedRows(importedFeatures: ImportedFeature[]): ImportedRow[] {
  const wkbList = encodeWkbList(importedFeatures.map((feature) => feature.geometry));
  return importedFeatures.map(({ geometry, attributes, color }, index) => ({
    bounds: computeBounds(geometry),
    color,
    attributesJson: JSON.stringify(attributes),
    wkb: wkbList[index] as Uint8Array,
  }));
}

function listRowValues({ bounds, color, attributesJson, wkb }: ImportedRow): SqlValue[] {
  return [bounds[0], bounds[1], bounds[2], bounds[3], color, attributesJson, wkb];
}

/** Adds saved features to an unpublished layer. It bypasses the query builder for speed. */
export async function insertImportedRows(
  transaction: Transaction,
  layerId: string,
  rows: ImportedRow[],
): Promise<void> {
  const now = new Date().toISOString();
  for (const statementRows of chunk(rows, ROWS_PER_STATEMENT)) {
    const valuesQuery = buildValuesQuery(statementRows.map(listRowValues));
    await transaction.query(
      `INSERT INTO features (layer_id, status, created_at, updated_at,
         west, south, east, north, color, attributes, geometry)
       SELECT ?, 'saved', ?, ?, * FROM (${valuesQuery.sql})`,
      concat<SqlValue>([layerId, now, now], valuesQuery.parameters),
    );
  }
  await addToFeatureCount(transaction, layerId, rows.length);
}

export async function moveFeaturesByType(
  transaction: Transaction,
  sourceLayerId: string,
  targetLayerId: string,
  geometryTypes: Geometry['type'][],
): Promise<void> {
  const movedRows = await transaction.orm
    .update(features)
    .set({ layerId: targetLayerId })
    .where(and(isSavedInLayer(sourceLayerId), inArray(geometryTypeExpression, geometryTypes)))
    .returning({ id: features.id });
  await addToFeatureCount(transaction, sourceLayerId, -movedRows.length);
  await addToFeatureCount(transaction, targetLayerId, movedRows.length);
}
