/** The values that the project editor sets. */
export interface ProjectSettings {
  name: string;
  /** `EPSG:2154` for a bundled CRS, or the PROJ string of a CRS that the user added. */
  crsCode: string;
  /** `null` keeps heights ellipsoidal. */
  geoidId: string | null;
  precisionThresholdM: number;
  requiresRtkFixed: boolean;
  avgMinSamples: number;
  avgMaxSeconds: number;
}

/** The job header of the survey report. */
export interface JobDetails {
  operator: string;
  client: string;
  reference: string;
}

export const EMPTY_JOB_DETAILS: JobDetails = { operator: '', client: '', reference: '' };

export interface Project extends ProjectSettings {
  id: string;
  activeLayerId: string | null;
  stakeToleranceM: number;
  jobDetails: JobDetails | null;
  lastBackupAt: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface ProjectSummary extends Project {
  /** Saved features of every capture and imported layer. */
  featureCount: number;
  draftCount: number;
}
