import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/metrics';

interface RowProps {
  children: ReactNode;
  /** Wraps the label of a wide button instead of the row. */
  isSingleLine?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Buttons, tool buttons, figures, badges or chips side by side. It wraps when they do not fit. */
export function Row({ children, isSingleLine = false, style }: RowProps): ReactElement {
  return <View style={[styles.row, !isSingleLine && styles.wrapping, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
});
