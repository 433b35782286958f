import type { ReactElement } from 'react';

import { MapOverlay } from '@/components/map/MapOverlay';
import type { MapPartProps } from '@/components/map/types';
import { createMarker, createMarkerLayer } from '@/components/recording/draftStyles';
import { useStakeOutState } from '@/hooks/stakeOut/useStakeGoal';

import { MarkerOverlay } from './MarkerOverlay';

const PICKED_POINT_LAYERS = [createMarkerLayer('snap'), createMarkerLayer('vertex')];

export function PickTargetOverlay({ project }: MapPartProps): ReactElement {
  const pickedPoint = useStakeOutState((state) => state.pickedPoint);
  const coordinates = pickedPoint ? [pickedPoint.coordinate] : [];
  const features = [...createMarker('snap', coordinates), ...createMarker('vertex', coordinates)];

  return (
    <>
      <MarkerOverlay project={project} />
      <MapOverlay id="picked-target" slot="tool" features={features} layers={PICKED_POINT_LAYERS} />
    </>
  );
}
