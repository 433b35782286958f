import { useMemo } from 'react';

import { convertToGeometry, type Shape } from '@/domain/features/shape';
import { findSelfIntersection } from '@/domain/geometry/selfIntersection';
import type { Coordinate } from '@/domain/geometry/types';

export function useSelfIntersection(shape: Shape): Coordinate | null {
  return useMemo(() => findSelfIntersection(convertToGeometry(shape)), [shape]);
}
