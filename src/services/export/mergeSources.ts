import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { AttributeColumn } from '@/domain/features/types';
import { mergeColumnTypes } from '@/formats/shared/attributeValues';
import { createNameAllocator } from '@/formats/shared/uniqueNames';

import type { ExportSource } from './types';

/** Returns at most one source, called `name`. If it merges several, a `layer` column names them. */
export function mergeSources(sources: ExportSource[], name: string): ExportSource[] {
  const [firstSource] = sources;
  if (!firstSource || sources.length === 1) {
    return sources.map((source) => ({ ...source, name }));
  }
  const typeByName = new Map<string, AttributeColumn['type']>();
  for (const column of sources.flatMap((source) => source.columns)) {
    typeByName.set(column.name, mergeColumnTypes(typeByName.get(column.name), column.type));
  }
  const columns = [...typeByName].map(([columnName, type]) => ({ name: columnName, type }));
  const allocateName = createNameAllocator();
  columns.forEach((column) => allocateName(column.name));
  const layerColumnName = allocateName('layer');

  const mergedSource: ExportSource = {
    ...firstSource,
    name,
    featureCount: sumBy(sources, (source) => source.featureCount),
    geometryTypes: uniq(sources.flatMap((source) => source.geometryTypes)),
    columns: [{ name: layerColumnName, type: 'text' }, ...columns],
    async visitBatches(visitBatch) {
      for (const source of sources) {
        await source.visitBatches((features) =>
          visitBatch(
            features.map((feature) => ({
              geometry: feature.geometry,
              attributes: { [layerColumnName]: source.name, ...feature.attributes },
            })),
          ),
        );
      }
    },
  };
  return [mergedSource];
}
