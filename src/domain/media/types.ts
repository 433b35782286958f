import type { FeatureId } from '@/domain/features/types';

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface SketchStroke {
  color: string;
  widthPx: number;
  /** `[x, y]` from the top left corner of a page whose size `getSketchPageSize` gives. */
  points: [number, number][];
}

/** A photo (JPEG) or a sketch (PNG). Paths are relative to the directory of the feature's layer. */
export interface Media extends ImageSize {
  id: string;
  featureId: FeatureId;
  fieldKey: string;
  kind: 'photo' | 'sketch';
  filePath: string;
  /** A small JPEG, for lists and reports. */
  thumbnailPath: string;
  /** The photo that a sketch is drawn on. */
  backgroundPath: string | null;
  /** Lets a sketch be edited again. `null` for a photo. */
  strokes: SketchStroke[] | null;
  takenAt: string;
}
