import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { radii, sizes, spacing } from '@/theme/metrics';
import { maxFontScales } from '@/theme/typography';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes the button a toggle. */
  isSelected?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
  accessibilityLabel?: string;
}

/** A grey tile with an icon over its label. Several of them share the width of a `Row`. */
export function ToolButton({
  icon,
  label,
  onPress,
  isSelected,
  isDisabled = false,
  isDestructive = false,
  accessibilityLabel = label,
}: ToolButtonProps): ReactElement {
  const palette = usePalette();
  const unselectedColor = isDestructive ? palette.danger : palette.text;
  const color = isSelected ? palette.intents.info.foreground : unselectedColor;
  const tileColors = isSelected
    ? { backgroundColor: palette.intents.info.background, borderColor: palette.action }
    : { backgroundColor: palette.control, borderColor: 'transparent' };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, tileColors, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="iconLabel" color={color} maxFontSizeMultiplier={maxFontScales.buttonLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: sizes.target + spacing.sm,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 3,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  disabled: { opacity: 0.4 },
});
