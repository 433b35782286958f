import { FeatureChooser } from '@/components/feature/FeatureChooser';
import { FeatureSheet } from '@/components/feature/FeatureSheet';
import type { MapToolId } from '@/domain/map/types';
import { useMapState } from '@/hooks/map/useMap';

import type { MapTool } from './types';

const MAP_TOOLS: Partial<Record<MapToolId, MapTool>> = {
  feature: { Panel: FeatureSheet, isInspector: true },
  featureChooser: { Panel: FeatureChooser, isInspector: true },
};

export function useActiveTool(): MapTool | undefined {
  return useMapState(({ activeToolId }) => (activeToolId ? MAP_TOOLS[activeToolId] : undefined));
}
