import chunk from 'lodash/chunk';

import type { Feature, FeatureWithVertices } from '@/domain/features/types';
import type { ServiceContext } from '@/services/ServiceContext';
import { listFeaturePage } from '@/storage/features/featurePages';
import { listFeaturesById } from '@/storage/features/featureQueries';
import type { FeatureScope } from '@/storage/features/featureStatistics';
import { attachVertices } from '@/storage/features/vertexRepository';

/** With more, the vertices of a page outlive the young generation of the garbage collector. */
const PAGE_SIZE = 200;

async function visitLayerPages(
  { database }: ServiceContext,
  layerId: string,
  visitPage: (features: Feature[]) => Promise<void>,
): Promise<void> {
  let afterId = 0;
  while (true) {
    const page = await database.read((session) =>
      listFeaturePage(session, layerId, { afterId, pageSize: PAGE_SIZE }),
    );
    const lastFeature = page.at(-1);
    if (!lastFeature) {
      return;
    }
    await visitPage(page);
    afterId = lastFeature.id;
  }
}

/** Reads saved features page by page. Other database work runs between the pages. */
export async function visitFeaturePages(
  context: ServiceContext,
  { layerId, featureIds }: FeatureScope,
  visitPage: (features: Feature[]) => Promise<void>,
): Promise<void> {
  if (!featureIds) {
    return visitLayerPages(context, layerId, visitPage);
  }
  for (const pageIds of chunk(featureIds, PAGE_SIZE)) {
    const page = await context.database.read((session) => listFeaturesById(session, pageIds));
    await visitPage(
      page.filter((feature) => feature.layerId === layerId && feature.status === 'saved'),
    );
  }
}

export function visitFeaturePagesWithVertices(
  context: ServiceContext,
  scope: FeatureScope,
  visitPage: (features: FeatureWithVertices[]) => Promise<void>,
): Promise<void> {
  return visitFeaturePages(context, scope, async (page) =>
    visitPage(await context.database.read((session) => attachVertices(session, page))),
  );
}
