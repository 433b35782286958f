import { createField, createFieldKey } from '@/domain/forms/fields';
import type { FieldDefinition, FieldType } from '@/domain/forms/types';
import type { Layer } from '@/domain/layers/types';
import type { ServiceContext } from '@/services/ServiceContext';
import { updateProject } from '@/storage/projects/projectRepository';
import { insertTemplate } from '@/storage/templates/templateRepository';

import { insertTestLayer, insertTestProject } from './builders';

/** Returns a field whose key derives from its label. */
export function buildField(
  label: string,
  type: FieldType,
  overrides: Partial<FieldDefinition> = {},
): FieldDefinition {
  return createField({ key: createFieldKey(label, []), label, type, ...overrides });
}

/** Inserts the project "Test", whose active layer "Valves" has a form with `fields`. */
export async function insertLayerWithForm(
  context: ServiceContext,
  fields: FieldDefinition[],
): Promise<Layer> {
  const { database } = context;
  const project = await insertTestProject(context);
  const template = await database.write((transaction) =>
    insertTemplate(transaction, { name: 'Valve form', geometryType: null, fields }),
  );
  const layer = await insertTestLayer(context, project.id, { templateId: template.id });
  await database.write((transaction) =>
    updateProject(transaction, project.id, { activeLayerId: layer.id }),
  );
  return layer;
}
