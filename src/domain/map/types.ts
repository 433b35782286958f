import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { FeatureId } from '@/domain/features/types';
import type { Bounds, Coordinate, Geometry } from '@/domain/geometry/types';

/** WGS84 `[longitude, latitude]`. */
export type LngLat = [number, number];

export interface MapCamera {
  center: LngLat;
  zoom: number;
  bearingDeg: number;
}

export interface MapViewport extends MapCamera {
  bounds: Bounds;
}

export interface MapSize {
  widthPt: number;
  heightPt: number;
}

/** A MapLibre style layer. Its `id` is unique within its source. */
export type StyleLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<RasterLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/**
 * GeoJSON and images update in place. The phone reads the type and every other value once, so a
 * change to one of them needs a new source id.
 */
export type SourceData =
  | { type: 'geojson'; text: string }
  | { type: 'geojsonFile'; uri: string }
  | { type: 'rasterTiles'; urlTemplate: string; tileSizePx: number; maxZoom: number }
  /** `path` is a `FileStore` path. */
  | { type: 'mbtiles'; path: string; tileSizePx: number }
  /** The corners are top left, top right, bottom right and bottom left. */
  | { type: 'image'; uri: string; corners: [LngLat, LngLat, LngLat, LngLat] };

/** From bottom to top, all above the project's layers. */
export const OVERLAY_SLOTS = ['tracks', 'highlight', 'labels', 'tool', 'position'] as const;

export type OverlaySlot = (typeof OVERLAY_SLOTS)[number];

/** A number is the draw index of one of the project's layers, where 0 is the bottom one. */
export type MapSlot = 'grid' | number | OverlaySlot;

export interface SourceDescription {
  id: string;
  slot: MapSlot;
  data: SourceData;
  /** From bottom to top. Keep the same ids for as long as the source is mounted. */
  layers: StyleLayer[];
}

export interface OverlayFeature {
  geometry: Geometry;
  properties?: Record<string, string | number | boolean | null>;
}

export interface MapPress {
  coordinate: Coordinate;
  metresPerPoint: number;
}

export type MapToolId =
  'feature' | 'featureChooser' | 'recording' | 'editing' | 'measure' | 'stakeOut' | 'pickTarget';

/** The features that a query matched. */
export interface MapMatches {
  layerId: string;
  featureIds: FeatureId[];
}

/** What another screen asks of the map when it returns to it. */
export type MapRequest =
  | { type: 'showFeature'; featureId: FeatureId }
  /** Circles `coordinate`, and opens the Feature sheet of `featureId`. */
  | { type: 'showLocation'; coordinate: Coordinate; featureId: FeatureId | null }
  | { type: 'fitBounds'; bounds: Bounds }
  | { type: 'highlightMatches'; matches: MapMatches; bounds: Bounds | null }
  | { type: 'startTool'; toolId: MapToolId };
