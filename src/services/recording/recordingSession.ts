import { AppError } from '@/domain/errors/AppError';
import type { FeatureId } from '@/domain/features/types';
import type { GeometryType } from '@/domain/geometry/types';
import { chooseLayer } from '@/domain/recording/chooseLayer';
import {
  createContinuationDraft,
  createDraft,
  type Draft,
  type LineEnd,
} from '@/domain/recording/draft';
import type { InputMode } from '@/domain/recording/types';
import type { ServiceContext } from '@/services/ServiceContext';
import { listUsedLayerIds } from '@/storage/drafts/draftRepository';
import { listLayers } from '@/storage/layers/layerRepository';
import { getProject } from '@/storage/projects/projectRepository';

import { type DraftContent, loadDraft } from '@/services/drafts/draftPersistence';
import type { ToolSession } from '@/services/drafts/sessionController';

export interface Recording {
  draft: Draft;
  inputMode: InputMode;
}

export type RecordingSession = ToolSession<Recording>;

export interface NewRecording {
  projectId: string;
  geometryType: GeometryType;
  inputMode: InputMode;
}

export function getRecordingContent({ draft, inputMode }: Recording): DraftContent {
  const { shape, openEnd, initialVertexCount } = draft;
  const isFinishedByFirstVertex = shape.geometryType === 'point';
  return {
    shape,
    toolState: isFinishedByFirstVertex
      ? null
      : { tool: 'record', inputMode, openEnd, initialVertexCount },
  };
}

/** Records into the active layer if it takes `geometryType`, or else into the last one used. */
export function createRecordingSession(
  { database }: ServiceContext,
  { projectId, geometryType, inputMode }: NewRecording,
): Promise<RecordingSession> {
  return database.read(async (session) => {
    const project = await getProject(session, projectId);
    const layer = chooseLayer(await listLayers(session, projectId), geometryType, [
      project.activeLayerId,
      ...(await listUsedLayerIds(session, projectId)),
    ]);
    if (!layer) {
      const message = `projectId=${projectId} has no editable layer of geometryType=${geometryType}`;
      throw new AppError('recording.errors.noLayer', message);
    }
    const value = { draft: createDraft(geometryType), inputMode };
    return { project, layer, sourceFeatureId: null, stored: null, value };
  });
}

/** Loads an unfinished draft as it was left, or opens a saved line at `requestedEnd`. */
export async function loadRecordingSession(
  context: ServiceContext,
  featureId: FeatureId,
  requestedEnd?: LineEnd,
): Promise<RecordingSession> {
  const { target, shape, toolState } = await loadDraft(context, featureId);
  if (toolState?.tool === 'record' && toolState.openEnd === (requestedEnd ?? toolState.openEnd)) {
    const { openEnd, initialVertexCount, inputMode } = toolState;
    return { ...target, value: { draft: { shape, openEnd, initialVertexCount }, inputMode } };
  }
  const draft = createContinuationDraft(shape, requestedEnd ?? 'end');
  return { ...target, value: { draft, inputMode: 'gnss' } };
}
