import type { ReactElement } from 'react';

import { PositionOverlay } from '@/components/position/PositionOverlay';
import { UnfinishedWorkOverlay } from '@/components/recording/UnfinishedWorkOverlay';
import { TrackOverlays } from '@/components/tracks/TrackOverlays';
import { useFollowPosition } from '@/hooks/map/useFollowPosition';
import { useMap, useMapState, useMapViews } from '@/hooks/map/useMap';
import { useMapPressHandler } from '@/hooks/map/useMapPressHandler';
import { mapColors } from '@/theme/mapColors';

import { BlankGrid } from './BlankGrid';
import { LocationMarker } from './LocationMarker';
import { useActiveTool } from './mapTools';
import { ProjectLayers } from './ProjectLayers';
import { SelectionHalo } from './SelectionHalo';
import type { MapPartProps } from './types';

export function MapCanvas({ project, layers }: MapPartProps): ReactElement {
  const { MapView } = useMapViews();
  const map = useMap();
  const tool = useActiveTool();
  const selectedFeatureId = useMapState((state) => state.selectedFeatureId);
  const canSelect = !tool || tool.isInspector === true;
  const handlePress = useMapPressHandler(layers, canSelect);
  useFollowPosition();

  return (
    <MapView
      cameraRef={map.setCameraHandle}
      initialCamera={map.store.getInitialState().camera}
      backgroundColor={mapColors.background}
      onPress={handlePress}
      onGesture={map.handleGesture}
      onViewportChange={map.handleViewportChange}
    >
      <BlankGrid />
      <ProjectLayers layers={layers} />
      <TrackOverlays projectId={project.id} />
      {canSelect && <UnfinishedWorkOverlay projectId={project.id} />}
      {canSelect && selectedFeatureId !== null && <SelectionHalo featureId={selectedFeatureId} />}
      {canSelect && selectedFeatureId !== null && <LocationMarker />}
      {tool?.Overlay && <tool.Overlay project={project} layers={layers} />}
      <PositionOverlay />
    </MapView>
  );
}
