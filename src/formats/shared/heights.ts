import { listPaths } from '@/domain/geometry/coordinates';
import type { Geometry } from '@/domain/geometry/types';
import type { NoticeLog } from '@/formats/notices';
import type { OutputLayer } from '@/formats/types';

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

/** For a format in which all vertices of a geometry have a Z or none has. Reports a missing Z. */
export function resolveHasZ(geometry: Geometry, layer: OutputLayer, losses: NoticeLog): boolean {
  const zCoverage = getZCoverage(geometry);
  if (zCoverage === 'partial') losses.addNotice('missingZ', { text: layer.name });
  return zCoverage !== 'none';
}
