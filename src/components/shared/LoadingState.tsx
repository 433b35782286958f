import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { spacing } from '@/theme/metrics';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={palette.action}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xl },
});
