import { getGeoidAsset } from '@/assets/geoids/getGeoidAsset';
import type { GeoidAssets } from '@/platform/geoidAssets';

import { readAssetBytes } from './readAssetBytes';

export function createNativeGeoidAssets(): GeoidAssets {
  return { readBytes: (geoidId) => readAssetBytes(getGeoidAsset(geoidId)) };
}
