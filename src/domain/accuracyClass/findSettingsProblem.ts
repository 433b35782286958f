import type { AccuracyClassSettings } from './types';

export function findSettingsProblem({
  detectionUncertaintyM,
  classALimitM,
  classBLimitM,
}: AccuracyClassSettings): 'negativeUncertainty' | 'limitOrder' | null {
  if (detectionUncertaintyM < 0) return 'negativeUncertainty';
  return classALimitM > 0 && classALimitM < classBLimitM ? null : 'limitOrder';
}
