import type { ReactElement } from 'react';

import { Figure } from '@/components/shared/Figure';
import type { Vertex } from '@/domain/features/types';
import { computeGridVector } from '@/domain/geometry/measures';
import type { Coordinate } from '@/domain/geometry/types';
import { useFormatters } from '@/hooks/useFormatters';

interface DistanceFigureProps {
  label: string;
  vertex: Vertex | null;
  liveEnd: Coordinate | null;
  crsCode: string;
}

export function DistanceFigure({
  label,
  vertex,
  liveEnd,
  crsCode,
}: DistanceFigureProps): ReactElement {
  const { describeLength } = useFormatters();
  const vector = vertex && liveEnd && computeGridVector(vertex.coordinate, liveEnd, crsCode);
  return <Figure label={label} {...describeLength(vector?.distanceM ?? null)} />;
}
