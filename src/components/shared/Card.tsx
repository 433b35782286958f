import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { radii, spacing } from '@/theme/metrics';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** White on an off-white screen, and translucent on a navy one. */
export function Card({ children, style }: CardProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[styles.card, { backgroundColor: palette.card, borderColor: palette.border }, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 14, borderRadius: radii.card, borderWidth: 1 },
});
