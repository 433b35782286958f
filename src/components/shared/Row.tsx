import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/metrics';

interface RowProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Buttons, tool buttons, figures, badges or chips side by side. It wraps when they do not fit. */
export function Row({ children, style }: RowProps): ReactElement {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
