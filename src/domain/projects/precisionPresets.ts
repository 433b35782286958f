/** `settings.precisionPresets.<name>` is the text of each preset. */
export const PRECISION_PRESETS = [
  { name: 'phone', thresholdM: 10 },
  { name: 'subMetre', thresholdM: 1 },
  { name: 'rtk', thresholdM: 0.05 },
] as const;
