import type { AttributeColumn } from '@/domain/features/types';
import { getValueType, mergeColumnTypes } from '@/formats/shared/attributeValues';
import type { FileFeature, SourceLayer } from '@/formats/types';

export interface ColumnCollector {
  addFeatures(features: FileFeature[]): void;
  listColumns(): AttributeColumn[];
}

/** Gives the columns that `layer` declares, or else derives them from the attribute values. */
export function createColumnCollector(layer: SourceLayer): ColumnCollector {
  const typeByName = new Map<string, AttributeColumn['type'] | undefined>();
  return {
    addFeatures(features) {
      if (layer.columns) return;
      for (const feature of features) {
        for (const name in feature.attributes) {
          const type = typeByName.get(name);
          if (type === 'text') continue;
          const value = feature.attributes[name] ?? null;
          typeByName.set(name, value === null ? type : mergeColumnTypes(type, getValueType(value)));
        }
      }
    },
    listColumns: () =>
      layer.columns ?? [...typeByName].map(([name, type]) => ({ name, type: type ?? 'text' })),
  };
}
