import type { ReactNode } from 'react';

import { MapOverlay } from '@/components/map/MapOverlay';
import { MIN_VERTEX_COUNTS } from '@/domain/features/shape';
import { listPaths, listVertexCoordinates } from '@/domain/geometry/coordinates';
import type { OverlayFeature } from '@/domain/map/types';
import type { UnfinishedWork } from '@/domain/recording/types';
import { useUnfinishedWork } from '@/hooks/recording/useUnfinishedWork';

import { createMarker, UNFINISHED_LAYERS } from './draftStyles';

interface UnfinishedWorkOverlayProps {
  projectId: string;
}

function listOutlineFeatures(work: UnfinishedWork): OverlayFeature[] {
  const hasLines = work.geometryType !== 'point' && work.vertexCount >= MIN_VERTEX_COUNTS.line;
  const lines = listPaths(work.geometry).map((coordinates): OverlayFeature => ({
    geometry: { type: 'LineString', coordinates },
  }));
  return [
    ...(hasLines ? lines : []),
    ...createMarker('unfinished', listVertexCoordinates(work.geometry)),
  ];
}

/** Draws the paused and interrupted drafts, which belong to no layer's source until they are saved. */
export function UnfinishedWorkOverlay({ projectId }: UnfinishedWorkOverlayProps): ReactNode {
  const features = useUnfinishedWork(projectId)
    .filter((work) => work.stage !== 'attributes' && work.vertexCount > 0)
    .flatMap(listOutlineFeatures);
  if (features.length === 0) {
    return null;
  }
  return (
    <MapOverlay id="unfinished" slot="highlight" layers={UNFINISHED_LAYERS} features={features} />
  );
}
