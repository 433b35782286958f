import isEmpty from 'lodash/isEmpty';

import { countShapeVertices, createShape, type Shape } from '@/domain/features/shape';
import type { FeatureId } from '@/domain/features/types';
import { recomputeVertexHeight } from '@/domain/geodesy/heights';
import type { Layer } from '@/domain/layers/types';
import type { Project } from '@/domain/projects/types';
import type { DraftToolState } from '@/domain/recording/types';
import { deleteFeature } from '@/services/features/deleteFeature';
import { loadGeoid } from '@/services/geodesy/loadGeoid';
import type { ServiceContext } from '@/services/ServiceContext';
import type { SqlSession } from '@/storage/Database';
import {
  findWorkingCopyId,
  getStoredShape,
  insertDraft,
  recordLayerUse,
  updateDraft,
} from '@/storage/drafts/draftRepository';
import { getFeature } from '@/storage/features/featureQueries';
import { findFormDraft } from '@/storage/forms/formDraftRepository';
import { getLayer, updateLayer } from '@/storage/layers/layerRepository';
import { listMediaFilePaths } from '@/storage/media/mediaRepository';
import { getProject } from '@/storage/projects/projectRepository';

/** Where a tool stores its work. */
export interface DraftTarget {
  project: Project;
  layer: Layer;
  /** The saved feature that the tool continues or edits. */
  sourceFeatureId: FeatureId | null;
  /** The draft row. `null` until the first commit. */
  stored: { featureId: FeatureId; shape: Shape } | null;
}

export interface DraftContent {
  shape: Shape;
  /** `null` for a finished geometry. */
  toolState: DraftToolState | null;
}

export async function readProjectAndLayer(
  session: SqlSession,
  layerId: string,
): Promise<Pick<DraftTarget, 'project' | 'layer'>> {
  const layer = await getLayer(session, layerId);
  return { layer, project: await getProject(session, layer.projectId) };
}

export function isEmptyDraft(toolState: DraftToolState | null | undefined): boolean {
  return toolState?.tool === 'record' && toolState.isEmpty === true;
}

/**
 * Loads an unfinished draft or a saved feature. A saved feature has at most one working copy, which
 * is loaded instead, so that one tool never overwrites the vertices of another.
 */
export function loadDraft(
  { database }: ServiceContext,
  requestedFeatureId: FeatureId,
): Promise<DraftContent & { target: DraftTarget }> {
  return database.read(async (session) => {
    const featureId = (await findWorkingCopyId(session, requestedFeatureId)) ?? requestedFeatureId;
    const { layerId, shape, state } = await getStoredShape(session, featureId);
    const target = {
      ...(await readProjectAndLayer(session, layerId)),
      sourceFeatureId: state ? state.sourceFeatureId : featureId,
      stored: state && { featureId, shape },
    };
    const toolState = state?.toolState ?? null;
    return {
      target,
      toolState,
      shape: isEmptyDraft(toolState) ? createShape(shape.geometryType) : shape,
    };
  });
}

async function hasFormValues(session: SqlSession, featureId: FeatureId): Promise<boolean> {
  const { attributes } = await getFeature(session, featureId);
  const mediaFilePaths = await listMediaFilePaths(session, featureId);
  const formDraft = await findFormDraft(session, featureId);
  return !isEmpty(attributes) || mediaFilePaths.length > 0 || formDraft !== undefined;
}

/** A row needs a vertex. One whose form is filled in stays, until the next vertex overwrites it. */
async function writeEmptyDraft(
  context: ServiceContext,
  stored: NonNullable<DraftTarget['stored']>,
  toolState: DraftToolState | null,
): Promise<DraftTarget['stored']> {
  const { featureId, shape } = stored;
  const hasForm = await context.database.read((session) => hasFormValues(session, featureId));
  if (hasForm && toolState?.tool === 'record') {
    await context.database.write((transaction) =>
      updateDraft(
        transaction,
        featureId,
        { shape, toolState: { ...toolState, isEmpty: true } },
        shape,
      ),
    );
    return stored;
  }
  await deleteFeature(context, featureId);
  return null;
}

/** A write that waited behind a change of geoid must not restore the previous heights. */
async function applyCurrentGeoid(
  context: ServiceContext,
  session: SqlSession,
  project: Project,
  shape: Shape,
): Promise<Shape> {
  const { geoidId } = await getProject(session, project.id);
  if (geoidId === project.geoidId) {
    return shape;
  }
  const geoid = await loadGeoid(context, geoidId);
  const paths = shape.paths.map((path) => ({
    ...path,
    vertices: path.vertices.map((vertex) => recomputeVertexHeight(vertex, geoid)),
  }));
  return { ...shape, paths };
}

/** Commits `content`, and returns the new value of `target.stored`. */
export async function writeDraft(
  context: ServiceContext,
  { project, layer, sourceFeatureId, stored }: DraftTarget,
  { shape: toolShape, toolState }: DraftContent,
): Promise<DraftTarget['stored']> {
  if (countShapeVertices(toolShape) === 0) {
    return stored && writeEmptyDraft(context, stored, toolState);
  }
  return context.database.write(async (transaction) => {
    const shape = await applyCurrentGeoid(context, transaction, project, toolShape);
    if (stored && toolState) {
      await updateDraft(transaction, stored.featureId, { shape, toolState }, stored.shape);
      return { featureId: stored.featureId, shape };
    }
    await recordLayerUse(transaction, layer.id);
    if (!layer.visible) {
      await updateLayer(transaction, layer.id, { visible: true });
    }
    const newDraft = { layerId: layer.id, shape, sourceFeatureId, toolState };
    return { featureId: await insertDraft(transaction, newDraft), shape };
  });
}
