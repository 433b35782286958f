import minBy from 'lodash/minBy';

import type { Feature, Vertex } from '@/domain/features/types';
import { createSnappedVertex, createUnmeasuredVertex } from '@/domain/features/vertices';
import { listVertexCoordinates } from '@/domain/geometry/coordinates';
import {
  computeSearchBounds,
  createSearchArea,
  findNearestCoordinate,
} from '@/domain/geometry/searchArea';
import type { Coordinate } from '@/domain/geometry/types';
import type { MapPress } from '@/domain/map/types';
import type { ServiceContext } from '@/services/ServiceContext';
import type { Services } from '@/services/Services';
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

const SNAP_RADIUS_PT = 16;
/** Bounds the search on a map that is zoomed far out. */
const MAX_SNAP_RADIUS_M = 50;

/** Returns the vertex that the user aims at: a snapped one if snapping finds one, or a digitized one. */
export async function resolveAimedVertex(
  services: Services,
  projectId: string,
  { coordinate, metresPerPoint }: MapPress,
): Promise<Vertex> {
  const digitizedVertex = createUnmeasuredVertex([coordinate[0], coordinate[1]], 'digitized');
  if (!services.recording.optionStore.getState().snapsToVertices) {
    return digitizedVertex;
  }
  const editedFeatureId = services.editing.store.getState().session?.sourceFeatureId;
  const snappedVertex = await findSnapVertex(services, {
    projectId,
    center: coordinate,
    radiusM: Math.min(SNAP_RADIUS_PT * metresPerPoint, MAX_SNAP_RADIUS_M),
    isCandidate: (feature) => feature.id !== editedFeatureId,
  });
  return snappedVertex ?? digitizedVertex;
}
