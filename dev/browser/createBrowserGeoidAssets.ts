import { getGeoidAsset } from '@/assets/geoids/getGeoidAsset';
import type { GeoidAssets } from '@/platform/geoidAssets';

export function createBrowserGeoidAssets(): GeoidAssets {
  return {
    async readBytes(geoidId) {
      const response = await fetch(getGeoidAsset(geoidId).uri);
      if (!response.ok) {
        throw new Error(`The asset of geoidId=${geoidId} returned status=${response.status}`);
      }
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
