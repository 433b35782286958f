import { v4 as createUuid } from 'uuid';

/** One subdirectory for each layer, with the user's photos, sketches and rasters directly in it. */
export const LAYERS_DIRECTORY = 'layers';

/** One subdirectory for each layer, with files that can be rebuilt: map sources and thumbnails. */
export const LAYER_CACHES_DIRECTORY = 'layer-caches';

/** Emptied at start-up. */
export const TEMPORARY_DIRECTORY = 'temporary';

export function getLayerDirectory(layerId: string): string {
  return `${LAYERS_DIRECTORY}/${layerId}`;
}

export function getLayerFilePath(layerId: string, fileName: string): string {
  return `${getLayerDirectory(layerId)}/${fileName}`;
}

export function getLayerCacheDirectory(layerId: string): string {
  return `${LAYER_CACHES_DIRECTORY}/${layerId}`;
}

/** Returns an unused path, for a file or a directory. */
export function createTemporaryPath(): string {
  return `${TEMPORARY_DIRECTORY}/${createUuid()}`;
}
