import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';

import { ModalLayer } from './ModalLayer';
import { PanelContent, type PanelContentProps } from './PanelContent';
import { PanelHeader, type PanelHeaderProps } from './PanelHeader';
import { SafeArea } from './SafeArea';

type SheetProps = PanelHeaderProps & PanelContentProps;

const ENTRY_OFFSET = 120;
const DISMISS_OFFSET = 80;
const SLIDE_TIMING = { duration: 180 };

/** A modal bottom sheet, or a side sheet in a wide layout. It is open while it is mounted. */
export function Sheet({ hasList, footer, children, ...headerProps }: SheetProps): ReactElement {
  const isWideLayout = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [isWideLayout ? { translateX: offset.get() } : { translateY: offset.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .enabled(!isWideLayout)
    .activeOffsetY(12)
    .runOnJS(true)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_OFFSET) {
        headerProps.onClose();
      }
    });
  const layoutStyle = isWideLayout
    ? [styles.sideSheet, { width: sizes.sidePanelWidth + insets.right, marginTop: insets.top }]
    : [styles.bottomSheet, { marginTop: insets.top + spacing.xl }];

  return (
    <ModalLayer onDismiss={headerProps.onClose}>
      <View style={styles.frame}>
        <Animated.View style={[styles.sheet, layoutStyle, slideStyle]}>
          <SafeArea edges={isWideLayout ? ['right', 'bottom'] : ['bottom']} style={styles.content}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <PanelHeader {...headerProps} />
              </View>
            </GestureDetector>
            <PanelContent hasList={hasList} footer={footer}>
              {children}
            </PanelContent>
          </SafeArea>
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, backgroundColor: colors.surface },
  bottomSheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  // It starts under the status bar, whose icons are white.
  sideSheet: { flexGrow: 1, alignSelf: 'flex-end', borderTopLeftRadius: radii.sheet },
  content: { flexGrow: 1, flexShrink: 1 },
});
