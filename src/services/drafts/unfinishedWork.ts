import keyBy from 'lodash/keyBy';

import type { Feature } from '@/domain/features/types';
import { getGeometryType, listVertexCoordinates } from '@/domain/geometry/coordinates';
import type { UnfinishedWork } from '@/domain/recording/types';
import { deleteFeature } from '@/services/features/deleteFeature';
import { discardFormChanges } from '@/services/forms/discardFormChanges';
import type { ServiceContext } from '@/services/ServiceContext';
import { type DraftState, listDraftStates } from '@/storage/drafts/draftRepository';
import { listDrafts } from '@/storage/features/featureQueries';
import { listFeaturesWithUnsavedForm } from '@/storage/forms/formDraftRepository';
import { listLayers } from '@/storage/layers/layerRepository';

import { isEmptyDraft } from './draftPersistence';

function getStage(feature: Feature, state: DraftState | undefined): UnfinishedWork['stage'] {
  if (feature.status === 'saved') return 'attributes';
  if (!state) return 'form';
  if (state.toolState.tool === 'edit') return 'edit';
  return state.sourceFeatureId === null ? 'record' : 'continue';
}

/** Returns the drafts of a project, the latest first, and then its unsaved attribute edits. */
export function listUnfinishedWork(
  { database }: ServiceContext,
  projectId: string,
): Promise<UnfinishedWork[]> {
  return database.read(async (session) => {
    const drafts = (await listDrafts(session, projectId)).reverse();
    const draftIds = drafts.map((draft) => draft.id);
    const stateById = keyBy(await listDraftStates(session, draftIds), 'featureId');
    const layerById = keyBy(await listLayers(session, projectId), 'id');
    const editedFeatures = await listFeaturesWithUnsavedForm(session, projectId);
    return [...drafts, ...editedFeatures].map((feature) => ({
      featureId: feature.id,
      layerName: layerById[feature.layerId]?.name ?? '',
      geometry: feature.geometry,
      geometryType: getGeometryType(feature.geometry),
      vertexCount: isEmptyDraft(stateById[feature.id]?.toolState)
        ? 0
        : listVertexCoordinates(feature.geometry).length,
      stage: getStage(feature, stateById[feature.id]),
    }));
  });
}

export function discardUnfinishedWork(
  context: ServiceContext,
  { featureId, stage }: UnfinishedWork,
): Promise<void> {
  return stage === 'attributes'
    ? discardFormChanges(context, featureId)
    : deleteFeature(context, featureId);
}
