import once from 'lodash/once';

import { AppError } from '@/domain/errors/AppError';
import { assertFeatureLimit } from '@/formats/errors';
import { MAX_LAYER_FEATURE_COUNT } from '@/formats/limits';
import type { NoticeLog } from '@/formats/notices';
import { getReader } from '@/formats/registry';
import { splitByVertexCount } from '@/formats/shared/batches';
import { getFileName } from '@/formats/shared/fileNames';
import type { FileFeature, ReadOptions, ReadQuestions, SourceLayer } from '@/formats/types';
import type { ServiceContext } from '@/services/ServiceContext';
import { reportProgress, type TaskControl } from '@/services/tasks/taskControl';

import { countFeatures } from './countFeatures';

/** A layer that seems to have this many features is counted first, to be refused without delay. */
const COUNTING_THRESHOLD = 0.9 * MAX_LAYER_FEATURE_COUNT;

interface LayerConsumer {
  addFeatures(features: FileFeature[]): Promise<void> | void;
}

interface SourceRead<Consumer> {
  path: string;
  options: ReadOptions;
  warnings: NoticeLog;
  /** Called once for each layer, before its first feature. */
  createConsumer: (layer: SourceLayer) => Consumer | Promise<Consumer>;
}

/** Streams each layer of a file to its own consumer, with progress and the feature limit. */
export async function readSourceFile<Consumer extends LayerConsumer>(
  { platform }: ServiceContext,
  { path, options, warnings, createConsumer }: SourceRead<Consumer>,
  control: TaskControl,
): Promise<{ consumers: Consumer[]; questions: ReadQuestions }> {
  if ((await platform.files.getEntry(path))?.sizeBytes === 0) {
    throw new AppError('import.errors.emptyFile', `path=${path} has sizeBytes=0`, {
      fileName: getFileName(path),
    });
  }
  const reader = getReader(path);
  const assertCountedFeatures = once(async (fraction: number) => {
    const { featurePattern } = reader;
    if (!featurePattern) return;
    const featureCount = await platform.files.readFile(path, (source) =>
      countFeatures(source, featurePattern, () => reportProgress(control, fraction)),
    );
    assertFeatureLimit(path, featureCount);
  });
  const stateByLayer = new Map<SourceLayer, { consumer: Consumer; featureCount: number }>();
  const questions = await reader.read({
    files: platform.files,
    sql: platform.sql,
    path,
    options,
    warnings,
    async onBatch(layer, features, fraction) {
      await reportProgress(control, fraction);
      if (features.length === 0) return;
      const state = stateByLayer.get(layer) ?? {
        consumer: await createConsumer(layer),
        featureCount: 0,
      };
      stateByLayer.set(layer, state);
      state.featureCount += features.length;
      assertFeatureLimit(path, state.featureCount);
      if (state.featureCount / fraction > COUNTING_THRESHOLD) await assertCountedFeatures(fraction);
      for (const batch of splitByVertexCount(features)) {
        await state.consumer.addFeatures(batch);
        await reportProgress(control, fraction);
      }
    },
  });
  return { consumers: [...stateByLayer.values()].map((state) => state.consumer), questions };
}
