import type {
  GeoJSONSource,
  ImageSource,
  Map as MapLibreMap,
  SourceSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';

import { GEOJSON_MAX_ZOOM, getAnchorId, getStyleLayerId } from '@/domain/map/baseStyle';
import type { SourceData, SourceDescription, StyleLayer } from '@/domain/map/types';

import { useBrowserMap } from './BrowserMapContext';

function toSpecification(data: SourceData): SourceSpecification {
  switch (data.type) {
    case 'geojson':
      return { type: 'geojson', data: JSON.parse(data.text), maxzoom: GEOJSON_MAX_ZOOM };
    case 'geojsonFile':
      return { type: 'geojson', data: data.uri, maxzoom: GEOJSON_MAX_ZOOM };
    case 'rasterTiles':
      return {
        type: 'raster',
        tiles: [data.urlTemplate],
        tileSize: data.tileSizePx,
        maxzoom: data.maxZoom,
      };
    case 'mbtiles':
      return { type: 'raster', url: `mbtiles://${data.path}`, tileSize: data.tileSizePx };
    case 'image':
      return { type: 'image', url: data.uri, coordinates: data.corners };
  }
}

function updateSource(map: MapLibreMap, sourceId: string, data: SourceData): void {
  const specification = toSpecification(data);
  if (specification.type === 'geojson') {
    void map.getSource<GeoJSONSource>(sourceId)?.setData(specification.data);
  } else if (data.type === 'image') {
    map.getSource<ImageSource>(sourceId)?.updateImage({ url: data.uri, coordinates: data.corners });
  }
}

/** maplibre-gl ignores a value that has not changed. */
function updateStyleLayer(map: MapLibreMap, layerId: string, layer: StyleLayer): void {
  map.setFilter(layerId, layer.filter);
  for (const [name, value] of Object.entries(layer.paint ?? {})) {
    map.setPaintProperty(layerId, name as never, value as never);
  }
  for (const [name, value] of Object.entries(layer.layout ?? {})) {
    map.setLayoutProperty(layerId, name as never, value as never);
  }
}

export function BrowserSource({ id, slot, data, layers }: SourceDescription): null {
  const map = useBrowserMap();
  const getLatestProps = useEffectEvent(() => ({ data, layers }));
  const dataKey = data.type === 'geojson' ? data.text : JSON.stringify(data);
  const loadedDataKeyRef = useRef(dataKey);

  useEffect(() => {
    const latestProps = getLatestProps();
    const styleLayers = latestProps.layers.map((layer) => ({
      ...layer,
      id: getStyleLayerId(id, layer.id),
      source: id,
    }));
    map.addSource(id, toSpecification(latestProps.data));
    styleLayers.forEach((layer) => map.addLayer(layer, getAnchorId(slot)));
    return () => {
      styleLayers.forEach((layer) => map.removeLayer(layer.id));
      map.removeSource(id);
    };
  }, [map, id, slot]);

  useEffect(() => {
    if (loadedDataKeyRef.current !== dataKey) {
      loadedDataKeyRef.current = dataKey;
      updateSource(map, id, getLatestProps().data);
    }
  }, [map, id, dataKey]);

  useEffect(() => {
    layers.forEach((layer) => updateStyleLayer(map, getStyleLayerId(id, layer.id), layer));
  }, [map, id, layers]);

  return null;
}
