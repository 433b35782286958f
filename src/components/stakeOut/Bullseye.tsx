import clamp from 'lodash/clamp';
import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { GridVector } from '@/domain/geometry/measures';
import { BULLSEYE_RANGE_M } from '@/domain/stakeOut/guidance';
import { colors } from '@/theme/colors';

const MIN_TOLERANCE_RADIUS = 22;

interface BullseyeProps {
  radius: number;
  guidance: GridVector;
  toleranceM: number;
  /** Marks the position. It points up, and is turned towards the target. */
  children: ReactNode;
}

/** The target is the centre. The tolerance circle is enlarged, so that a centimetre stays visible. */
export function Bullseye({ radius, guidance, toleranceM, children }: BullseyeProps): ReactElement {
  const { distanceM, bearingDeg } = guidance;
  const toleranceRadius = clamp(
    (radius * toleranceM) / BULLSEYE_RANGE_M,
    MIN_TOLERANCE_RADIUS,
    radius,
  );
  const positionRadius =
    distanceM <= toleranceM
      ? (toleranceRadius * distanceM) / toleranceM
      : toleranceRadius +
        ((radius - toleranceRadius) * (distanceM - toleranceM)) / (BULLSEYE_RANGE_M - toleranceM);

  return (
    <G>
      <Circle
        r={(radius + toleranceRadius) / 2}
        fill="none"
        stroke={colors.action}
        strokeOpacity={0.4}
      />
      <Circle
        r={toleranceRadius}
        fill={colors.surfaceRaised}
        stroke={colors.action}
        strokeWidth={2}
      />
      <Path
        d={`M${-radius} 0H${radius}M0 ${-radius}V${radius}`}
        stroke={colors.action}
        strokeOpacity={0.4}
      />
      <Circle r={5} fill={colors.accent} />
      <G transform={`rotate(${bearingDeg}) translate(0 ${positionRadius}) scale(0.3)`}>
        {children}
      </G>
    </G>
  );
}
