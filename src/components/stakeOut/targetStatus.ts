import type { StakeTarget } from '@/domain/stakeOut/types';
import { colors } from '@/theme/colors';

export const TARGET_STATUS_ICONS = {
  remaining: { name: 'flag-outline', color: colors.textMuted },
  within: { name: 'check-circle', color: colors.success },
  outside: { name: 'alert-outline', color: colors.danger },
} as const;

export function getTargetStatus(
  { residualM }: StakeTarget,
  toleranceM: number,
): keyof typeof TARGET_STATUS_ICONS {
  if (residualM === null) return 'remaining';
  return residualM <= toleranceM ? 'within' : 'outside';
}
