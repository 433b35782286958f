import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { BackgroundPreset } from '@/domain/backgrounds/presets';

interface PresetIllustrationProps {
  presetId: BackgroundPreset['id'];
}

/** These imitate each provider's cartography, so they are not theme colours. */
const COLORS_BY_PRESET = {
  osm: {
    ground: '#F2EFE9',
    park: '#C8E6B4',
    water: '#AAD3DF',
    road: '#FFFFFF',
    mainRoad: '#FCD6A4',
    building: '#D9D0C9',
    parcel: 'none',
  },
  ignPlan: {
    ground: '#F7F5EC',
    park: '#D5E8C8',
    water: '#7FC4E0',
    road: '#FFFFFF',
    mainRoad: '#F2A230',
    building: '#E3C4B4',
    parcel: 'none',
  },
  ignOrthophotos: {
    ground: '#7D8862',
    park: '#3F5C38',
    water: '#35585F',
    road: '#A3A29A',
    mainRoad: '#8A8C8A',
    building: '#B9714F',
    parcel: '#66744D',
  },
  cadastre: {
    ground: '#FFFFFF',
    park: '#FFFFFF',
    water: '#CFE8F5',
    road: '#FFFFFF',
    mainRoad: '#FFFFFF',
    building: '#FFCC33',
    parcel: '#333333',
  },
};

/** One imaginary neighbourhood in the style of a background. It needs no network. */
export function PresetIllustration({ presetId }: PresetIllustrationProps): ReactElement {
  const palette = COLORS_BY_PRESET[presetId];
  return (
    <Svg
      aria-hidden
      width="100%"
      height={84}
      viewBox="0 0 160 84"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={160} height={84} fill={palette.ground} />
      <Path d="M74 50l86-12v46H80z" fill={palette.park} />
      <Path d="M104 90c8-22 30-12 62-34" stroke={palette.water} strokeWidth={9} fill="none" />
      <Path
        d="M24 0l12 84M0 22l160-22M94 0l6 42M126 0l5 36M108 44l3 22"
        stroke={palette.parcel}
        strokeWidth={0.7}
      />
      <Path d="M60-2l13 88" stroke={palette.parcel} strokeWidth={8.4} />
      <Path d="M-2 54l164-23" stroke={palette.parcel} strokeWidth={10.4} />
      <Path d="M60-2l13 88" stroke={palette.road} strokeWidth={7} />
      <Path d="M-2 54l164-23" stroke={palette.mainRoad} strokeWidth={9} />
      <Path
        d="M6 28l16-2 2 15-16 2zM34 23l20-3 1 8-9 1 1 9-11 2zM73 18l17-2 2 15-17 2zM104 12l18-2 2 16-18 2zM135 9l16-2 2 14-16 2zM10 63l16-2 2 14-16 2zM40 59l19-3 2 17-19 3zM32 2l18-2 1 9-18 3z"
        fill={palette.building}
      />
    </Svg>
  );
}
