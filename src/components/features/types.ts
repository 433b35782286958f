import type { Project } from '@/domain/projects/types';
import type { FeatureDetails } from '@/services/features/featureDetails';

/** The props of every part of the Feature sheet. */
export interface FeaturePartProps {
  project: Project;
  details: FeatureDetails;
}
