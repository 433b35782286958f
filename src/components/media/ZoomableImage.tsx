import clamp from 'lodash/clamp';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface ZoomableImageProps {
  uri: string;
  /** A swipe on an image that is not zoomed: 1 for the next image, -1 for the previous one. */
  onSwipe: (step: number) => void;
}

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const SWIPE_DISTANCE = 60;

export function ZoomableImage({ uri, onSwipe }: ZoomableImageProps): ReactElement {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  function moveImage(deltaX: number, deltaY: number): void {
    const maxOffsetX = (frame.width * (scale.get() - 1)) / 2;
    const maxOffsetY = (frame.height * (scale.get() - 1)) / 2;
    offsetX.set(clamp(offsetX.get() + deltaX, -maxOffsetX, maxOffsetX));
    offsetY.set(clamp(offsetY.get() + deltaY, -maxOffsetY, maxOffsetY));
  }

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      moveImage(0, 0);
    });
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => moveImage(changeX, changeY))
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    });
  const doubleTapGesture = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(spacing.lg)
    .onStart(() => {
      scale.set(withTiming(scale.get() === 1 ? DOUBLE_TAP_SCALE : 1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        {/* Android would otherwise decode the photo at the size of the screen, and blur the zoom. */}
        <Animated.Image
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="scale"
          style={[styles.image, imageStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.brandDeep },
  image: { flex: 1, pointerEvents: 'none' },
});
