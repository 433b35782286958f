import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { PaletteContext } from '@/contexts/PaletteContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { brandPalette, lightPalette } from '@/theme/colors';
import { radii, readableColumn, shadows, spacing } from '@/theme/metrics';

import { SafeArea } from './SafeArea';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** `brand` is navy. Shared components take their colours from it. */
  background?: 'light' | 'brand';
  /** Stays above the keyboard, if both fit. Usually a `Row` of buttons. */
  footer?: ReactNode;
  /** An accent `Button` at the bottom right. Give the `ScrollBody` `hasFloatingAction`. */
  floatingAction?: ReactNode;
  /** Removes the width limit, for a picture or a camera view. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The frame of a screen: header, safe areas, keyboard avoidance and a readable width. */
export function Screen({
  background = 'light',
  footer,
  floatingAction,
  isFullWidth = false,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const palette = background === 'brand' ? brandPalette : lightPalette;
  // The tab bar of a home tab, or the keyboard, covers the bottom inset.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isHomeTab = headerProps.exitButton === 'none';
  return (
    <PaletteContext value={palette}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: palette.background }]}
      >
        <ScreenHeader {...headerProps} />
        <SafeArea edges={isHomeTab || isKeyboardVisible ? [] : ['bottom']} style={styles.fill}>
          <SafeArea edges={['left', 'right']} style={styles.fill}>
            <View style={isFullWidth ? styles.fill : styles.column}>
              {children}
              {floatingAction ? <View style={styles.floatingAction}>{floatingAction}</View> : null}
            </View>
          </SafeArea>
          {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
        </SafeArea>
      </KeyboardAvoidingView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, ...readableColumn },
  floatingAction: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
  },
});
