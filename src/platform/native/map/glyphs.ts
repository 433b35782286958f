import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import range from 'lodash/range';

import { MAP_FONT } from '@/domain/map/styleFilters';

import { getDocumentFile, getDocumentUri, prepareTargetFile } from '../documentPaths';

const GLYPHS_DIRECTORY = 'glyphs';
const COMPLETION_MARKER_PATH = `${GLYPHS_DIRECTORY}/complete`;
const RANGE_SIZE = 256;

/** Latin-1, Latin Extended (œ) and punctuation (’, €), by first code point. */
const BUNDLED_RANGES: Partial<Record<number, number>> = {
  0: require('../../../assets/glyphs/0-255.pbf'),
  256: require('../../../assets/glyphs/256-511.pbf'),
  8192: require('../../../assets/glyphs/8192-8447.pbf'),
};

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
    const assetModule = BUNDLED_RANGES[firstCodePoint];
    if (assetModule !== undefined) {
      const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
      file.write(await new File(localUri ?? uri).bytes());
    }
  }
  getDocumentFile(COMPLETION_MARKER_PATH).create({ overwrite: true });
}
