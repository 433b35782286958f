import { colors } from '@/theme/colors';

export const TARGET_STATUS_ICONS = {
  remaining: { name: 'flag-outline', color: colors.textMuted },
  within: { name: 'check-circle', color: colors.success },
  outside: { name: 'alert-outline', color: colors.danger },
} as const;
