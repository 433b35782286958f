import {
  type ColoredGeometry,
  drawThumbnail,
  type ThumbnailShape,
} from '@/domain/geometry/thumbnail';
import type { Layer } from '@/domain/layers/types';
import type { ServiceContext } from '@/services/ServiceContext';
import { listFeaturePage } from '@/storage/features/featurePages';
import { listLayers } from '@/storage/layers/layerRepository';

const MAX_FEATURE_COUNT = 300;

async function sampleGeometries(
  { database }: ServiceContext,
  layers: Layer[],
): Promise<ColoredGeometry[]> {
  const pageSize = Math.ceil(MAX_FEATURE_COUNT / layers.length);
  const samples = await Promise.all(
    layers.map(async ({ id, color }) => {
      const features = await database.read((session) =>
        listFeaturePage(session, id, { afterId: 0, pageSize }),
      );
      return features.map(({ geometry }) => ({ geometry, color }));
    }),
  );
  return samples.flat();
}

/** Draws the first surveyed features, or the imported ones while nothing is surveyed. */
export async function loadProjectThumbnail(
  context: ServiceContext,
  projectId: string,
): Promise<ThumbnailShape[]> {
  const layers = await context.database.read((session) => listLayers(session, projectId));
  const sampleKind = (kind: Layer['kind']): Promise<ColoredGeometry[]> =>
    sampleGeometries(
      context,
      layers.filter((layer) => layer.kind === kind),
    );
  const surveyedGeometries = await sampleKind('capture');
  return drawThumbnail(
    surveyedGeometries.length > 0 ? surveyedGeometries : await sampleKind('imported'),
  );
}
