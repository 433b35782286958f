import { getGeoidAsset } from '@/assets/geoids/getGeoidAsset';
import type { GeoidAssets } from '@/platform/geoidAssets';

import { fetchAssetBytes } from './fetchAssetBytes';

export function createBrowserGeoidAssets(): GeoidAssets {
  return { readBytes: (geoidId) => fetchAssetBytes(getGeoidAsset(geoidId)) };
}
