import type { Vertex } from '@/domain/features/types';
import { isMediaField } from '@/domain/forms/fields';
import { getInitialValue, pickLastValues } from '@/domain/forms/initialValues';
import { createRecordingSession } from '@/services/recording/recordingSession';
import type { ServiceContext } from '@/services/ServiceContext';
import { insertFeature } from '@/storage/features/featureMutations';
import { getLastValues, upsertLastValues } from '@/storage/forms/lastValueRepository';
import { updateLayer } from '@/storage/layers/layerRepository';
import { readLayerFields } from '@/storage/templates/templateRepository';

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
    const layerFields = await readLayerFields(transaction, layer);
    const fields = layerFields.filter((field) => !isMediaField(field));
    const lastValues = await getLastValues(transaction, layer.id);
    const attributes = Object.fromEntries(
      fields.map((field) => [field.key, getInitialValue(field, lastValues, new Date())]),
    );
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
