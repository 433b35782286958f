import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { PaletteContext } from '@/contexts/PaletteContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { brandPalette, lightPalette } from '@/theme/colors';
import { radii, shadows, sizes, spacing } from '@/theme/metrics';

import { Divider } from './Divider';
import { SafeArea } from './SafeArea';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** `brand` is navy. Shared components take their colours from it. */
  background?: 'light' | 'brand';
  /** Stays above the keyboard, if both fit. Usually a `Row` of buttons. */
  footer?: ReactNode;
  /** An accent `Button` at the bottom right. Give the `ScrollBody` `hasFloatingAction`. */
  floatingAction?: ReactNode;
  children: ReactNode;
}

/** On a phone in landscape, the header, the footer and the keyboard would hide the focused field. */
const MIN_HEIGHT_FOR_FOOTER_AND_KEYBOARD = 480;

/** The frame of a screen: header, safe areas, keyboard avoidance and a readable width. */
export function Screen({
  background = 'light',
  footer,
  floatingAction,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const palette = background === 'brand' ? brandPalette : lightPalette;
  // On a home tab, the tab bar covers the bottom inset.
  const isHomeTab = headerProps.exitButton === 'none';
  const isKeyboardVisible = useIsKeyboardVisible();
  const { height } = useSafeAreaFrame();
  const hasRoomForFooter = !isKeyboardVisible || height >= MIN_HEIGHT_FOR_FOOTER_AND_KEYBOARD;
  return (
    <PaletteContext value={palette}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: palette.background }]}
      >
        <ScreenHeader {...headerProps} />
        <SafeArea
          edges={isHomeTab || isKeyboardVisible ? ['left', 'right'] : ['left', 'right', 'bottom']}
          style={styles.fill}
        >
          <View style={[styles.fill, styles.column]}>
            {children}
            {floatingAction ? <View style={styles.floatingAction}>{floatingAction}</View> : null}
          </View>
          {footer && hasRoomForFooter ? (
            <>
              <Divider />
              <View style={[styles.column, styles.footer]}>{footer}</View>
            </>
          ) : null}
        </SafeArea>
      </KeyboardAvoidingView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.readableWidth, alignSelf: 'center' },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  floatingAction: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
  },
});
