import type { FeatureId } from '@/domain/features/types';
import { mergeBounds } from '@/domain/geometry/coordinates';
import { computeSearchBounds, createSearchArea } from '@/domain/geometry/searchArea';
import type { Bounds, Geometry } from '@/domain/geometry/types';
import { listVisibleFeatureLayers } from '@/domain/layers/drawOrder';
import type { Layer } from '@/domain/layers/types';
import { HIT_RADIUS_PT, pickHitFeatureIds } from '@/domain/map/hitTest';
import type { MapPress } from '@/domain/map/types';
import type { ServiceContext } from '@/services/ServiceContext';
import type { SqlSession } from '@/storage/Database';
import { listFeaturesById } from '@/storage/features/featureQueries';
import { listLayers } from '@/storage/layers/layerRepository';
import { listHitCandidates } from '@/storage/map/hitCandidateRepository';
import { readRecentBounds } from '@/storage/map/layerSourceRepository';

const RECENT_FEATURE_COUNT = 1000;

export async function findFeatureIdsAt(
  { database }: ServiceContext,
  layers: Layer[],
  { coordinate, metresPerPoint }: MapPress,
): Promise<FeatureId[]> {
  const bounds = computeSearchBounds(createSearchArea(coordinate, HIT_RADIUS_PT * metresPerPoint));
  const layerIds = listVisibleFeatureLayers(layers).map((layer) => layer.id);
  const candidates = await database.read((session) => listHitCandidates(session, layerIds, bounds));
  return pickHitFeatureIds(candidates, bounds);
}

async function readMergedBounds(session: SqlSession, layers: Layer[]): Promise<Bounds | null> {
  const layerBounds: Bounds[] = [];
  for (const layer of layers) {
    const bounds =
      layer.rasterSummary?.bounds ??
      (await readRecentBounds(session, layer.id, RECENT_FEATURE_COUNT));
    if (bounds) {
      layerBounds.push(bounds);
    }
  }
  return layerBounds.length > 0 ? layerBounds.reduce(mergeBounds) : null;
}

/** Returns the area of the latest field work, or else of the other visible layers. */
export function loadInitialBounds(
  { database }: ServiceContext,
  projectId: string,
): Promise<Bounds | null> {
  return database.read(async (session) => {
    const layers = (await listLayers(session, projectId)).filter((layer) => layer.visible);
    const captureLayers = layers.filter((layer) => layer.kind === 'capture');
    return (await readMergedBounds(session, captureLayers)) ?? readMergedBounds(session, layers);
  });
}

export async function findFeatureGeometry(
  { database }: ServiceContext,
  featureId: FeatureId,
): Promise<Geometry | null> {
  const [feature] = await database.read((session) => listFeaturesById(session, [featureId]));
  return feature?.geometry ?? null;
}
