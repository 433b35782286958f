import groupBy from 'lodash/groupBy';

import { getFeatureTitle } from '@/domain/features/featureTitle';
import type { Feature, FeatureId, FeatureWithVertices } from '@/domain/features/types';
import { listFeatureFields } from '@/domain/forms/formFields';
import type { FieldDefinition } from '@/domain/forms/types';
import type { Layer } from '@/domain/layers/types';
import { attachMediaUris, type DisplayedMedia } from '@/services/media/mediaUris';
import type { ServiceContext } from '@/services/ServiceContext';
import type { SqlSession } from '@/storage/Database';
import { findFeature, listFeaturesById } from '@/storage/features/featureQueries';
import { getLayer } from '@/storage/layers/layerRepository';
import { listSavedMedia } from '@/storage/media/mediaRepository';
import { readLayerFields } from '@/storage/templates/templateRepository';

export interface FeatureDetails<LoadedFeature extends Feature = FeatureWithVertices> {
  feature: LoadedFeature;
  layer: Layer;
  title: string;
  /** Covers every stored attribute and media of the feature. */
  fields: FieldDefinition[];
  media: DisplayedMedia[];
}

async function attachDetails<LoadedFeature extends Feature>(
  context: ServiceContext,
  session: SqlSession,
  features: LoadedFeature[],
): Promise<FeatureDetails<LoadedFeature>[]> {
  const featureIds = features.map((feature) => feature.id);
  const mediaByFeatureId = groupBy(await listSavedMedia(session, featureIds), 'featureId');
  const details: FeatureDetails<LoadedFeature>[] = [];
  for (const [layerId, layerFeatures] of Object.entries(groupBy(features, 'layerId'))) {
    const layer = await getLayer(session, layerId);
    const layerFields = await readLayerFields(session, layer);
    for (const feature of layerFeatures) {
      const media = attachMediaUris(context, layerId, mediaByFeatureId[feature.id] ?? []);
      const fields = listFeatureFields(layerFields, feature.attributes, media);
      details.push({ feature, layer, fields, media, title: getFeatureTitle(feature, fields) });
    }
  }
  return details;
}

/** Returns `null` once the feature is deleted. */
export function findFeatureDetails(
  context: ServiceContext,
  featureId: FeatureId,
): Promise<FeatureDetails | null> {
  return context.database.read(async (session) => {
    const feature = await findFeature(session, featureId);
    return (await attachDetails(context, session, feature ? [feature] : []))[0] ?? null;
  });
}

/** Loads one page of a list, in no particular order and without vertex metadata. */
export function listFeatureDetails(
  context: ServiceContext,
  featureIds: FeatureId[],
): Promise<FeatureDetails<Feature>[]> {
  return context.database.read(async (session) =>
    attachDetails(context, session, await listFeaturesById(session, featureIds)),
  );
}
