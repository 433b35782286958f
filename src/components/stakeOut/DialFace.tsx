import range from 'lodash/range';
import { memo, type ReactElement } from 'react';
import { Circle, G, Line, Text } from 'react-native-svg';

import { colors } from '@/theme/colors';
import { fontFamilies } from '@/theme/typography';

const FACE_RADIUS = 134;
const TICK_ANGLES_DEG = range(0, 360, 10);

/** The graduated ring, centred on the origin, with grid north at the top. */
export const DialFace = memo(function DialFace(): ReactElement {
  return (
    <G>
      <Circle r={FACE_RADIUS} fill={colors.surfaceRaised} stroke={colors.borderStrong} />
      {TICK_ANGLES_DEG.map((angleDeg) => {
        const isCardinal = angleDeg % 90 === 0;
        return (
          <Line
            key={angleDeg}
            y1={-FACE_RADIUS}
            y2={-FACE_RADIUS + (isCardinal ? 12 : 6)}
            stroke={isCardinal ? colors.textMuted : colors.borderStrong}
            strokeWidth={isCardinal ? 2 : 1.2}
            transform={`rotate(${angleDeg})`}
          />
        );
      })}
      <Text
        y={-103}
        textAnchor="middle"
        fontFamily={fontFamilies.title}
        fontSize={17}
        fill={colors.text}
      >
        N
      </Text>
    </G>
  );
});
