import { eq, getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import omit from 'lodash/omit';
import { v4 as createUuid } from 'uuid';

import type { FeatureId } from '@/domain/features/types';
import type { FormTemplate } from '@/domain/forms/types';
import { computeBounds } from '@/domain/geometry/coordinates';
import type { Transaction } from '@/storage/Database';
import { addToFeatureCount } from '@/storage/features/featureCounts';
import { insertRows } from '@/storage/insertRows';
import { updateLayer } from '@/storage/layers/layerRepository';
import { features } from '@/storage/schema/features';
import { layers } from '@/storage/schema/layers';
import { projects } from '@/storage/schema/projects';
import { insertTemplate, listTemplates } from '@/storage/templates/templateRepository';

import { listForeignKeys } from './foreignKeys';
import { FEATURE_TABLES } from './snapshotTables';
import type { FeatureRecord, Row, SnapshotHeader } from './types';

/** Inserts a snapshot as a new project. Every id is replaced, so no existing row is touched. */
export interface SnapshotWriter {
  /** Returns the id that replaces the UUID of the project, a layer or any other row. */
  getNewId(sourceId: string): string;
  /** Inserts the project, unpublished, and its layers. */
  insertHeader(transaction: Transaction): Promise<void>;
  insertFeatures(
    transaction: Transaction,
    layerId: string,
    records: FeatureRecord[],
  ): Promise<void>;
  insertTableRows(transaction: Transaction, table: SQLiteTable, rows: Row[]): Promise<void>;
  publishProject(transaction: Transaction): Promise<void>;
}

async function getNextFeatureId(transaction: Transaction): Promise<FeatureId> {
  const rows = await transaction.query(
    "SELECT seq FROM sqlite_sequence WHERE name = 'features'",
    [],
  );
  return Number(rows[0]?.[0] ?? 0) + 1;
}

/** Templates are shared between projects, so an equal one is reused and none is ever replaced. */
async function findOrInsertTemplate(
  transaction: Transaction,
  template: FormTemplate,
): Promise<FormTemplate> {
  const content = omit(template, 'id');
  const equalTemplates = (await listTemplates(transaction)).filter((candidate) =>
    isEqual(omit(candidate, 'id'), content),
  );
  return (
    equalTemplates.find(({ id }) => id === template.id) ??
    equalTemplates[0] ??
    insertTemplate(transaction, content)
  );
}

export function createSnapshotWriter(header: SnapshotHeader): SnapshotWriter {
  const getNewId = memoize((_sourceId: unknown) => createUuid());
  const newFeatureIds = new Map<unknown, FeatureId>();

  function insertTableRows(
    transaction: Transaction,
    table: SQLiteTable,
    rows: Row[],
  ): Promise<void> {
    const foreignKeys = listForeignKeys(table);
    const hasUuid = getTableColumns(table).id?.dataType === 'string';
    const newRows = rows.map((row) => {
      // SQLite allocates an integer id in place of null.
      const newRow: Row = { ...row, id: hasUuid ? getNewId(row.id) : null };
      for (const { columnKey, parentTable } of foreignKeys) {
        const sourceId = row[columnKey];
        if (sourceId !== null) {
          newRow[columnKey] =
            parentTable === features ? newFeatureIds.get(sourceId) : getNewId(sourceId);
        }
      }
      return newRow;
    });
    return insertRows(transaction, table, newRows);
  }

  async function insertHeader(transaction: Transaction): Promise<void> {
    const { project } = header;
    const activeLayerId = project.activeLayerId && getNewId(project.activeLayerId);
    await insertTableRows(transaction, projects, [
      { ...project, activeLayerId, isPublished: false },
    ]);
    await insertTableRows(
      transaction,
      layers,
      header.layers.map((layer) => ({ ...layer, templateId: null })),
    );
  }

  async function insertFeatures(
    transaction: Transaction,
    layerId: string,
    records: FeatureRecord[],
  ): Promise<void> {
    const firstId = await getNextFeatureId(transaction);
    records.forEach((record, index) => newFeatureIds.set(record.id, firstId + index));
    const featureRows = records.map((record, index) => {
      const [west, south, east, north] = computeBounds(record.geometry);
      return {
        ...record,
        id: firstId + index,
        layerId: getNewId(layerId),
        west,
        south,
        east,
        north,
      };
    });
    await insertRows(transaction, features, featureRows);
    const savedRecords = records.filter((record) => record.status === 'saved');
    await addToFeatureCount(transaction, getNewId(layerId), savedRecords.length);
    for (const [tableName, table] of Object.entries(FEATURE_TABLES)) {
      const rows = records.flatMap(
        ({ id, related }) => related[tableName]?.map((row) => ({ ...row, featureId: id })) ?? [],
      );
      await insertTableRows(transaction, table, rows);
    }
  }

  // Templates are bound last, because deleting an unpublished project would not delete them.
  async function publishProject(transaction: Transaction): Promise<void> {
    for (const layer of header.layers) {
      const template = header.templates.find(({ id }) => id === layer.templateId);
      if (template) {
        const { id: templateId } = await findOrInsertTemplate(transaction, template);
        await updateLayer(transaction, getNewId(layer.id), { templateId });
      }
    }
    await transaction.orm
      .update(projects)
      .set({ isPublished: true })
      .where(eq(projects.id, getNewId(header.project.id)));
    transaction.reportChange('projects');
  }

  return { getNewId, insertHeader, insertFeatures, insertTableRows, publishProject };
}
