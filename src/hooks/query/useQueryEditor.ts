import { useMemo, useState } from 'react';

import {
  type ConditionInput,
  createConditionInput,
  listCompleteConditions,
  toConditionInput,
} from '@/domain/query/conditions';
import type { FeatureQuery, QueryJoiner, SavedQuery } from '@/domain/query/types';
import { useFormatters } from '@/hooks/useFormatters';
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
  update: (changes: Partial<QueryInputs>) => void;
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

export function useQueryEditor(layers: QueryLayer[], initialLayer: QueryLayer): QueryEditor {
  const { language } = useFormatters();
  const [inputs, setInputs] = useState(() => createInputs(initialLayer));
  const getQueryLayer = (layerId: string): QueryLayer =>
    layers.find(({ id }) => id === layerId) ?? initialLayer;
  const query = useMemo(
    () => ({
      layerId: inputs.layerId,
      joiner: inputs.joiner,
      conditions: listCompleteConditions(inputs.conditions, language),
    }),
    [inputs, language],
  );

  return {
    layer: getQueryLayer(inputs.layerId),
    inputs,
    query,
    update: (changes) => setInputs((previousInputs) => ({ ...previousInputs, ...changes })),
    selectLayer: (layerId) => setInputs(createInputs(getQueryLayer(layerId))),
    openQuery({ layerId, joiner, name, conditions }) {
      const { fields } = getQueryLayer(layerId);
      setInputs({
        layerId,
        joiner,
        name,
        conditions: conditions.map((condition) => toConditionInput(condition, fields, language)),
      });
    },
  };
}
