import noop from 'lodash/noop';
import pullAll from 'lodash/pullAll';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import { pickLayerColor } from '@/domain/layers/layerColors';
import type { Layer } from '@/domain/layers/types';
import { createNoticeLog } from '@/formats/notices';
import { getFileName } from '@/formats/shared/fileNames';
import type { SourceLayer } from '@/formats/types';
import { deleteLayer } from '@/services/layers/deleteLayer';
import type { ServiceContext } from '@/services/ServiceContext';
import { type TaskControl, throwIfCancelled } from '@/services/tasks/taskControl';
import type { Transaction } from '@/storage/Database';
import {
  insertUnpublishedLayer,
  listLayers,
  publishLayer,
  updateLayer,
} from '@/storage/layers/layerRepository';

import { requireCrsCode } from './layerCrs';
import { createLayerLoader, type LayerLoader } from './layerLoader';
import { readSourceFile } from './readSourceFile';
import type { ImportChoices, ImportResult } from './types';

export interface FileImport {
  projectId: string;
  /** A path of `ImportSource.paths`. */
  path: string;
  choices: ImportChoices;
}

async function insertTargetLayer(
  transaction: Transaction,
  { projectId, path }: FileImport,
  sourceLayer: SourceLayer,
  layerIndex: number,
): Promise<Layer> {
  const usedColors = (await listLayers(transaction, projectId)).map((layer) => layer.color);
  // The earlier layers of this import are not listed yet.
  times(layerIndex, () => usedColors.push(pickLayerColor(usedColors)));
  return insertUnpublishedLayer(transaction, {
    projectId,
    name: sourceLayer.name,
    kind: 'imported',
    sourceType: 'vector',
    sourceUri: getFileName(path),
    color: sourceLayer.color ?? pickLayerColor(usedColors),
  });
}

/**
 * Imports each layer of a staged file as a read-only layer. The features are committed in chunks
 * to hidden layers, which one last transaction publishes. A failure or a cancellation deletes them.
 */
export async function importFile(
  context: ServiceContext,
  request: FileImport,
  control: TaskControl = {},
): Promise<ImportResult> {
  const { path, choices } = request;
  const warnings = createNoticeLog();
  const hiddenLayerIds: string[] = [];

  async function createConsumer(sourceLayer: SourceLayer): Promise<LayerLoader> {
    const crsCode = requireCrsCode(sourceLayer, choices, path);
    const { id: layerId } = await context.database.write((transaction) =>
      insertTargetLayer(transaction, request, sourceLayer, hiddenLayerIds.length),
    );
    hiddenLayerIds.push(layerId);
    return createLayerLoader(context, { layerId, sourceLayer, crsCode }, choices, warnings);
  }

  try {
    const sourceRead = { path, options: choices.readOptions, warnings, createConsumer };
    const { consumers: loaders, questions } = await readSourceFile(context, sourceRead, control);
    for (const loader of loaders) await loader.commitRows();
    throwIfCancelled(control);

    const layers = loaders
      .map((loader) => loader.describeLayer())
      .filter((layer) => layer.featureCount > 0);
    await context.database.write(async (transaction) => {
      for (const { id, columns, geometryType } of layers) {
        await updateLayer(transaction, id, { columns, geometryType });
        await publishLayer(transaction, id);
      }
    });
    const layerIds = layers.map((layer) => layer.id);
    pullAll(hiddenLayerIds, layerIds);
    const featureCount = sumBy(layers, (layer) => layer.featureCount);
    return { layerIds, featureCount, warnings: warnings.listNotices(), questions };
  } finally {
    for (const layerId of hiddenLayerIds) {
      // If this fails too, as on a full disk, the layer stays hidden and start-up deletes it.
      await deleteLayer(context, layerId).catch(noop);
    }
  }
}
