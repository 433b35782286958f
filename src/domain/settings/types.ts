export type Language = 'en' | 'fr';

export type LengthUnit = 'metres' | 'feet';

export type AngleUnit = 'degrees' | 'grads';

export interface Preferences {
  lengthUnit: LengthUnit;
  angleUnit: AngleUnit;
  isSoundEnabled: boolean;
  defaultPrecisionThresholdM: number;
  /** `null` follows the language of the device. */
  language: Language | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  lengthUnit: 'metres',
  angleUnit: 'degrees',
  isSoundEnabled: true,
  defaultPrecisionThresholdM: 10,
  language: null,
};
