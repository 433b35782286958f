import { useMemo } from 'react';

import type { Coordinate } from '@/domain/geometry/types';
import { findSelfIntersection } from '@/domain/recording/selfIntersection';
import { convertToGeometry, type Shape } from '@/domain/recording/shape';

export function useSelfIntersection(shape: Shape): Coordinate | null {
  return useMemo(() => findSelfIntersection(convertToGeometry(shape)), [shape]);
}
