import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useBackButton } from '@/hooks/useBackButton';
import { useBackGestureLock } from '@/hooks/useBackGestureLock';

import { OverlayHost } from './OverlayHost';
import { Portal } from './Portal';
import { Screen } from './Screen';

interface FullScreenLayerProps {
  title: string;
  subtitle?: string;
  background?: 'light' | 'brand';
  headerActions?: ReactNode;
  footer?: ReactNode;
  isFullWidth?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A page over the current screen, for a viewer or an editor. It is open while it is mounted. */
export function FullScreenLayer({
  background = 'brand',
  onClose,
  ...screenProps
}: FullScreenLayerProps): ReactElement {
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);
  // The iOS back gesture would close the screen underneath, and this page with its changes.
  useBackGestureLock();

  return (
    <Portal>
      <View role="dialog" aria-modal style={StyleSheet.absoluteFill}>
        <OverlayHost>
          <Screen {...screenProps} background={background} exitButton="close" onExit={onClose} />
        </OverlayHost>
      </View>
    </Portal>
  );
}
