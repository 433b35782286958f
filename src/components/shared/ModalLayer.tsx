import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';

import { PaletteContext } from '@/contexts/PaletteContext';
import { useBackButton } from '@/hooks/useBackButton';
import { useBackGestureLock } from '@/hooks/useBackGestureLock';
import { colors, lightPalette } from '@/theme/colors';

import { Portal } from './Portal';

interface ModalLayerProps {
  onDismiss: () => void;
  /** Set it to false when a stray touch would lose typed text or cancel work. */
  isBackdropPressable?: boolean;
  children: ReactNode;
}

/**
 * The backdrop under a dialog or a sheet. It is not a native `Modal`, because iOS cannot present a
 * picker or the share sheet while one is closing.
 */
export function ModalLayer({
  onDismiss,
  isBackdropPressable = true,
  children,
}: ModalLayerProps): ReactElement {
  useBackButton(onDismiss);
  useBackGestureLock();
  // Runs before the portal mounts `children`, so an input among them can still take the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <PaletteContext value={lightPalette}>
        <KeyboardAvoidingView
          role="dialog"
          aria-modal
          behavior="padding"
          style={[StyleSheet.absoluteFill, styles.layer]}
        >
          <Pressable
            aria-hidden
            disabled={!isBackdropPressable}
            onPress={() => onDismiss()}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      </PaletteContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { backgroundColor: colors.backdrop },
});
