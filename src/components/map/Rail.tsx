import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { colors } from '@/theme/colors';
import { radii, shadows } from '@/theme/metrics';

interface RailProps {
  /** `MapButton`s, with a `Divider` between each two. */
  children: ReactNode;
}

/** It is horizontal on a phone in landscape, whose map is too low for a column of buttons. */
export function Rail({ children }: RailProps): ReactElement {
  const isHorizontal = useIsLandscapePhone();
  return <View style={[styles.rail, isHorizontal && styles.horizontal]}>{children}</View>;
}

const styles = StyleSheet.create({
  rail: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  horizontal: { flexDirection: 'row' },
});
