/** From best to worst. */
export const ACCURACY_CLASSES = ['A', 'B', 'C', 'unclassified'] as const;

export type AccuracyClass = (typeof ACCURACY_CLASSES)[number];

export interface AccuracyClassSettings {
  /** At 95 %. It applies in plan and in height. */
  detectionUncertaintyM: number;
  classALimitM: number;
  classBLimitM: number;
  colorsLines: boolean;
}

/** At 95 %, rounded to the millimetre. */
export interface Uncertainty {
  planM: number;
  heightM: number;
}
