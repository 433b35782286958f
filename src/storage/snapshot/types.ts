import type { Feature } from '@/domain/features/types';
import type { FormTemplate } from '@/domain/forms/types';
import type { Layer } from '@/domain/layers/types';
import type { Project } from '@/domain/projects/types';

export type Row = Record<string, unknown>;

export interface SnapshotHeader {
  project: Project;
  layers: Layer[];
  /** The templates that `layers` use. */
  templates: FormTemplate[];
  /** Saved features and drafts. */
  featureCount: number;
}

export interface FeatureRecord extends Omit<Feature, 'layerId'> {
  /** The rows of each of `FEATURE_TABLES` that has any, without their `featureId`. */
  related: Record<string, Row[]>;
}
