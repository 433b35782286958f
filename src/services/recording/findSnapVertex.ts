import minBy from 'lodash/minBy';

import type { Feature, Vertex } from '@/domain/features/types';
import { listVertexCoordinates } from '@/domain/geometry/coordinates';
import type { Coordinate } from '@/domain/geometry/types';
import {
  computeSearchBounds,
  createSearchArea,
  createSnappedVertex,
  findNearestCoordinate,
} from '@/domain/recording/snap';
import type { ServiceContext } from '@/services/ServiceContext';
import { listFeaturesInBounds } from '@/storage/features/featureQueries';
import { attachVertices } from '@/storage/features/vertexRepository';
import { listLayers } from '@/storage/layers/layerRepository';

export interface SnapSearch {
  projectId: string;
  center: Coordinate;
  radiusM: number;
  isCandidate: (feature: Feature) => boolean;
}

/** Returns a copy of the nearest vertex among the saved features of the visible layers. */
export function findSnapVertex(
  { database }: ServiceContext,
  { projectId, center, radiusM, isCandidate }: SnapSearch,
): Promise<Vertex | null> {
  const area = createSearchArea(center, radiusM);
  return database.read(async (session) => {
    const layers = await listLayers(session, projectId);
    const layerIds = layers.filter((layer) => layer.visible).map((layer) => layer.id);
    const features = await listFeaturesInBounds(session, layerIds, computeSearchBounds(area));
    const matches = features.filter(isCandidate).flatMap((feature) => {
      const nearest = findNearestCoordinate(listVertexCoordinates(feature.geometry), area);
      return nearest ? { ...nearest, feature } : [];
    });
    const match = minBy(matches, ({ distanceM }) => distanceM);
    if (!match) {
      return null;
    }
    const [feature] = await attachVertices(session, [match.feature]);
    const target = feature?.vertices[match.index];
    return target ? createSnappedVertex(target) : null;
  });
}
