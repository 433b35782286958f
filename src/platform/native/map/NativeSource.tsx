import {
  GeoJSONSource,
  ImageSource,
  Layer,
  type LayerProps,
  RasterSource,
} from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';

import { GEOJSON_MAX_ZOOM, getAnchorId, getStyleLayerId } from '@/domain/map/baseStyle';
import type { SourceDescription } from '@/domain/map/types';

import { getDocumentUri } from '../documentPaths';

export function NativeSource({ id, slot, data, layers }: SourceDescription): ReactElement {
  const children = layers.map((layer) => (
    <Layer
      key={layer.id}
      // The library declares the same properties through its own copy of the style specification.
      {...(layer as LayerProps)}
      id={getStyleLayerId(id, layer.id)}
      beforeId={getAnchorId(slot)}
    />
  ));

  switch (data.type) {
    case 'geojson':
    case 'geojsonFile':
      return (
        <GeoJSONSource
          id={id}
          data={data.type === 'geojson' ? data.text : data.uri}
          maxzoom={GEOJSON_MAX_ZOOM}
        >
          {children}
        </GeoJSONSource>
      );
    case 'rasterTiles':
      return (
        <RasterSource
          id={id}
          tiles={[data.urlTemplate]}
          tileSize={data.tileSizePx}
          maxzoom={data.maxZoom}
        >
          {children}
        </RasterSource>
      );
    case 'mbtiles':
      return (
        <RasterSource
          id={id}
          url={getDocumentUri(data.path).replace('file://', 'mbtiles://')}
          tileSize={data.tileSizePx}
        >
          {children}
        </RasterSource>
      );
    case 'image':
      return (
        <ImageSource id={id} url={data.uri} coordinates={data.corners}>
          {children}
        </ImageSource>
      );
  }
}
