import type { FeatureId } from '@/domain/features/types';
import type { Geometry, GeometryType } from '@/domain/geometry/types';

import type { LineEnd } from './draft';

/** Where the live end of a draft is: at the GNSS position, under the crosshair, or at an offset. */
export type InputMode = 'gnss' | 'digitize' | 'offset';

/** What reopens the tool of a draft. A draft without it only waits for its form. */
export type DraftToolState =
  | {
      tool: 'record';
      inputMode: InputMode;
      openEnd: LineEnd;
      initialVertexCount: number;
      /** The only stored vertex was undone. Its row remains for the values of its form. */
      isEmpty?: true;
    }
  | { tool: 'edit' };

/** A draft or an unsaved attribute edit, which the map offers to resume or discard. */
export interface UnfinishedWork {
  featureId: FeatureId;
  layerName: string;
  geometry: Geometry;
  geometryType: GeometryType;
  vertexCount: number;
  stage: 'record' | 'continue' | 'edit' | 'form' | 'attributes';
}
