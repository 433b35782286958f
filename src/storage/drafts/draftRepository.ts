import { desc, eq, inArray } from 'drizzle-orm';

import {
  convertToGeometry,
  convertToShape,
  listShapeVertices,
  type Shape,
} from '@/domain/features/shape';
import type { FeatureId } from '@/domain/features/types';
import type { DraftToolState } from '@/domain/recording/types';
import type { SqlSession, Transaction } from '@/storage/Database';
import {
  insertFeature,
  type MeasuredGeometry,
  updateFeatureGeometry,
} from '@/storage/features/featureMutations';
import { getFeature } from '@/storage/features/featureQueries';
import { draftStates, layerUses } from '@/storage/schema/drafts';
import { layers } from '@/storage/schema/layers';

export type DraftState = typeof draftStates.$inferSelect;

interface NewDraft {
  layerId: string;
  shape: Shape;
  sourceFeatureId: FeatureId | null;
  /** `null` for a finished geometry. */
  toolState: DraftToolState | null;
}

export interface StoredShape {
  layerId: string;
  shape: Shape;
  /** `null` for a saved feature, and for a draft that only waits for its form. */
  state: DraftState | null;
}

export function convertToMeasuredGeometry(shape: Shape): MeasuredGeometry {
  return { geometry: convertToGeometry(shape), vertices: listShapeVertices(shape) };
}

function listSplitOffPathIndexes(shape: Shape): number[] {
  return shape.paths.flatMap((path, pathIndex) => (path.role === 'splitOff' ? pathIndex : []));
}

function restoreSplitOffPaths(shape: Shape, splitOffPathIndexes: number[]): Shape {
  if (splitOffPathIndexes.length === 0) {
    return shape;
  }
  const paths = shape.paths.map((path, pathIndex) =>
    splitOffPathIndexes.includes(pathIndex) ? { ...path, role: 'splitOff' as const } : path,
  );
  return { ...shape, hasMultiType: false, paths };
}

export async function insertDraft(
  transaction: Transaction,
  { layerId, shape, sourceFeatureId, toolState }: NewDraft,
): Promise<FeatureId> {
  const featureId = await insertFeature(transaction, {
    layerId,
    attributes: {},
    status: 'draft',
    ...convertToMeasuredGeometry(shape),
  });
  if (toolState) {
    const splitOffPathIndexes = listSplitOffPathIndexes(shape);
    await transaction.orm
      .insert(draftStates)
      .values({ featureId, sourceFeatureId, toolState, splitOffPathIndexes });
  }
  return featureId;
}

export async function updateDraft(
  transaction: Transaction,
  featureId: FeatureId,
  { shape, toolState }: { shape: Shape; toolState: DraftToolState },
  storedShape: Shape,
): Promise<void> {
  await updateFeatureGeometry(
    transaction,
    featureId,
    convertToMeasuredGeometry(shape),
    listShapeVertices(storedShape),
  );
  await transaction.orm
    .update(draftStates)
    .set({ toolState, splitOffPathIndexes: listSplitOffPathIndexes(shape) })
    .where(eq(draftStates.featureId, featureId));
}

/** Marks the geometry of a draft as finished. */
export async function deleteDraftState(
  transaction: Transaction,
  featureId: FeatureId,
): Promise<void> {
  await transaction.orm.delete(draftStates).where(eq(draftStates.featureId, featureId));
  transaction.reportChange('drafts');
}

export function listDraftStates(
  session: SqlSession,
  featureIds: FeatureId[],
): Promise<DraftState[]> {
  return session.orm.select().from(draftStates).where(inArray(draftStates.featureId, featureIds));
}

export async function getStoredShape(
  session: SqlSession,
  featureId: FeatureId,
): Promise<StoredShape> {
  const { layerId, geometry, vertices } = await getFeature(session, featureId);
  const [state = null] = await listDraftStates(session, [featureId]);
  const shape = convertToShape(geometry, vertices);
  return { layerId, state, shape: restoreSplitOffPaths(shape, state?.splitOffPathIndexes ?? []) };
}

export async function findWorkingCopyId(
  session: SqlSession,
  sourceFeatureId: FeatureId,
): Promise<FeatureId | null> {
  const state = await session.orm
    .select({ featureId: draftStates.featureId })
    .from(draftStates)
    .where(eq(draftStates.sourceFeatureId, sourceFeatureId))
    .get();
  return state?.featureId ?? null;
}

export async function recordLayerUse(transaction: Transaction, layerId: string): Promise<void> {
  const usedAt = new Date().toISOString();
  await transaction.orm
    .insert(layerUses)
    .values({ layerId, usedAt })
    .onConflictDoUpdate({ target: layerUses.layerId, set: { usedAt } });
}

/** Returns the most recently used layer first. */
export async function listUsedLayerIds(session: SqlSession, projectId: string): Promise<string[]> {
  const rows = await session.orm
    .select({ id: layers.id })
    .from(layers)
    .innerJoin(layerUses, eq(layerUses.layerId, layers.id))
    .where(eq(layers.projectId, projectId))
    .orderBy(desc(layerUses.usedAt));
  return rows.map((row) => row.id);
}
