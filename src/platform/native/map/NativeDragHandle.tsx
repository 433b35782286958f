import { ViewAnnotation } from '@maplibre/maplibre-react-native';
import { type ReactElement, useState } from 'react';

import type { DragHandleProps } from '@/platform/map';

export function NativeDragHandle({
  lngLat,
  onDrag,
  onDragEnd,
  children,
}: DragHandleProps): ReactElement {
  // The native handle stays where it is dropped until `lngLat` changes. A new key moves it back
  // when the drop is refused, or snaps to the same position.
  const [dropCount, setDropCount] = useState(0);
  return (
    <ViewAnnotation
      key={dropCount}
      draggable
      lngLat={lngLat}
      onDrag={(event) => onDrag?.(event.nativeEvent.lngLat)}
      onDragEnd={(event) => {
        onDragEnd(event.nativeEvent.lngLat);
        setDropCount(dropCount + 1);
      }}
    >
      {children}
    </ViewAnnotation>
  );
}
