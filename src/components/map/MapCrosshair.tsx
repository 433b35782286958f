import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/theme/colors';

const ARMS_PATH = 'M28 4v16M28 36v16M4 28h16M36 28h16';

/** Marks `camera.center`. Use it in a tool's `Foreground`. */
export function MapCrosshair(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <Svg width={56} height={56}>
        <Path d={ARMS_PATH} stroke={colors.surfaceRaised} strokeWidth={5} strokeLinecap="round" />
        <Path d={ARMS_PATH} stroke={colors.brand} strokeWidth={2} strokeLinecap="round" />
        <Circle cx={28} cy={28} r={2.5} fill={colors.accent} stroke={colors.brand} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
