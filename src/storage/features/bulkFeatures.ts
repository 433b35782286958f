import { and, eq, inArray, sql } from 'drizzle-orm';
import chunk from 'lodash/chunk';

import type { Attributes } from '@/domain/features/types';
import type { Bounds, Geometry } from '@/domain/geometry/types';
import type { SqlValue } from '@/platform/sql';
import type { Transaction } from '@/storage/Database';
import { features } from '@/storage/schema/features';

const ROWS_PER_STATEMENT = 1000;

/** An imported feature, serialised so that the transaction itself does no JavaScript work. */
export interface ImportedRow {
  bounds: Bounds;
  color: string | null;
  attributesJson: string;
  geometryJson: string;
}

export const geometryTypeExpression = sql<Geometry['type']>`${features.geometry} ->> '$.type'`;

export function createImportedRow(
  geometry: Geometry,
  bounds: Bounds,
  attributes: Attributes,
  color: string | null,
): ImportedRow {
  return {
    bounds,
    color,
    attributesJson: JSON.stringify(attributes),
    geometryJson: JSON.stringify(geometry),
  };
}

/** Adds saved features to an unpublished layer. It bypasses the query builder for speed. */
export async function insertImportedRows(
  transaction: Transaction,
  layerId: string,
  rows: ImportedRow[],
): Promise<void> {
  const now = new Date().toISOString();
  for (const statementRows of chunk(rows, ROWS_PER_STATEMENT)) {
    const parameters: SqlValue[] = [layerId, now, now];
    for (const row of statementRows) {
      parameters.push(row.bounds[0], row.bounds[1], row.bounds[2], row.bounds[3]);
      parameters.push(row.color, row.attributesJson, row.geometryJson);
    }
    await transaction.query(
      `INSERT INTO features (layer_id, status, created_at, updated_at,
         west, south, east, north, color, attributes, geometry)
       SELECT ?, 'saved', ?, ?, *
       FROM (VALUES ${statementRows.map(() => '(?,?,?,?,?,?,?)').join(',')})`,
      parameters,
    );
  }
}

export async function moveFeaturesByType(
  transaction: Transaction,
  sourceLayerId: string,
  targetLayerId: string,
  geometryTypes: Geometry['type'][],
): Promise<void> {
  await transaction.orm
    .update(features)
    .set({ layerId: targetLayerId })
    .where(
      and(eq(features.layerId, sourceLayerId), inArray(geometryTypeExpression, geometryTypes)),
    );
}
