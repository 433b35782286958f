import { type ReactElement, useMemo } from 'react';

import { formatOverlayFeatures } from '@/domain/map/geojsonText';
import type { OverlayFeature, SourceData, SourceDescription } from '@/domain/map/types';

import { MapSource } from './MapSource';

interface MapOverlayProps extends Omit<SourceDescription, 'data'> {
  features: OverlayFeature[];
}

/** Draws a few features as a source of their own, so that a change redraws nothing else. */
export function MapOverlay({ features, ...description }: MapOverlayProps): ReactElement {
  const data = useMemo<SourceData>(
    () => ({ type: 'geojson', text: formatOverlayFeatures(features) }),
    [features],
  );
  return <MapSource {...description} data={data} />;
}
