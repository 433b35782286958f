import type { ReactElement } from 'react';

import { MapOverlay } from '@/components/map/MapOverlay';
import { createMarker } from '@/components/recording/draftStyles';
import type { OverlayFeature } from '@/domain/map/types';
import { useGuidance } from '@/hooks/stakeOut/useGuidance';

import { GUIDE_LAYERS } from './stakeOutStyles';
import type { GoalProps } from './types';

/** Rings the destination, and joins it to the position. */
export function GuideOverlay({ project, goal }: GoalProps): ReactElement {
  const guidance = useGuidance(goal.design, project);
  const { geometry } = goal.design;
  const features: OverlayFeature[] = guidance
    ? [
        {
          geometry: {
            type: 'LineString',
            coordinates: [guidance.destination, guidance.position.coordinate],
          },
        },
        ...createMarker('snap', [guidance.destination]),
      ]
    : createMarker('snap', geometry.type === 'Point' ? [geometry.coordinates] : []);

  return <MapOverlay id="stake-guide" slot="highlight" features={features} layers={GUIDE_LAYERS} />;
}
