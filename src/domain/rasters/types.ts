import type { Bounds } from '@/domain/geometry/types';

export interface RasterSummary {
  bounds: Bounds;
  sizeBytes: number;
}
