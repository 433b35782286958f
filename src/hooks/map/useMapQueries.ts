import type { UseQueryResult } from '@tanstack/react-query';

import { getLineColoringSettings } from '@/domain/accuracyClass/classSections';
import type { FeatureId } from '@/domain/features/types';
import type { Bounds, Geometry } from '@/domain/geometry/types';
import type { Layer } from '@/domain/layers/types';
import { getSymbology } from '@/domain/symbology/symbology';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { type LayerSources, loadLayerSources, prepareLayerFile } from '@/services/map/layerSources';
import { findFeatureGeometry, loadInitialBounds } from '@/services/map/mapQueries';

export function useInitialBoundsQuery(projectId: string): UseQueryResult<Bounds | null> {
  return useServiceQuery({
    queryKey: ['initialBounds', projectId],
    topics: [],
    loadData: (services) => loadInitialBounds(services, projectId),
  });
}

export function useFeatureGeometryQuery(featureId: FeatureId): UseQueryResult<Geometry | null> {
  return useServiceQuery({
    queryKey: ['featureGeometry', featureId],
    topics: ['features'],
    loadData: (services) => findFeatureGeometry(services, featureId),
  });
}

export function useAreGlyphsInstalled(): boolean {
  return useServiceQuery({
    queryKey: ['glyphs'],
    topics: [],
    loadData: ({ platform }) => platform.mapTiles.installGlyphs().then(() => true),
  }).isSuccess;
}

/** Two queries, so that an edit shows at once, also while a new file is being written. */
export function useLayerSources(layer: Layer): { sources?: LayerSources; error: Error | null } {
  const { labelFieldKey, colorFieldKey } = getSymbology(layer);
  const classSettings = getLineColoringSettings(layer);
  const sourceKey = { layerId: layer.id, labelFieldKey, colorFieldKey, classSettings };
  const fileQuery = useServiceQuery({
    queryKey: ['layerFile', sourceKey],
    topics: ['features'],
    loadData: (services) => prepareLayerFile(services, sourceKey),
  });
  const file = fileQuery.data;
  const sourcesQuery = useServiceQuery({
    queryKey: ['layerSources', sourceKey, file],
    topics: ['features'],
    loadData: (services) => loadLayerSources(services, sourceKey, file ?? null),
    isEnabled: file !== undefined,
    keepsPreviousData: true,
  });
  return { sources: sourcesQuery.data, error: fileQuery.error ?? sourcesQuery.error };
}
