import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinate } from '@/domain/geometry/types';
import { toLngLat } from '@/domain/map/camera';
import { useMapViews } from '@/hooks/map/useMap';
import type { DragHandleProps } from '@/platform/map';
import { colors } from '@/theme/colors';
import { mapColors } from '@/theme/mapColors';
import { radii, sizes } from '@/theme/metrics';

interface MapDragHandleProps extends Pick<DragHandleProps, 'onDrag' | 'onDragEnd'> {
  coordinate: Coordinate;
}

/** A ring that the user drags. Mount one at most, in a tool's overlay. */
export function MapDragHandle({ coordinate, ...dragProps }: MapDragHandleProps): ReactElement {
  const { DragHandle } = useMapViews();
  return (
    <DragHandle lngLat={toLngLat(coordinate)} {...dragProps}>
      <View style={styles.ring} />
    </DragHandle>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.highlight,
    backgroundColor: mapColors.highlightFill,
  },
});
