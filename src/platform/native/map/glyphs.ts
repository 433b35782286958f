import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import range from 'lodash/range';

import { glyphAssets } from '@/assets/glyphs/glyphAssets';
import { MAP_FONT } from '@/domain/map/styleFilters';

import { getDocumentFile, getDocumentUri, prepareTargetFile } from '../documentPaths';

const GLYPHS_DIRECTORY = 'glyphs';
const COMPLETION_MARKER_PATH = `${GLYPHS_DIRECTORY}/complete`;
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
      const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
      file.write(await new File(localUri ?? uri).bytes());
    }
  }
  getDocumentFile(COMPLETION_MARKER_PATH).create({ overwrite: true });
}
