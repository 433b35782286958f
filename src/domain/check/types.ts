import type { FeatureId } from '@/domain/features/types';
import type { Coordinate } from '@/domain/geometry/types';

export const FINDING_KINDS = [
  'draft',
  'emptyRequiredField',
  'selfIntersection',
  'duplicatePoint',
  'repeatedVertex',
  'lineEndGap',
  'missingZ',
  'mixedHeightReference',
  'accuracyOverThreshold',
] as const;

export type FindingKind = (typeof FINDING_KINDS)[number];

/** One kind of fault in one feature. */
export interface Finding {
  kind: FindingKind;
  /** WGS84. The first occurrence in the feature. */
  coordinate: Coordinate;
  /** The affected vertices of a feature that has several. */
  vertices?: { firstIndex: number; count: number };
  fieldLabels?: string[];
  /** The distance to the other feature, or the worst accuracy. */
  lengthM?: number;
  otherFeatureTitle?: string;
}

export interface FeatureReference {
  featureId: FeatureId;
  featureTitle: string;
  layerName: string;
}

export type FeatureFinding = Finding & FeatureReference;

export interface FindingGroup {
  kind: FindingKind;
  totalCount: number;
  /** The first findings. There may be fewer than `totalCount`. */
  findings: FeatureFinding[];
}

export interface CheckResult {
  featureCount: number;
  /** One for each of `FINDING_KINDS`, in that order. */
  groups: FindingGroup[];
}
