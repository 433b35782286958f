import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/metrics';
import { maxFontScales } from '@/theme/typography';

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  iconColor?: string;
  /** Tells screen readers what `iconColor` conveys. */
  hint?: string;
  /** Marks the main action of the map. */
  isAccent?: boolean;
}

/** A labelled icon in the toolbar or in a rail. */
export function MapButton({
  icon,
  label,
  onPress,
  accessibilityLabel = label,
  iconColor,
  hint,
  isAccent = false,
}: MapButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={hint}
      onPress={() => onPress()}
      style={[styles.button, isAccent && styles.accent]}
    >
      <Icon name={icon} color={iconColor} />
      <AppText
        variant="iconLabel"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.buttonLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 60,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: spacing.xs,
  },
  accent: { backgroundColor: colors.accent },
});
