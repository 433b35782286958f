export interface AccuracyClassSettings {
  detectionUncertaintyM: number;
  classALimitM: number;
  classBLimitM: number;
}
