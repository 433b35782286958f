import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { radii, shadows } from '@/theme/metrics';

interface RailProps {
  /** `MapButton`s, with a `Divider` between each two. */
  children: ReactNode;
}

export function Rail({ children }: RailProps): ReactElement {
  return <View style={styles.rail}>{children}</View>;
}

const styles = StyleSheet.create({
  rail: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
});
