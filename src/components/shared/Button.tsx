import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { colors, type Palette } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** `accent` is the one record or create action of a screen, and `primary` saves or confirms. */
type ButtonVariant = 'accent' | 'primary' | 'outline' | 'text' | 'danger' | 'dangerOutline';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Takes the spare width of a `Row`. */
  isWide?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  background: string;
  foreground: string;
  border?: string;
}

function getButtonColors(variant: ButtonVariant | 'disabled', palette: Palette): ButtonColors {
  switch (variant) {
    case 'accent':
      return { background: colors.accent, foreground: colors.text };
    case 'primary':
      return { background: colors.action, foreground: colors.textOnBrand };
    case 'danger':
      return { background: colors.danger, foreground: colors.textOnBrand };
    case 'outline':
      return { background: palette.card, foreground: palette.text, border: palette.borderStrong };
    case 'dangerOutline':
      return { background: palette.card, foreground: palette.danger, border: palette.borderStrong };
    case 'text':
      return { background: 'transparent', foreground: palette.action };
    case 'disabled':
      return { background: palette.border, foreground: palette.textMuted };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isWide = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { background, foreground, border } = getButtonColors(
    isDisabled ? 'disabled' : variant,
    palette,
  );
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: background, borderColor: border ?? 'transparent' },
        isWide && styles.wide,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={foreground} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="button" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  wide: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
