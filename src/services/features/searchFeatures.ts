import sortBy from 'lodash/sortBy';

import type { FeatureId } from '@/domain/features/types';
import { estimateDistanceToGeometryM } from '@/domain/geometry/groundDistance';
import type { ServiceContext } from '@/services/ServiceContext';
import { listFeaturesById } from '@/storage/features/featureQueries';
import { type FeatureSearch, findSearchMatches } from '@/storage/query/featureMatches';

/** How many of the nearest bounding boxes are ordered again by their real geometry. */
const REFINED_FEATURE_COUNT = 200;

export function searchFeatures(
  { database }: ServiceContext,
  search: FeatureSearch,
): Promise<FeatureId[]> {
  const { order } = search;
  return database.read(async (session) => {
    const featureIds = await findSearchMatches(session, search);
    if (typeof order === 'string') {
      return featureIds;
    }
    const nearFeatures = await listFeaturesById(
      session,
      featureIds.slice(0, REFINED_FEATURE_COUNT),
    );
    return sortBy(nearFeatures, ({ geometry }) => estimateDistanceToGeometryM(order, geometry))
      .map((feature) => feature.id)
      .concat(featureIds.slice(REFINED_FEATURE_COUNT));
  });
}
