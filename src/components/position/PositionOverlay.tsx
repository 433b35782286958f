import { type ReactElement, useMemo } from 'react';

import { MapOverlay } from '@/components/map/MapOverlay';
import { traceGeodesicCircle } from '@/domain/geodesy/geodesic';
import type { Coordinate, Geometry } from '@/domain/geometry/types';
import { IS_POINT, IS_POLYGON } from '@/domain/map/styleFilters';
import type { OverlayFeature, StyleLayer } from '@/domain/map/types';
import type { PositionSample } from '@/domain/position/types';
import { usePositionState } from '@/hooks/position/usePosition';
import type { PositionState } from '@/services/positioning/positioningService';
import { colors } from '@/theme/colors';

const POSITION_LAYERS: StyleLayer[] = [
  {
    id: 'accuracy-fill',
    type: 'fill',
    filter: IS_POLYGON,
    paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.14 },
  },
  {
    id: 'accuracy-outline',
    type: 'line',
    filter: IS_POLYGON,
    paint: { 'line-color': ['get', 'color'], 'line-width': 1 },
  },
  {
    id: 'halo',
    type: 'circle',
    filter: IS_POINT,
    paint: { 'circle-color': colors.surfaceRaised, 'circle-radius': 13 },
  },
  {
    id: 'ring',
    type: 'circle',
    filter: IS_POINT,
    paint: {
      'circle-color': colors.surfaceRaised,
      'circle-radius': 7.5,
      'circle-stroke-color': ['get', 'color'],
      'circle-stroke-width': 3.5,
    },
  },
  {
    id: 'centre',
    type: 'circle',
    filter: IS_POINT,
    paint: { 'circle-color': ['get', 'color'], 'circle-radius': 4 },
  },
];

function buildFeatures(sample: PositionSample, color: string): OverlayFeature[] {
  const center: Coordinate = [sample.longitudeDeg, sample.latitudeDeg];
  const geometries: Geometry[] = [{ type: 'Point', coordinates: center }];
  if (sample.horizontalAccuracyM !== null) {
    const ring = traceGeodesicCircle(center, sample.horizontalAccuracyM);
    geometries.push({ type: 'Polygon', coordinates: [ring] });
  }
  return geometries.map((geometry) => ({ geometry, properties: { color } }));
}

function selectMarkerColor({ position, problem }: PositionState): string {
  if (problem !== null) {
    return colors.textMuted;
  }
  return position?.validation.isAccepted === false ? colors.danger : colors.action;
}

/** The bullseye and its accuracy circle: grey when out of date, red when the filter rejects it. */
export function PositionOverlay(): ReactElement {
  const sample = usePositionState((state) => state.sample);
  const color = usePositionState(selectMarkerColor);
  const features = useMemo(() => (sample ? buildFeatures(sample, color) : []), [sample, color]);
  return <MapOverlay id="position" slot="position" features={features} layers={POSITION_LAYERS} />;
}
