import { type ReactElement, useMemo } from 'react';

import { MapOverlay } from '@/components/map/MapOverlay';
import {
  convertToGeometry,
  listPathCoordinates,
  MIN_VERTEX_COUNTS,
  type Shape,
} from '@/domain/features/shape';
import { listPaths } from '@/domain/geometry/coordinates';
import { findSelfIntersection } from '@/domain/geometry/selfIntersection';
import type { OverlayFeature } from '@/domain/map/types';

import { createMarker, SHAPE_LAYERS } from './draftStyles';

interface ShapeOverlayProps {
  shape: Shape;
}

/** MapLibre Native rejects a whole source for one line or ring that has too few coordinates. */
function listShapeFeatures(shape: Shape): OverlayFeature[] {
  const geometry = convertToGeometry(shape);
  const coordinates = shape.paths.flatMap(listPathCoordinates);
  const hasFill =
    shape.geometryType === 'polygon' && coordinates.length >= MIN_VERTEX_COUNTS.polygon;
  const hasLines = shape.geometryType !== 'point' && coordinates.length >= MIN_VERTEX_COUNTS.line;
  const lines = listPaths(geometry).map((path, pathIndex): OverlayFeature => ({
    geometry: { type: 'LineString', coordinates: path },
    properties: { role: shape.paths[pathIndex]?.role ?? 'part' },
  }));
  const crossing = findSelfIntersection(geometry);
  return [
    ...(hasFill ? [{ geometry }] : []),
    ...(hasLines ? lines : []),
    ...createMarker('vertex', coordinates),
    ...createMarker('crossing', crossing ? [crossing] : []),
  ];
}

export function ShapeOverlay({ shape }: ShapeOverlayProps): ReactElement {
  const features = useMemo(() => listShapeFeatures(shape), [shape]);
  return <MapOverlay id="draft" slot="tool" layers={SHAPE_LAYERS} features={features} />;
}
