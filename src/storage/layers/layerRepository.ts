import { and, asc, eq, getTableColumns, max } from 'drizzle-orm';
import omit from 'lodash/omit';
import { v4 as createUuid } from 'uuid';

import { AppError } from '@/domain/errors/AppError';
import type { Layer } from '@/domain/layers/types';
import type { SqlSession, Transaction } from '@/storage/Database';
import { touchProjectOfLayer } from '@/storage/projects/projectRepository';
import { layers } from '@/storage/schema/layers';

const layerColumns = omit(getTableColumns(layers), 'isPublished');

export type NewLayer = Pick<Layer, 'projectId' | 'name' | 'kind' | 'color'> & Partial<Layer>;

export type LayerChanges = Partial<Omit<Layer, 'id' | 'projectId'>>;

/** Inserts a layer that no list shows until `publishLayer`. It goes on top of the others. */
export async function insertUnpublishedLayer(
  transaction: Transaction,
  newLayer: NewLayer,
): Promise<Layer> {
  const topLayer = await transaction.orm
    .select({ order: max(layers.order) })
    .from(layers)
    .where(eq(layers.projectId, newLayer.projectId))
    .get();
  const row = {
    id: createUuid(),
    order: (topLayer?.order ?? -1) + 1,
    editable: newLayer.kind === 'capture',
    ...newLayer,
    isPublished: false,
  };
  await transaction.orm.insert(layers).values(row);
  return getLayer(transaction, row.id);
}

export async function publishLayer(transaction: Transaction, layerId: string): Promise<void> {
  await transaction.orm.update(layers).set({ isPublished: true }).where(eq(layers.id, layerId));
  await touchProjectOfLayer(transaction, layerId);
  transaction.reportChange('layers', 'features');
}

export async function insertLayer(transaction: Transaction, newLayer: NewLayer): Promise<Layer> {
  const layer = await insertUnpublishedLayer(transaction, newLayer);
  await publishLayer(transaction, layer.id);
  return layer;
}

export async function getLayer(session: SqlSession, layerId: string): Promise<Layer> {
  const layer = await session.orm
    .select(layerColumns)
    .from(layers)
    .where(eq(layers.id, layerId))
    .get();
  if (!layer) {
    throw new AppError('common.errors.notFound', `No layer has layerId=${layerId}`);
  }
  return layer;
}

/** Returns the published layers, from the bottom one to the top one. */
export function listLayers(session: SqlSession, projectId: string): Promise<Layer[]> {
  return session.orm
    .select(layerColumns)
    .from(layers)
    .where(and(eq(layers.projectId, projectId), eq(layers.isPublished, true)))
    .orderBy(asc(layers.order));
}

/** Returns the id of every layer of every project, published or not. */
export async function listAllLayerIds(session: SqlSession): Promise<string[]> {
  const rows = await session.orm.select({ id: layers.id }).from(layers);
  return rows.map((row) => row.id);
}

/** Returns the WMS layers of every project. */
export function listWmsLayers(session: SqlSession): Promise<Layer[]> {
  return session.orm.select(layerColumns).from(layers).where(eq(layers.sourceType, 'wms'));
}

export async function updateLayer(
  transaction: Transaction,
  layerId: string,
  changes: LayerChanges,
): Promise<void> {
  await transaction.orm.update(layers).set(changes).where(eq(layers.id, layerId));
  transaction.reportChange('layers');
}

/** Foreign keys delete every row that belongs to the layer. */
export async function deleteLayerRow(transaction: Transaction, layerId: string): Promise<void> {
  await transaction.orm.delete(layers).where(eq(layers.id, layerId));
  transaction.reportChange('projects', 'layers', 'features', 'drafts', 'queries');
}

export async function deleteUnpublishedLayerRows(transaction: Transaction): Promise<void> {
  await transaction.orm.delete(layers).where(eq(layers.isPublished, false));
}
