import { count, eq, getTableColumns, getTableName, inArray, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Feature, FeatureId } from '@/domain/features/types';
import type { SqlSession } from '@/storage/Database';
import { listFeaturePage } from '@/storage/features/featurePages';
import { isInList } from '@/storage/isInList';
import { listLayers } from '@/storage/layers/layerRepository';
import { getProject } from '@/storage/projects/projectRepository';
import { features } from '@/storage/schema/features';
import { projects } from '@/storage/schema/projects';
import { listTemplates } from '@/storage/templates/templateRepository';

import { listForeignKeys } from './foreignKeys';
import { FEATURE_TABLES } from './snapshotTables';
import type { FeatureRecord, Row, SnapshotHeader } from './types';

export const SNAPSHOT_PAGE_SIZE = 500;

const rowId = sql<number>`rowid`;

export async function getSnapshotHeader(
  session: SqlSession,
  projectId: string,
): Promise<SnapshotHeader> {
  const layers = await listLayers(session, projectId);
  const templateIds = layers.map((layer) => layer.templateId);
  const layerIds = layers.map((layer) => layer.id);
  const [counts] = await session.orm
    .select({ featureCount: count() })
    .from(features)
    .where(inArray(features.layerId, layerIds));
  return {
    project: await getProject(session, projectId),
    layers,
    templates: (await listTemplates(session)).filter(({ id }) => templateIds.includes(id)),
    featureCount: counts?.featureCount ?? 0,
  };
}

/** Returns one page of features, in id order, each with its related rows. */
export async function listFeatureRecords(
  session: SqlSession,
  layerId: string,
  status: Feature['status'],
  afterId: FeatureId,
): Promise<FeatureRecord[]> {
  const page = await listFeaturePage(
    session,
    layerId,
    { afterId, pageSize: SNAPSHOT_PAGE_SIZE },
    status,
  );
  const featureIds = page.map((feature) => feature.id);
  const recordsById = new Map<unknown, FeatureRecord>(
    page.map(({ layerId: _layerId, ...feature }) => [feature.id, { ...feature, related: {} }]),
  );

  for (const [tableName, table] of Object.entries(FEATURE_TABLES)) {
    const rows: Row[] = await session.orm
      .select()
      .from(table)
      .where(isInList(table.featureId, featureIds))
      .orderBy(rowId);
    for (const { featureId, ...row } of rows) {
      const related = recordsById.get(featureId)?.related ?? {};
      (related[tableName] ??= []).push(row);
    }
  }
  return [...recordsById.values()];
}

/** Follows the first foreign key of each table up to `projects`. */
function belongsToProject(session: SqlSession, table: SQLiteTable, projectId: string): SQL {
  const [foreignKey] = listForeignKeys(table);
  if (!foreignKey) {
    throw new Error(`table=${getTableName(table)} has no foreign key that leads to projects`);
  }
  const { column, parentTable, parentColumn } = foreignKey;
  if (parentTable === projects) {
    return eq(column, projectId);
  }
  const parentIds = session.orm
    .select({ id: parentColumn })
    .from(parentTable)
    .where(belongsToProject(session, parentTable, projectId));
  return inArray(column, parentIds);
}

/** Returns the row ids of the project's rows in `table`, in insertion order. */
export async function listProjectRowIds(
  session: SqlSession,
  table: SQLiteTable,
  projectId: string,
): Promise<number[]> {
  const [result] = await session.orm
    .select({ rowIdsJson: sql<string>`json_group_array(rowid ORDER BY rowid)` })
    .from(table)
    .where(belongsToProject(session, table, projectId));
  return JSON.parse(result?.rowIdsJson ?? '[]') as number[];
}

export function listRowsById(
  session: SqlSession,
  table: SQLiteTable,
  rowIds: number[],
): Promise<Row[]> {
  return session.orm
    .select(getTableColumns(table))
    .from(table)
    .where(isInList(rowId, rowIds))
    .orderBy(rowId);
}
