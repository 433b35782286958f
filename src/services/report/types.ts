import type { TFunction } from 'i18next';

import type { FeatureWithVertices } from '@/domain/features/types';
import type { FieldDefinition } from '@/domain/forms/types';
import type { Geometry } from '@/domain/geometry/types';
import type { Layer } from '@/domain/layers/types';
import type { JobDetails, Project } from '@/domain/projects/types';
import type { StakeTarget } from '@/domain/stakeOut/types';
import type { Formatters } from '@/i18n/formatters';

export interface ReportOptions {
  includesVertices: boolean;
  includesStakeOut: boolean;
  includesPhotos: boolean;
}

export interface ReportRequest extends ReportOptions {
  projectId: string;
  layerIds: string[];
  jobDetails: JobDetails;
}

export interface ReportFile {
  path: string;
  mimeType: string;
  sizeBytes: number;
  /** Photos that the report leaves out because their file no longer exists. */
  missingPhotoCount: number;
}

export interface ReportFeature extends FeatureWithVertices {
  title: string;
}

export interface ReportLayer {
  layer: Layer;
  fields: FieldDefinition[];
  features: ReportFeature[];
}

export interface ReportPhoto {
  featureTitle: string;
  layerName: string;
  takenAt: string;
  jpegBase64: string;
}

/** Everything that the functions in `html/` read. They are pure. */
export interface Report {
  project: Project;
  issuedAt: string;
  /** The top layer first. */
  layers: ReportLayer[];
  stakeTargets: StakeTarget[];
  /** The reference outlines that the plan draws under the survey. */
  baseGeometries: Geometry[];
  photos: ReportPhoto[];
  fonts: { name: string; base64: string }[];
  includesVertices: boolean;
  repeatsTableHeaders: boolean;
  t: TFunction;
  formatters: Formatters;
}
