import type { BackgroundLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import range from 'lodash/range';

import { type MapSlot, OVERLAY_SLOTS } from './types';

/** The layers of a larger project share the last slot. */
const LAYER_SLOT_COUNT = 256;

/** At this tile zoom, the map rounds coordinates to less than 1 mm. */
export const GEOJSON_MAX_ZOOM = 22;

export interface BaseStyle {
  version: 8;
  sources: Record<string, never>;
  layers: BackgroundLayerSpecification[];
}

/** Returns the id of the hidden style layer directly above the content of `slot`. */
export function getAnchorId(slot: MapSlot): string {
  return `anchor-${typeof slot === 'number' ? Math.min(slot, LAYER_SLOT_COUNT - 1) : slot}`;
}

export function getStyleLayerId(sourceId: string, layerId: string): string {
  return `${sourceId}-${layerId}`;
}

/**
 * Returns the only style that a map loads. The phone reloads every source when the style changes,
 * and draws a layer mounted later on top, so fixed anchors define the draw order.
 */
export function createBaseStyle(backgroundColor: string): BaseStyle {
  const slots: MapSlot[] = ['grid', ...range(LAYER_SLOT_COUNT), ...OVERLAY_SLOTS];
  const anchors = slots.map((slot): BackgroundLayerSpecification => ({
    id: getAnchorId(slot),
    type: 'background',
    layout: { visibility: 'none' },
  }));
  return {
    version: 8,
    sources: {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
      ...anchors,
    ],
  };
}
