import {
  Camera,
  type CameraRef,
  Images,
  Map as MapLibreMap,
  type MapRef,
  type StyleSpecification,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import mapValues from 'lodash/mapValues';
import { type ReactElement, useImperativeHandle, useMemo, useRef, useState } from 'react';

import { symbolAssets } from '@/assets/symbols/symbolAssets';
import { createBaseStyle } from '@/domain/map/baseStyle';
import { CAMERA_ANIMATION_MS, MAX_ZOOM } from '@/domain/map/camera';
import type { MapCamera } from '@/domain/map/types';
import type { MapViewProps } from '@/platform/map';

import { getGlyphUrlTemplate } from './glyphs';

const SYMBOL_IMAGES = mapValues(symbolAssets, (source) => ({ source, sdf: true }));

type CameraOptions = Pick<ViewState, 'center' | 'zoom' | 'bearing'>;

function toCameraOptions({ center, zoom, bearingDeg }: MapCamera): CameraOptions {
  return { center, zoom, bearing: bearingDeg };
}

function toMapCamera({ center, zoom, bearing }: CameraOptions): MapCamera {
  return { center, zoom, bearingDeg: bearing };
}

export function NativeMapView({
  cameraRef,
  initialCamera,
  backgroundColor,
  onPress,
  onGesture,
  onViewportChange,
  children,
}: MapViewProps): ReactElement {
  const nativeMapRef = useRef<MapRef>(null);
  const nativeCameraRef = useRef<CameraRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [initialViewState] = useState(() => toCameraOptions(initialCamera));
  const mapStyle = useMemo(
    () =>
      ({
        ...createBaseStyle(backgroundColor),
        glyphs: getGlyphUrlTemplate(),
      }) as StyleSpecification,
    [backgroundColor],
  );

  // The native camera throws until its map exists.
  useImperativeHandle(
    isLoaded ? cameraRef : undefined,
    () => ({
      moveCamera: (camera) =>
        nativeCameraRef.current?.easeTo({
          ...toCameraOptions(camera),
          duration: CAMERA_ANIMATION_MS,
        }),
    }),
    [],
  );

  function reportViewport(viewState: ViewState): void {
    onViewportChange({ ...toMapCamera(viewState), bounds: viewState.bounds });
  }

  function handleStyleLoad(): void {
    setIsLoaded(true);
    nativeMapRef.current
      ?.getViewState()
      .then(reportViewport, (error) => console.warn('Cannot read the initial viewport', error));
  }

  return (
    <MapLibreMap
      ref={nativeMapRef}
      testID="map"
      mapStyle={mapStyle}
      // A SurfaceView flashes black when a panel resizes it, and during a screen transition.
      androidView="texture"
      attribution={false}
      compass={false}
      logo={false}
      touchPitch={false}
      onDidFinishLoadingStyle={handleStyleLoad}
      onPress={(event) => onPress(event.nativeEvent.lngLat)}
      onRegionIsChanging={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) {
          onGesture(toMapCamera(nativeEvent));
        }
      }}
      onRegionDidChange={(event) => reportViewport(event.nativeEvent)}
    >
      <Camera ref={nativeCameraRef} initialViewState={initialViewState} maxZoom={MAX_ZOOM} />
      <Images images={SYMBOL_IMAGES} />
      {children}
    </MapLibreMap>
  );
}
