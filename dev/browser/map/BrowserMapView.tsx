import 'maplibre-gl/dist/maplibre-gl.css';

import type { FakeMapTiles } from '@dev/fakes/createFakeMap';
import { Map as MapLibreMap } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import type { Coordinate } from '@/domain/geometry/types';
import { createBaseStyle } from '@/domain/map/baseStyle';
import { CAMERA_ANIMATION_MS, MAX_ZOOM } from '@/domain/map/camera';
import type { MapViewport } from '@/domain/map/types';
import type { MapViewProps } from '@/platform/map';

import { addSymbolImages } from './addSymbolImages';
import { BrowserMapContext } from './BrowserMapContext';

function readViewport(map: MapLibreMap): MapViewport {
  const bounds = map.getBounds();
  return {
    center: map.getCenter().toArray(),
    zoom: map.getZoom(),
    bearingDeg: map.getBearing(),
    bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
  };
}

interface BrowserMapViewProps extends MapViewProps {
  tiles: FakeMapTiles;
  /** For the simulator. A phone has no such gesture. */
  onRightClick: (coordinate: Coordinate) => void;
}

export function BrowserMapView({
  tiles,
  cameraRef,
  children,
  ...props
}: BrowserMapViewProps): ReactElement {
  const [container, setContainer] = useState<HTMLDivElement | null>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const getLatestProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!container) {
      return undefined;
    }
    const { initialCamera, backgroundColor } = getLatestProps();
    const map = new MapLibreMap({
      container,
      style: { ...createBaseStyle(backgroundColor), glyphs: 'glyphs://{fontstack}#{range}' },
      center: initialCamera.center,
      zoom: initialCamera.zoom,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      attributionControl: false,
      transformRequest: (url) => ({ url, headers: tiles.getRequestHeaders(url) }),
    });
    const reportViewport = (): void => getLatestProps().onViewportChange(readViewport(map));
    const removal = new AbortController();
    map.on('remove', () => removal.abort());
    map.on('style.load', async () => {
      await addSymbolImages(map, removal.signal);
      if (!removal.signal.aborted) {
        setLoadedMap(map);
        reportViewport();
      }
    });
    // Screenshots wait for this attribute to go.
    map.on('dataloading', () => container.toggleAttribute('data-map-busy', true));
    map.on('movestart', () => container.toggleAttribute('data-map-busy', true));
    map.on('render', () =>
      container.toggleAttribute('data-map-busy', map.isMoving() || !map.areTilesLoaded()),
    );
    map.on('moveend', reportViewport);
    map.on('move', (event) => event.originalEvent && getLatestProps().onGesture(readViewport(map)));
    map.on('click', (event) => getLatestProps().onPress(event.lngLat.toArray()));
    map.on('contextmenu', (event) => getLatestProps().onRightClick(event.lngLat.toArray()));
    map.on('error', (event) => {
      if ('sourceId' in event) {
        tiles.emitSourceError(String(event.sourceId), event.error.message);
      } else {
        console.error(event.error);
      }
    });
    // React runs this before the clean-up of the children, which still need the style.
    return () => queueMicrotask(() => map.remove());
  }, [container, tiles]);

  useImperativeHandle(
    loadedMap ? cameraRef : undefined,
    () => ({
      moveCamera: ({ center, zoom, bearingDeg }) =>
        loadedMap?.easeTo({ center, zoom, bearing: bearingDeg, duration: CAMERA_ANIMATION_MS }),
    }),
    [loadedMap],
  );

  return (
    <>
      <div ref={setContainer} data-testid="map-view" style={{ flex: 1, isolation: 'isolate' }} />
      {loadedMap && <BrowserMapContext value={loadedMap}>{children}</BrowserMapContext>}
    </>
  );
}
