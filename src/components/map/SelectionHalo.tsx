import type { ReactElement } from 'react';

import type { FeatureId } from '@/domain/features/types';
import { createHaloLayers } from '@/domain/symbology/styleLayers';
import { useFeatureGeometryQuery } from '@/hooks/map/useMapQueries';

import { MapOverlay } from './MapOverlay';

const HALO_LAYERS = createHaloLayers(['has', 'id']);

interface SelectionHaloProps {
  featureId: FeatureId;
}

export function SelectionHalo({ featureId }: SelectionHaloProps): ReactElement {
  const geometry = useFeatureGeometryQuery(featureId).data;
  const features = geometry ? [{ geometry, properties: { id: String(featureId) } }] : [];
  return <MapOverlay id="selection" slot="highlight" features={features} layers={HALO_LAYERS} />;
}
