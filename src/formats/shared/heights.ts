import { listPaths } from '@/domain/geometry/coordinates';
import type { Geometry } from '@/domain/geometry/types';

/** Tells how many of the vertices have a Z. */
export function getZCoverage(geometry: Geometry): 'none' | 'partial' | 'complete' {
  let hasZ = false;
  let lacksZ = false;
  for (const path of listPaths(geometry)) {
    for (const coordinate of path) {
      if (coordinate.length === 3) hasZ = true;
      else lacksZ = true;
    }
  }
  if (!hasZ) return 'none';
  return lacksZ ? 'partial' : 'complete';
}
