import chunk from 'lodash/chunk';

import type { Feature, FeatureWithVertices } from '@/domain/features/types';
import { visitFeaturePages } from '@/services/features/visitFeaturePages';
import type { ServiceContext } from '@/services/ServiceContext';
import { listFeaturesById } from '@/storage/features/featureQueries';
import type { FeatureScope } from '@/storage/features/featureStatistics';
import { attachVertices } from '@/storage/features/vertexRepository';

const PAGE_SIZE = 500;

export async function visitScopePages(
  context: ServiceContext,
  { layerId, featureIds }: FeatureScope,
  visitPage: (features: Feature[]) => Promise<void>,
): Promise<void> {
  if (!featureIds) {
    return visitFeaturePages(context, layerId, visitPage);
  }
  for (const pageIds of chunk(featureIds, PAGE_SIZE)) {
    const page = await context.database.read((session) => listFeaturesById(session, pageIds));
    await visitPage(
      page.filter((feature) => feature.layerId === layerId && feature.status === 'saved'),
    );
  }
}

export function visitScopePagesWithVertices(
  context: ServiceContext,
  scope: FeatureScope,
  visitPage: (features: FeatureWithVertices[]) => Promise<void>,
): Promise<void> {
  return visitScopePages(context, scope, async (page) =>
    visitPage(await context.database.read((session) => attachVertices(session, page))),
  );
}
