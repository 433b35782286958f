import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string;
}

/** A read-only label and value, for a `ListCard`. A long value wraps under its label. */
export function DetailRow({ label, value }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText isMuted style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  label: { maxWidth: '100%' },
  value: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
});
