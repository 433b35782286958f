import isEqual from 'lodash/isEqual';

import { getAttribute } from '@/domain/features/attributes';
import type { Attributes, FeatureId, FeatureWithVertices } from '@/domain/features/types';
import { isMediaField } from '@/domain/forms/fields';
import { listFeatureFields } from '@/domain/forms/formFields';
import { pickLastValues } from '@/domain/forms/initialValues';
import { toInputValue } from '@/domain/forms/inputValues';
import type { FieldDefinition, InputValue } from '@/domain/forms/types';
import type { Layer } from '@/domain/layers/types';
import { getLanguage } from '@/i18n/createI18n';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import { recoverPendingPhotos } from '@/services/media/formMedia';
import type { ServiceContext } from '@/services/ServiceContext';
import { saveFeatureAttributes } from '@/storage/features/featureMutations';
import { getFeature } from '@/storage/features/featureQueries';
import {
  deleteFormDraft,
  findFormDraft,
  updateDraftAttributes,
  upsertFormDraft,
} from '@/storage/forms/formDraftRepository';
import { upsertLastValues } from '@/storage/forms/lastValueRepository';
import { getLayer } from '@/storage/layers/layerRepository';
import { commitMediaChanges, listFormMedia } from '@/storage/media/mediaRepository';
import { readLayerFields } from '@/storage/templates/templateRepository';
import { getProject } from '@/storage/projects/projectRepository';

import { readInitialValues } from './readInitialValues';

export interface FeatureForm {
  feature: FeatureWithVertices;
  layer: Layer;
  crsCode: string;
  fields: FieldDefinition[];
  /** The inputs before any change, one for each field. */
  initialInputs: InputValue[];
  /** The inputs with the changes that were stored before the app was killed. */
  restoredInputs: InputValue[];
  wasRestored: boolean;
}

export async function loadFeatureForm(
  context: ServiceContext,
  featureId: FeatureId,
): Promise<FeatureForm> {
  // Android may hand over the photo only after the start-up check.
  await recoverPendingPhotos(context);
  const language = getLanguage(context.i18n);
  return context.database.read(async (session) => {
    const feature = await getFeature(session, featureId);
    const layer = await getLayer(session, feature.layerId);
    const { crsCode } = await getProject(session, layer.projectId);
    const draft = await findFormDraft(session, featureId);
    const layerFields = await readLayerFields(session, layer);
    const fields = listFeatureFields(
      layerFields,
      feature.attributes,
      await listFormMedia(session, featureId),
    );

    const initialValues =
      feature.status === 'draft' ? await readInitialValues(session, layer.id, layerFields) : {};
    const values = { ...initialValues, ...feature.attributes };
    const initialInputs = fields.map((field) =>
      isMediaField(field) ? null : toInputValue(getAttribute(values, field.key), language),
    );
    const changedInputs = new Map(Object.entries(draft?.inputValues ?? {}));
    const restoredInputs = fields.map(
      ({ key }, fieldIndex) =>
        (changedInputs.has(key) ? changedInputs.get(key) : initialInputs[fieldIndex]) ?? null,
    );
    return {
      feature,
      layer,
      crsCode,
      fields,
      initialInputs,
      restoredInputs,
      wasRestored: draft !== undefined,
    };
  });
}

/** Stores the changed inputs beside the feature, which stays untouched. */
export function storeFormInputs(
  { database }: ServiceContext,
  { feature, fields, initialInputs }: FeatureForm,
  inputs: InputValue[],
): Promise<void> {
  const changedEntries = fields
    .map(({ key }, fieldIndex) => [key, inputs[fieldIndex] ?? null] as const)
    .filter(([, input], fieldIndex) => !isEqual(input, initialInputs[fieldIndex]));
  const draft = { featureId: feature.id, inputValues: Object.fromEntries(changedEntries) };
  return database.write((transaction) => upsertFormDraft(transaction, draft));
}

/** Saves the attributes and the media in one transaction. With `keepsDraft`, a draft stays one. */
export async function saveFeatureForm(
  context: ServiceContext,
  { feature, fields }: FeatureForm,
  attributes: Attributes,
  { keepsDraft = false } = {},
): Promise<void> {
  const unusedPaths = await context.database.write(async (transaction) => {
    const writeAttributes = keepsDraft ? updateDraftAttributes : saveFeatureAttributes;
    await writeAttributes(transaction, feature.id, attributes);
    if (feature.status === 'draft') {
      const lastValues = pickLastValues(fields, attributes, feature.attributes);
      await upsertLastValues(transaction, feature.layerId, lastValues);
    }
    await deleteFormDraft(transaction, feature.id);
    return commitMediaChanges(transaction, feature.id);
  });
  await deleteUnusedFiles(context, unusedPaths);
}
