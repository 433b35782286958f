import type { ReactElement } from 'react';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme/colors';

interface LogoProps {
  size: number;
}

/** The ranging pole in its ring, for a navy background. */
export function Logo({ size }: LogoProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Ellipse
        cx={50}
        cy={82}
        rx={34}
        ry={13.5}
        fill="none"
        stroke={colors.actionOnBrand}
        strokeWidth={4}
      />
      <Ellipse cx={50} cy={82} rx={14.5} ry={5.5} fill={colors.layerDefault} />
      <Path d="M43 10a7 7 0 0 1 14 0v59l-7 16l-7-16z" fill={colors.accent} />
      <Rect x={43} y={20} width={14} height={16.5} fill={colors.textOnBrand} />
      <Rect x={43} y={52.5} width={14} height={16.5} fill={colors.textOnBrand} />
    </Svg>
  );
}
