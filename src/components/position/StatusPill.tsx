import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { textVariants, maxFontScales } from '@/theme/typography';

interface StatusPillProps {
  label: string;
  color: string;
  /** White with red text, for the red bar. */
  isRejected?: boolean;
}

export function StatusPill({ label, color, isRejected = false }: StatusPillProps): ReactElement {
  return (
    <View style={[styles.pill, isRejected && styles.rejectedPill]}>
      <AppText
        variant="button"
        color={isRejected ? colors.danger : color}
        maxFontSizeMultiplier={maxFontScales.statusBar}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: 7,
    backgroundColor: colors.brand,
  },
  rejectedPill: { backgroundColor: colors.surfaceRaised },
  label: { fontSize: textVariants.message.fontSize, fontVariant: ['tabular-nums'] },
});
