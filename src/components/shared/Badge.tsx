import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { Intent } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  intent?: Intent;
  icon?: IconName;
  /** For a badge over the map: it gets a shadow, and its label may take two lines. */
  isFloating?: boolean;
}

export function Badge({
  label,
  intent = 'info',
  icon,
  isFloating = false,
}: BadgeProps): ReactElement {
  const { background, foreground } = usePalette().intents[intent];
  return (
    <View style={[styles.badge, { backgroundColor: background }, isFloating && styles.floating]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <AppText
        variant="captionStrong"
        color={foreground}
        numberOfLines={isFloating ? 2 : 1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  floating: { paddingVertical: 6, borderRadius: radii.sheet, boxShadow: shadows.floating },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
