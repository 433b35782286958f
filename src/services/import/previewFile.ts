import { computeBounds, mergeBounds } from '@/domain/geometry/coordinates';
import type { Bounds } from '@/domain/geometry/types';
import { createNoticeLog } from '@/formats/notices';
import type { FileFeature, ReadOptions, SourceLayer } from '@/formats/types';
import type { ServiceContext } from '@/services/ServiceContext';
import type { TaskControl } from '@/services/tasks/taskControl';

import { createColumnCollector } from './columnCollector';
import { identifyDeclaredCrs } from './layerCrs';
import { readSourceFile } from './readSourceFile';
import type { ImportPreview, LayerPreview } from './types';

const FIRST_ROW_COUNT = 5;
const MAX_SAMPLE_COUNT = 600;

interface LayerSampler {
  addFeatures(features: FileFeature[]): void;
  getPreview(): LayerPreview;
}

function createLayerSampler(layer: SourceLayer): LayerSampler {
  const columnCollector = createColumnCollector(layer);
  const firstRows: LayerPreview['firstRows'] = [];
  let bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  let featureCount = 0;
  let sampleFeatures: FileFeature[] = [];
  let sampleStride = 1;

  return {
    addFeatures(features) {
      columnCollector.addFeatures(features);
      for (const feature of features) {
        bounds = mergeBounds(bounds, computeBounds(feature.geometry));
        if (featureCount < FIRST_ROW_COUNT) firstRows.push(feature.attributes);
        if (featureCount % sampleStride === 0) sampleFeatures.push(feature);
        if (sampleFeatures.length > MAX_SAMPLE_COUNT) {
          sampleFeatures = sampleFeatures.filter((_, index) => index % 2 === 0);
          sampleStride *= 2;
        }
        featureCount += 1;
      }
    },
    getPreview: () => ({
      name: layer.name,
      featureCount,
      columns: columnCollector.listColumns(),
      firstRows,
      bounds,
      sampleFeatures,
      ...identifyDeclaredCrs(layer),
    }),
  };
}

/** Reads a whole staged file and writes nothing. */
export async function previewFile(
  context: ServiceContext,
  { path, options }: { path: string; options: ReadOptions },
  control: TaskControl = {},
): Promise<ImportPreview> {
  const warnings = createNoticeLog();
  const { consumers, questions } = await readSourceFile(
    context,
    { path, options, warnings, createConsumer: createLayerSampler },
    control,
  );
  const layers = consumers.map((sampler) => sampler.getPreview());
  return { ...questions, layers, warnings: warnings.listNotices() };
}
