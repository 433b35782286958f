import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { GeoidAssets } from '@/platform/geoidAssets';

const ASSET_DIRECTORY = join(__dirname, '../../src/assets/geoids');

export function createNodeGeoidAssets(): GeoidAssets {
  return {
    readBytes: (geoidId) => readFile(join(ASSET_DIRECTORY, `${geoidId.toLowerCase()}.geoid`)),
  };
}
