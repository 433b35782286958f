import { and, eq } from 'drizzle-orm';

import type { Attributes, Feature, FeatureId, VertexMetadata } from '@/domain/features/types';
import { summarizeQuality } from '@/domain/features/vertices';
import { computeBounds } from '@/domain/geometry/coordinates';
import type { Geometry } from '@/domain/geometry/types';
import type { Transaction } from '@/storage/Database';
import { features } from '@/storage/schema/features';

import { addToFeatureCount } from './featureCounts';
import { requireFeature } from './featureQueries';
import { recordFeatureChange } from './revisionRepository';
import { replaceVertexMetadata, spliceVertexMetadata } from './vertexRepository';

/** A geometry and the metadata of its vertices, in vertex index order. */
export interface MeasuredGeometry {
  geometry: Geometry;
  vertices: VertexMetadata[];
}

export type NewFeature = MeasuredGeometry &
  Pick<Feature, 'layerId' | 'attributes' | 'status'> &
  Partial<Pick<Feature, 'color' | 'createdAt'>>;

type FeatureRow = typeof features.$inferSelect;

type GeometryColumns = Pick<
  FeatureRow,
  'geometry' | 'west' | 'south' | 'east' | 'north' | 'meanAccuracyM' | 'fixType'
>;

const identityColumns = { id: features.id, layerId: features.layerId, status: features.status };

function deriveGeometryColumns({ geometry, vertices }: MeasuredGeometry): GeometryColumns {
  const [west, south, east, north] = computeBounds(geometry);
  return { geometry, west, south, east, north, ...summarizeQuality(vertices) };
}

async function reportFeatureChange(
  transaction: Transaction,
  { id, layerId, status }: Pick<Feature, 'id' | 'layerId' | 'status'>,
): Promise<void> {
  transaction.reportChange('drafts');
  if (status === 'saved') {
    await recordFeatureChange(transaction, layerId, id);
  }
}

async function updateFeatureRow(
  transaction: Transaction,
  featureId: FeatureId,
  changes: Partial<FeatureRow>,
): Promise<void> {
  const [row] = await transaction.orm
    .update(features)
    .set({ ...changes, updatedAt: new Date().toISOString() })
    .where(eq(features.id, featureId))
    .returning(identityColumns);
  await reportFeatureChange(transaction, requireFeature(row, featureId));
}

export async function insertFeature(
  transaction: Transaction,
  newFeature: NewFeature,
): Promise<FeatureId> {
  const { layerId, attributes, status, color, createdAt = new Date().toISOString() } = newFeature;
  const row = await transaction.orm
    .insert(features)
    .values({
      layerId,
      attributes,
      status,
      color,
      createdAt,
      updatedAt: createdAt,
      ...deriveGeometryColumns(newFeature),
    })
    .returning(identityColumns)
    .get();
  await replaceVertexMetadata(transaction, row.id, newFeature.vertices);
  if (status === 'saved') await addToFeatureCount(transaction, layerId, 1);
  await reportFeatureChange(transaction, row);
  return row.id;
}

/** With `storedVertices`, only the metadata that differs from it is written. */
export async function updateFeatureGeometry(
  transaction: Transaction,
  featureId: FeatureId,
  measuredGeometry: MeasuredGeometry,
  storedVertices?: VertexMetadata[],
): Promise<void> {
  await updateFeatureRow(transaction, featureId, deriveGeometryColumns(measuredGeometry));
  if (storedVertices) {
    await spliceVertexMetadata(transaction, featureId, measuredGeometry.vertices, storedVertices);
  } else {
    await replaceVertexMetadata(transaction, featureId, measuredGeometry.vertices);
  }
}

/** Replaces the attributes. A draft becomes a saved feature. */
export async function saveFeatureAttributes(
  transaction: Transaction,
  featureId: FeatureId,
  attributes: Attributes,
): Promise<void> {
  const [draft] = await transaction.orm
    .select(identityColumns)
    .from(features)
    .where(and(eq(features.id, featureId), eq(features.status, 'draft')));
  if (draft) await addToFeatureCount(transaction, draft.layerId, 1);
  await updateFeatureRow(transaction, featureId, { attributes, status: 'saved' });
}

/** Foreign keys delete every row that belongs to the feature. */
export async function deleteFeatureRow(
  transaction: Transaction,
  featureId: FeatureId,
): Promise<void> {
  const [row] = await transaction.orm
    .delete(features)
    .where(eq(features.id, featureId))
    .returning(identityColumns);
  if (!row) return;
  if (row.status === 'saved') await addToFeatureCount(transaction, row.layerId, -1);
  await reportFeatureChange(transaction, row);
}
