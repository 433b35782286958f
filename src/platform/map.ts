import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';

import type { LngLat, MapCamera, MapViewport, SourceDescription } from '@/domain/map/types';

import type { Unsubscribe } from './device';

export interface CameraHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapViewProps {
  /** Set once the map can move. */
  cameraRef: Ref<CameraHandle>;
  initialCamera: MapCamera;
  backgroundColor: string;
  onPress: (lngLat: LngLat) => void;
  /** Called on each frame of a movement that the user makes. */
  onGesture: (camera: MapCamera) => void;
  /** Called once the map has loaded, and after each movement. */
  onViewportChange: (viewport: MapViewport) => void;
  children: ReactNode;
}

export interface DragHandleProps {
  lngLat: LngLat;
  onDrag?: (lngLat: LngLat) => void;
  onDragEnd: (lngLat: LngLat) => void;
  /** Android draws it once, as a bitmap. */
  children: ReactElement;
}

/** `Source` and `DragHandle` are descendants of `MapView`, with no native view in between. */
export interface MapViews {
  MapView: ComponentType<MapViewProps>;
  Source: ComponentType<SourceDescription>;
  DragHandle: ComponentType<DragHandleProps>;
}

export interface RequestHeader {
  id: string;
  /** The header goes only to URLs that start with this text. */
  urlPrefix: string;
  name: string;
  value: string;
}

/** The requests and the cache of the map's tile loader. */
export interface MapTiles {
  subscribeToSourceErrors(listener: (sourceId: string, reason: string) => void): Unsubscribe;
  setRequestHeader(header: RequestHeader): void;
  removeRequestHeader(id: string): void;
  setTileCacheLimit(sizeBytes: number): Promise<void>;
  clearTileCache(): Promise<void>;
  /** Must have resolved before a layer with text is mounted. */
  installGlyphs(): Promise<void>;
}
