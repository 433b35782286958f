import { Asset } from 'expo-asset';
import range from 'lodash/range';

import { glyphAssets } from '@/assets/glyphs/glyphAssets';
import { MAP_FONT } from '@/domain/map/styleFilters';

import { getDocumentFile, getDocumentUri, prepareTargetFile } from '../documentPaths';
import { readAssetBytes } from '../readAssetBytes';

const GLYPHS_DIRECTORY = 'glyphs';
/** It names the font, so that an update which changes the font installs the new glyphs. */
const COMPLETION_MARKER_PATH = `${GLYPHS_DIRECTORY}/${MAP_FONT}.complete`;
const RANGE_SIZE = 256;

export function getGlyphUrlTemplate(): string {
  return `${getDocumentUri(GLYPHS_DIRECTORY)}/{fontstack}/{range}.pbf`;
}

/** A missing range blanks a whole tile, so each range that is not bundled gets an empty file. */
export async function installGlyphs(): Promise<void> {
  if (getDocumentFile(COMPLETION_MARKER_PATH).exists) {
    return;
  }
  for (const firstCodePoint of range(0, RANGE_SIZE * RANGE_SIZE, RANGE_SIZE)) {
    const rangeName = `${firstCodePoint}-${firstCodePoint + RANGE_SIZE - 1}`;
    const file = prepareTargetFile(`${GLYPHS_DIRECTORY}/${MAP_FONT}/${rangeName}.pbf`);
    file.create({ overwrite: true });
    const assetModule = glyphAssets[firstCodePoint];
    if (assetModule !== undefined) {
      file.write(await readAssetBytes(Asset.fromModule(assetModule)));
    }
  }
  getDocumentFile(COMPLETION_MARKER_PATH).create({ overwrite: true });
}
