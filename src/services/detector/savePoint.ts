import pickBy from 'lodash/pickBy';

import { getAttribute } from '@/domain/features/attributes';
import type { Attributes, Vertex } from '@/domain/features/types';
import { isFieldVisible } from '@/domain/forms/evaluateForm';
import { pickLastValues } from '@/domain/forms/initialValues';
import { toInputValue } from '@/domain/forms/inputValues';
import type { FieldDefinition } from '@/domain/forms/types';
import type { Layer } from '@/domain/layers/types';
import { readInitialValues } from '@/services/forms/readInitialValues';
import { createRecordingSession } from '@/services/recording/recordingSession';
import type { ServiceContext } from '@/services/ServiceContext';
import type { Transaction } from '@/storage/Database';
import { insertFeature } from '@/storage/features/featureMutations';
import { listDrafts } from '@/storage/features/featureQueries';
import { updateDraftAttributes } from '@/storage/forms/formDraftRepository';
import { upsertLastValues } from '@/storage/forms/lastValueRepository';
import { updateLayer } from '@/storage/layers/layerRepository';
import { readLayerFields } from '@/storage/templates/templateRepository';

function pickFieldValues(values: Attributes, fields: FieldDefinition[]): Attributes {
  return pickBy(values, (_value, key) => fields.some((field) => field.key === key));
}

function pickVisibleValues(values: Attributes, fields: FieldDefinition[]): Attributes {
  const inputs = fields.map(({ key }) => toInputValue(getAttribute(values, key), 'en'));
  return pickFieldValues(
    values,
    fields.filter((field) => isFieldVisible(field, { fields, inputs, media: [] })),
  );
}

/** The form of the latest draft may be open, and show the next auto-numbers already. */
async function reserveAutoNumbers(
  transaction: Transaction,
  layer: Layer,
  fields: FieldDefinition[],
): Promise<void> {
  const drafts = await listDrafts(transaction, layer.projectId);
  const draft = drafts.findLast(({ layerId }) => layerId === layer.id);
  if (draft) {
    const values = pickVisibleValues(
      await readInitialValues(transaction, layer.id, fields),
      fields,
    );
    const numbers = pickFieldValues(
      values,
      fields.filter((field) => field.isAutoNumbered),
    );
    await updateDraftAttributes(transaction, draft.id, { ...numbers, ...draft.attributes });
  }
}

/** Saves a point with the initial values of its form, in the layer that Record point would use. */
export async function savePoint(
  context: ServiceContext,
  projectId: string,
  vertex: Vertex,
): Promise<void> {
  const { layer } = await createRecordingSession(context, {
    projectId,
    geometryType: 'point',
    inputMode: 'gnss',
  });
  await context.database.write(async (transaction) => {
    const fields = await readLayerFields(transaction, layer);
    await reserveAutoNumbers(transaction, layer, fields);
    const initialValues = await readInitialValues(transaction, layer.id, fields);
    const attributes = pickVisibleValues(initialValues, fields);
    await insertFeature(transaction, {
      layerId: layer.id,
      status: 'saved',
      attributes,
      geometry: { type: 'Point', coordinates: vertex.coordinate },
      vertices: [vertex],
    });
    await upsertLastValues(transaction, layer.id, pickLastValues(fields, attributes, {}));
    if (!layer.visible) {
      await updateLayer(transaction, layer.id, { visible: true });
    }
  });
}
