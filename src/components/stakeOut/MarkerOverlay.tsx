import { type ReactElement, useMemo } from 'react';

import { MapOverlay } from '@/components/map/MapOverlay';
import type { MapPartProps } from '@/components/map/types';
import type { OverlayFeature } from '@/domain/map/types';
import { useAreGlyphsInstalled } from '@/hooks/map/useMapQueries';
import { useStakeMarkers } from '@/hooks/stakeOut/useStakeMarkers';

import { MARKER_LABEL_LAYERS, MARKER_LAYERS } from './stakeOutStyles';

export function MarkerOverlay({ project }: Pick<MapPartProps, 'project'>): ReactElement {
  const markers = useStakeMarkers(project);
  const areGlyphsInstalled = useAreGlyphsInstalled();
  const features = useMemo<OverlayFeature[]>(
    () =>
      markers.map(({ coordinate, label, isStaked, selection }) => ({
        geometry: { type: 'Point', coordinates: coordinate },
        properties: { label, isStaked, type: selection.type },
      })),
    [markers],
  );

  return (
    <>
      <MapOverlay id="stake-markers" slot="tool" features={features} layers={MARKER_LAYERS} />
      {areGlyphsInstalled && (
        <MapOverlay
          id="stake-labels"
          slot="tool"
          features={features}
          layers={MARKER_LABEL_LAYERS}
        />
      )}
    </>
  );
}
