import sumBy from 'lodash/sumBy';

import { AppError } from '@/domain/errors/AppError';
import { getFeatureTitle } from '@/domain/features/featureTitle';
import { appendMissingFields, listStoredFields } from '@/domain/forms/formFields';
import { visitFeaturePagesWithVertices } from '@/services/features/visitFeaturePages';
import type { ServiceContext } from '@/services/ServiceContext';
import { reportProgress, type TaskControl } from '@/services/tasks/taskControl';
import { getLayer } from '@/storage/layers/layerRepository';
import { readLayerFields } from '@/storage/templates/templateRepository';

import type { ReportFeature, ReportLayer } from './types';

/** A report is built in memory. This many vertices fill about 250 pages. */
const MAX_VERTEX_COUNT = 10_000;

export async function loadReportLayers(
  context: ServiceContext,
  layerIds: string[],
  control: TaskControl,
): Promise<ReportLayer[]> {
  const { database } = context;
  const layers: ReportLayer[] = [];
  let vertexCount = 0;
  for (const layerId of layerIds) {
    const layer = await database.read((session) => getLayer(session, layerId));
    const layerFields = await database.read((session) => readLayerFields(session, layer));
    const features: ReportFeature[] = [];
    let fields = layerFields;
    await visitFeaturePagesWithVertices(context, { layerId }, (page) => {
      vertexCount += sumBy(page, (feature) => feature.vertices.length);
      if (vertexCount > MAX_VERTEX_COUNT) {
        throw new AppError(
          'report.errors.tooManyVertices',
          `vertexCount=${vertexCount} exceeds MAX_VERTEX_COUNT=${MAX_VERTEX_COUNT}`,
          { maxCount: MAX_VERTEX_COUNT },
        );
      }
      // Stored values stay in the report after their field has left the form.
      fields = appendMissingFields(
        fields,
        page.flatMap((feature) => listStoredFields(feature.attributes)),
      );
      features.push(
        ...page.map((feature) => ({ ...feature, title: getFeatureTitle(feature, layerFields) })),
      );
      return reportProgress(control, layers.length / layerIds.length);
    });
    if (features.length > 0) {
      layers.push({ layer, fields, features });
    }
  }
  return layers;
}
