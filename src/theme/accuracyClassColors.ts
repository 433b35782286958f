import type { AccuracyClass } from '@/domain/accuracyClass/types';

import { colors, type Intent } from './colors';

export const accuracyClassColors: Record<AccuracyClass, string> = {
  A: colors.success,
  B: '#D99A00',
  C: colors.danger,
  unclassified: '#7C8B93',
};

export const accuracyClassIntents: Record<AccuracyClass, Intent> = {
  A: 'success',
  B: 'warning',
  C: 'danger',
  unclassified: 'neutral',
};
