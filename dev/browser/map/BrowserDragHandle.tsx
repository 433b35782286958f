import { Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import type { DragHandleProps } from '@/platform/map';

import { useBrowserMap } from './BrowserMapContext';

export function BrowserDragHandle({
  lngLat: [longitudeDeg, latitudeDeg],
  onDrag,
  onDragEnd,
  children,
}: DragHandleProps): ReactElement {
  const map = useBrowserMap();
  const [marker] = useState(
    () => new Marker({ element: document.createElement('div'), draggable: true }),
  );
  const handleDrag = useEffectEvent(() => onDrag?.(marker.getLngLat().toArray()));
  const handleDragEnd = useEffectEvent(() => onDragEnd(marker.getLngLat().toArray()));

  useEffect(() => {
    marker.setLngLat([longitudeDeg, latitudeDeg]);
  }, [marker, longitudeDeg, latitudeDeg]);

  useEffect(() => {
    const subscriptions = [
      marker.on('drag', () => handleDrag()),
      marker.on('dragend', () => handleDragEnd()),
    ];
    marker.addTo(map);
    return () => {
      subscriptions.forEach((subscription) => subscription.unsubscribe());
      marker.remove();
    };
  }, [map, marker]);

  return createPortal(children, marker.getElement());
}
