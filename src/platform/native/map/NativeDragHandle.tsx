import { ViewAnnotation } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';

import type { DragHandleProps } from '@/platform/map';

export function NativeDragHandle({
  lngLat,
  onDrag,
  onDragEnd,
  children,
}: DragHandleProps): ReactElement {
  return (
    <ViewAnnotation
      draggable
      lngLat={lngLat}
      onDrag={(event) => onDrag?.(event.nativeEvent.lngLat)}
      onDragEnd={(event) => onDragEnd(event.nativeEvent.lngLat)}
    >
      {children}
    </ViewAnnotation>
  );
}
