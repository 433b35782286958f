import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { appendMissingFields, listStoredFields } from '@/domain/forms/formFields';
import type { FieldDefinition } from '@/domain/forms/types';
import { canHoldFeatures } from '@/domain/layers/canHoldFeatures';
import type { Layer } from '@/domain/layers/types';
import type { ServiceContext } from '@/services/ServiceContext';
import type { SqlSession } from '@/storage/Database';
import { countSavedFeatures } from '@/storage/features/featureCounts';
import { listLayers } from '@/storage/layers/layerRepository';
import { getProject } from '@/storage/projects/projectRepository';
import { listSampleAttributes } from '@/storage/query/featureMatches';
import { readLayerFields } from '@/storage/templates/templateRepository';

const SAMPLE_SIZE = 100;

export interface QueryLayer extends Layer {
  fields: FieldDefinition[];
  featureCount: number;
}

async function describeLayer(session: SqlSession, layer: Layer): Promise<QueryLayer> {
  const samples = await listSampleAttributes(session, layer.id, SAMPLE_SIZE);
  const storedFields = uniqBy(samples.flatMap(listStoredFields), 'key');
  return {
    ...layer,
    fields: appendMissingFields(await readLayerFields(session, layer), storedFields),
    featureCount: await countSavedFeatures(session, layer.id),
  };
}

/** Returns the layers that hold features, the active layer first. */
export function listQueryLayers(
  { database }: ServiceContext,
  projectId: string,
): Promise<QueryLayer[]> {
  return database.read(async (session) => {
    const { activeLayerId } = await getProject(session, projectId);
    const layers = (await listLayers(session, projectId)).filter(canHoldFeatures);
    const orderedLayers = sortBy(layers, [
      ({ id }) => id !== activeLayerId,
      'kind',
      ({ order }) => -order,
    ]);
    return Promise.all(orderedLayers.map((layer) => describeLayer(session, layer)));
  });
}
