import type { AttributeColumn, Attributes } from '@/domain/features/types';
import type { Bounds } from '@/domain/geometry/types';
import type { Notice } from '@/formats/notices';
import type { FileFeature, ReadOptions, ReadQuestions } from '@/formats/types';

/** What the user decides in the preview. */
export interface ImportChoices {
  readOptions: ReadOptions;
  /** Applies to the layers that declare no usable CRS, or to all with `overridesDeclaredCrs`. */
  crsCode: string | null;
  overridesDeclaredCrs: boolean;
  swapsAxes: boolean;
  /** Multiplies X, Y and Z. It differs from 1 only when the user confirms a declared unit. */
  metresPerUnit: number;
}

export const DEFAULT_IMPORT_CHOICES: ImportChoices = {
  readOptions: {},
  crsCode: null,
  overridesDeclaredCrs: false,
  swapsAxes: false,
  metresPerUnit: 1,
};

export interface LayerPreview {
  name: string;
  featureCount: number;
  columns: AttributeColumn[];
  firstRows: Attributes[];
  /** In the coordinates of the file, like `sampleFeatures`. */
  bounds: Bounds;
  /** Spread evenly over the layer. */
  sampleFeatures: FileFeature[];
  declaredCrsCode: string | null;
  /** Why the CRS that the file declares cannot be used. */
  declaredCrsError: unknown;
}

export interface ImportPreview extends ReadQuestions {
  /** Only the layers that have features. */
  layers: LayerPreview[];
  warnings: Notice[];
}

export interface ImportResult {
  layerIds: string[];
  featureCount: number;
  warnings: Notice[];
  questions: ReadQuestions;
}
