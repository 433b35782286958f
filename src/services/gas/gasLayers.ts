import chunk from 'lodash/chunk';
import noop from 'lodash/noop';

import type { Vertex } from '@/domain/features/types';
import { createGasFeature, GAS_CLASSES, GAS_COLUMNS } from '@/domain/gas/gasReadings';
import type { GasReading, GasScale } from '@/domain/gas/types';
import { deleteLayer } from '@/services/layers/deleteLayer';
import type { ServiceContext } from '@/services/ServiceContext';
import { reportProgress, type TaskControl } from '@/services/tasks/taskControl';
import { createImportedRows, insertImportedRows } from '@/storage/features/bulkFeatures';
import { insertFeature } from '@/storage/features/featureMutations';
import {
  insertLayer,
  insertUnpublishedLayer,
  listLayers,
  type NewLayer,
  publishLayer,
} from '@/storage/layers/layerRepository';

const ROWS_PER_COMMIT = 2000;

export interface GasSource {
  projectId: string;
  /** The name of the tracker or of the file. */
  sourceName: string;
  scale: GasScale;
}

/** The layer is read-only, so that Record point never chooses it. */
function describeGasLayer({ projectId, sourceName, scale }: GasSource): NewLayer {
  const name = `${sourceName} (${scale.unit})`;
  return {
    projectId,
    name,
    kind: 'imported',
    sourceType: 'vector',
    sourceUri: name,
    geometryType: 'point',
    editable: false,
    color: GAS_CLASSES[0].color,
    columns: GAS_COLUMNS,
    symbology: { pointSymbol: 'circle' },
  };
}

/** Adds a reading to the layer of its tracker, which the first reading creates. */
export function saveLiveReading(
  { database }: ServiceContext,
  source: GasSource,
  reading: GasReading,
  vertex: Vertex,
): Promise<void> {
  const newLayer = describeGasLayer(source);
  return database.write(async (transaction) => {
    const layers = await listLayers(transaction, source.projectId);
    const layer =
      layers.find(({ sourceUri }) => sourceUri === newLayer.sourceUri) ??
      (await insertLayer(transaction, newLayer));
    await insertFeature(transaction, {
      ...createGasFeature(reading, source.scale),
      layerId: layer.id,
      status: 'saved',
      vertices: [vertex],
    });
  });
}

/** Commits the readings in chunks to a hidden layer, which is published last. */
export async function importGasReadings(
  context: ServiceContext,
  { readings, ...source }: GasSource & { readings: GasReading[] },
  control: TaskControl = {},
): Promise<void> {
  const { database } = context;
  const { id: layerId } = await database.write((transaction) =>
    insertUnpublishedLayer(transaction, describeGasLayer(source)),
  );
  try {
    const batches = chunk(readings, ROWS_PER_COMMIT);
    for (const [batchIndex, batch] of batches.entries()) {
      const rows = createImportedRows(
        batch.map((reading) => createGasFeature(reading, source.scale)),
      );
      await database.write((transaction) => insertImportedRows(transaction, layerId, rows));
      await reportProgress(control, (batchIndex + 1) / batches.length);
    }
    await database.write((transaction) => publishLayer(transaction, layerId));
  } catch (error) {
    // If this fails too, start-up deletes the hidden layer.
    await deleteLayer(context, layerId).catch(noop);
    throw error;
  }
}
