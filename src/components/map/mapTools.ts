import { EditingCrosshair } from '@/components/editing/EditingCrosshair';
import { EditingOverlay } from '@/components/editing/EditingOverlay';
import { EditingPanel } from '@/components/editing/EditingPanel';
import { MeasureOverlay } from '@/components/measure/MeasureOverlay';
import { MeasurePanel } from '@/components/measure/MeasurePanel';
import { RecordingCrosshair } from '@/components/recording/RecordingCrosshair';
import { RecordingOverlay } from '@/components/recording/RecordingOverlay';
import { RecordingPanel } from '@/components/recording/RecordingPanel';
import { FeatureChooser } from '@/components/features/FeatureChooser';
import { FeatureSheet } from '@/components/features/FeatureSheet';
import { PickTargetOverlay } from '@/components/stakeOut/PickTargetOverlay';
import { PickTargetPanel } from '@/components/stakeOut/PickTargetPanel';
import { StakeOutOverlay } from '@/components/stakeOut/StakeOutOverlay';
import { StakeOutPanel } from '@/components/stakeOut/StakeOutPanel';
import type { MapToolId } from '@/domain/map/types';
import { useMapState } from '@/hooks/map/useMap';

import { MapCrosshair } from './MapCrosshair';
import type { MapTool } from './types';

const MAP_TOOLS: Record<MapToolId, MapTool> = {
  recording: { Panel: RecordingPanel, Overlay: RecordingOverlay, Foreground: RecordingCrosshair },
  editing: { Panel: EditingPanel, Overlay: EditingOverlay, Foreground: EditingCrosshair },
  measure: { Panel: MeasurePanel, Overlay: MeasureOverlay, Foreground: MapCrosshair },
  stakeOut: { Panel: StakeOutPanel, Overlay: StakeOutOverlay },
  pickTarget: { Panel: PickTargetPanel, Overlay: PickTargetOverlay },
  feature: { Panel: FeatureSheet, isInspector: true },
  featureChooser: { Panel: FeatureChooser, isInspector: true },
};

export function useActiveTool(): MapTool | undefined {
  return useMapState(({ activeToolId }) => (activeToolId ? MAP_TOOLS[activeToolId] : undefined));
}
