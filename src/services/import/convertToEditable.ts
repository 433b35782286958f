import pick from 'lodash/pick';

import { createField } from '@/domain/forms/fields';
import { FIELD_TYPE_BY_COLUMN_TYPE } from '@/domain/forms/formFields';
import type { FieldDefinition } from '@/domain/forms/types';
import { getGeometryType } from '@/domain/geometry/coordinates';
import { GEOMETRY_TYPES } from '@/domain/geometry/types';
import type { Layer } from '@/domain/layers/types';
import type { ServiceContext } from '@/services/ServiceContext';
import type { SqlSession } from '@/storage/Database';
import { moveFeaturesByType } from '@/storage/features/bulkFeatures';
import {
  listStoredOptions,
  listStoredValueTypes,
  summarizeGeometries,
} from '@/storage/features/featureStatistics';
import { recordBulkChange } from '@/storage/features/revisionRepository';
import { getLayer, insertLayer, updateLayer } from '@/storage/layers/layerRepository';
import { insertTemplate } from '@/storage/templates/templateRepository';

/** The keys are the column names, so no attribute is rewritten and exports keep the same names. */
async function deriveFields(session: SqlSession, layer: Layer): Promise<FieldDefinition[]> {
  const storedTypes = await listStoredValueTypes(session, { layerId: layer.id });
  const fields: FieldDefinition[] = [];
  for (const { name, type } of layer.columns) {
    const holdsLists = storedTypes.some(
      (stored) => stored.name === name && stored.type === 'array',
    );
    fields.push(
      createField({
        key: name,
        label: name,
        type: holdsLists ? 'multipleChoice' : FIELD_TYPE_BY_COLUMN_TYPE[type],
        options: holdsLists ? await listStoredOptions(session, layer.id, name) : [],
      }),
    );
  }
  return fields;
}

/**
 * Turns an imported layer into one capture layer for each geometry type, with a form derived from
 * its columns. Features keep their ids. Returns the layer ids, of which the first is `layerId`.
 */
export function convertToEditable(
  { database, i18n }: ServiceContext,
  layerId: string,
): Promise<string[]> {
  return database.write(async (transaction) => {
    const layer = await getLayer(transaction, layerId);
    if (layer.editable) return [layerId];

    const { geometryTypes } = await summarizeGeometries(transaction, { layerId });
    // Surfaces first: each further layer goes on top of the previous one.
    const groups = GEOMETRY_TYPES.map((geometryType) => ({
      geometryType,
      types: geometryTypes.filter((type) => getGeometryType({ type }) === geometryType),
    }))
      .filter((group) => group.types.length > 0)
      .reverse();
    const template = await insertTemplate(transaction, {
      name: layer.name,
      geometryType: layer.geometryType,
      fields: await deriveFields(transaction, layer),
    });

    const layerIds = [layerId];
    for (const [groupIndex, { geometryType, types }] of groups.entries()) {
      const splitName = i18n.t(`import.convert.layerNames.${geometryType}`, { name: layer.name });
      const name = groups.length > 1 ? splitName : layer.name;
      const changes = {
        name,
        kind: 'capture',
        editable: true,
        geometryType,
        templateId: template.id,
      } as const;
      if (groupIndex === 0) {
        await updateLayer(transaction, layerId, {
          ...changes,
          sourceType: null,
          sourceUri: null,
          columns: [],
        });
      } else {
        const style = pick(layer, 'projectId', 'color', 'opacity', 'visible', 'symbology');
        const { id } = await insertLayer(transaction, { ...style, ...changes });
        await moveFeaturesByType(transaction, layerId, id, types);
        layerIds.push(id);
      }
    }
    await recordBulkChange(transaction, layerId);
    return layerIds;
  });
}
