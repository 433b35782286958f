import clamp from 'lodash/clamp';
import uniq from 'lodash/uniq';

import type { Crs } from '@/domain/geodesy/types';
import { getCrsTransform } from '@/domain/geodesy/transform';
import { EQUATOR_LENGTH_M } from '@/domain/geodesy/webMercator';
import { computePointBounds } from '@/domain/geometry/coordinates';
import type { Bounds, Coordinate } from '@/domain/geometry/types';
import type { Layer } from '@/domain/layers/types';
import { toLngLat } from '@/domain/map/camera';
import type { LngLat, MapCamera, MapSize, SourceData } from '@/domain/map/types';
import type { ImageSize } from '@/domain/media/types';
import { findTile } from '@/domain/rasters/tileGrid';

import { findPreset, PRESET_MAX_ZOOM } from './presets';
import { buildWmsTileUrlTemplate, findWmsSource, isWebMercator, TILE_SIZE_PX } from './wmsRequests';

export type TileSource = Extract<SourceData, { type: 'rasterTiles' }>;

type Corners = [LngLat, LngLat, LngLat, LngLat];

const WMS_MAX_ZOOM = 22;

/** The default limit of MapServer. */
const MAX_IMAGE_SIZE_PX = 2048;

const IMAGE_PIXELS_PER_POINT = 1.5;

export function isOnlineBackground(layer: Layer): boolean {
  return findPreset(layer) !== undefined || findWmsSource(layer) !== undefined;
}

/** Returns the credits of the visible online backgrounds, or an empty text. */
export function formatAttribution(layers: Layer[]): string {
  const visibleLayers = layers.filter((layer) => layer.visible);
  return uniq(
    visibleLayers.flatMap((layer) => (findPreset(layer) ?? layer.wmsSettings)?.attribution || []),
  ).join(' · ');
}

/** Returns `null` for a WMS without Web Mercator, which the map cannot request as tiles. */
export function findTileSource(layer: Layer): TileSource | null {
  const preset = findPreset(layer);
  const wmsSource = findWmsSource(layer);
  const tiles = { type: 'rasterTiles', tileSizePx: TILE_SIZE_PX } as const;
  if (preset) {
    return { ...tiles, urlTemplate: preset.tileUrlTemplate, maxZoom: PRESET_MAX_ZOOM };
  }
  return wmsSource && isWebMercator(wmsSource.crsCode)
    ? { ...tiles, urlTemplate: buildWmsTileUrlTemplate(wmsSource), maxZoom: WMS_MAX_ZOOM }
    : null;
}

/** Returns the URL of the tile that the map shows at its centre. */
export function buildCenterTileUrl(
  { urlTemplate, maxZoom }: TileSource,
  camera: MapCamera,
): string {
  // The map requests 256 px tiles one level above its own zoom.
  const zoom = clamp(Math.round(camera.zoom + 1), 0, maxZoom);
  const { column, row } = findTile(camera.center, zoom);
  const tileWidthM = EQUATOR_LENGTH_M / 2 ** zoom;
  const minX = column * tileWidthM - EQUATOR_LENGTH_M / 2;
  const maxY = EQUATOR_LENGTH_M / 2 - row * tileWidthM;
  return urlTemplate
    .replace('{z}', String(zoom))
    .replace('{x}', String(column))
    .replace('{y}', String(row))
    .replace('{bbox-epsg-3857}', [minX, maxY - tileWidthM, minX + tileWidthM, maxY].join(','));
}

function mapCorners(
  [minX, minY, maxX, maxY]: Bounds,
  transform: (corner: Coordinate) => Coordinate,
): Corners {
  const mapCorner = (corner: LngLat): LngLat => toLngLat(transform(corner));
  return [
    mapCorner([minX, maxY]),
    mapCorner([maxX, maxY]),
    mapCorner([maxX, minY]),
    mapCorner([minX, minY]),
  ];
}

/** Plans one image that covers the viewport. `bounds` are in `crs`, and `corners` in WGS84. */
export function planViewportImage(
  crs: Crs,
  viewportBounds: Bounds,
  mapSize: MapSize,
): { bounds: Bounds; size: ImageSize; corners: Corners } {
  const { fromWgs84, toWgs84 } = getCrsTransform(crs.code);
  // iOS reads the corners as 32-bit floats. Requesting exactly those avoids a shift of up to 0.2 m.
  const roundedBounds = viewportBounds.map(Math.fround) as Bounds;
  const bounds = computePointBounds(mapCorners(roundedBounds, fromWgs84));
  const width = bounds[2] - bounds[0];
  const height = bounds[3] - bounds[1];
  const longSidePx = Math.min(
    MAX_IMAGE_SIZE_PX,
    IMAGE_PIXELS_PER_POINT * Math.max(mapSize.widthPt, mapSize.heightPt),
  );
  const pixelsPerUnit = longSidePx / Math.max(width, height);
  const size = {
    widthPx: Math.round(width * pixelsPerUnit),
    heightPx: Math.round(height * pixelsPerUnit),
  };
  return { bounds, size, corners: mapCorners(bounds, toWgs84) };
}
