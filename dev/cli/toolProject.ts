import type { ProjectSettings } from '@/domain/projects/types';

/** The settings of a temporary project in which nothing is recorded. */
export function createToolProjectSettings(name: string, crsCode: string): ProjectSettings {
  return {
    name,
    crsCode,
    geoidId: null,
    precisionThresholdM: 10,
    requiresRtkFixed: false,
    avgMinSamples: 5,
    avgMaxSeconds: 60,
  };
}
