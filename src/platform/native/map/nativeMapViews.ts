import type { MapViews } from '@/platform/map';

import { NativeDragHandle } from './NativeDragHandle';
import { NativeMapView } from './NativeMapView';
import { NativeSource } from './NativeSource';

export const nativeMapViews: MapViews = {
  MapView: NativeMapView,
  Source: NativeSource,
  DragHandle: NativeDragHandle,
};
