import { useEffect, useMemo, useState } from 'react';

import {
  type ConditionInput,
  createConditionInput,
  listCompleteConditions,
  toConditionInput,
} from '@/domain/query/conditions';
import type { FeatureQuery, QueryJoiner, SavedQuery } from '@/domain/query/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { QueryLayer } from '@/services/query/listQueryLayers';

interface QueryInputs {
  layerId: string;
  joiner: QueryJoiner;
  conditions: ConditionInput[];
  /** The name of the saved query that was opened or saved last. */
  name: string;
}

export interface QueryEditor {
  layer: QueryLayer;
  inputs: QueryInputs;
  /** Holds only the complete conditions. */
  query: FeatureQuery;
  updateInputs: (changes: Partial<QueryInputs>) => void;
  selectLayer: (layerId: string) => void;
  openQuery: (savedQuery: SavedQuery) => void;
}

function createInputs({ id, fields }: QueryLayer): QueryInputs {
  return {
    layerId: id,
    joiner: 'AND',
    conditions: fields.slice(0, 1).map(createConditionInput),
    name: '',
  };
}

/** Starts on the latest query of the project, unless `requestedLayerId` names another layer. */
export function useQueryEditor(
  layers: [QueryLayer, ...QueryLayer[]],
  requestedLayerId?: string,
): QueryEditor {
  const [{ projectId }] = layers;
  const { language } = useFormatters();
  const { latestQueries } = useServices();

  function getQueryLayer(layerId?: string): QueryLayer {
    return layers.find(({ id }) => id === layerId) ?? layers[0];
  }

  function toInputs({ layerId, joiner, conditions }: FeatureQuery, name: string): QueryInputs {
    const { fields } = getQueryLayer(layerId);
    const inputs = conditions.map((condition) => toConditionInput(condition, fields, language));
    return { layerId, joiner, name, conditions: inputs };
  }

  const [inputs, setInputs] = useState(() => {
    const latestQuery = latestQueries.get(projectId);
    const layer = getQueryLayer(requestedLayerId ?? latestQuery?.layerId);
    return latestQuery?.layerId === layer.id && latestQuery.conditions.length > 0
      ? toInputs(latestQuery, '')
      : createInputs(layer);
  });
  const query = useMemo(
    () => ({
      layerId: inputs.layerId,
      joiner: inputs.joiner,
      conditions: listCompleteConditions(inputs.conditions, language),
    }),
    [inputs, language],
  );
  useEffect(() => {
    latestQueries.set(projectId, query);
  }, [latestQueries, projectId, query]);

  return {
    layer: getQueryLayer(inputs.layerId),
    inputs,
    query,
    updateInputs: (changes) => setInputs((previousInputs) => ({ ...previousInputs, ...changes })),
    selectLayer: (layerId) => setInputs(createInputs(getQueryLayer(layerId))),
    openQuery: (savedQuery) => setInputs(toInputs(savedQuery, savedQuery.name)),
  };
}
