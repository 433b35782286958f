import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColoredGeometry, drawThumbnail } from '@/domain/geometry/thumbnail';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

interface PlanThumbnailProps {
  items: ColoredGeometry[];
  isGeographic: boolean;
  /** Read by screen readers. */
  label: string;
}

const WIDTH = 300;

/** Draws `items` to scale and north up, across the width of a card. */
export function PlanThumbnail({ items, isGeographic, label }: PlanThumbnailProps): ReactElement {
  const height = useIsShortLayout() ? 96 : 150;
  const shapes = useMemo(
    () => drawThumbnail(items, { width: WIDTH, height, isGeographic }),
    [items, height, isGeographic],
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height={height} viewBox={`0 0 ${WIDTH} ${height}`}>
        {shapes.map(({ color, geometryType, pathData }) => (
          <Path
            key={color + geometryType}
            d={pathData}
            fill={geometryType === 'polygon' ? color : 'none'}
            fillOpacity={0.22}
            fillRule="evenodd"
            stroke={color}
            strokeWidth={geometryType === 'point' ? 7 : 1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
});
