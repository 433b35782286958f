import { File } from 'expo-file-system';

import { getGeoidAsset } from '@/assets/geoids/getGeoidAsset';
import type { GeoidAssets } from '@/platform/geoidAssets';

export function createNativeGeoidAssets(): GeoidAssets {
  return {
    async readBytes(geoidId) {
      // A release build needs no network here: Android copies its raw resource to the cache
      // directory, and iOS returns the file in the app bundle.
      const { localUri } = await getGeoidAsset(geoidId).downloadAsync();
      if (!localUri) {
        throw new Error(`The asset of geoidId=${geoidId} has no localUri`);
      }
      return new File(localUri).bytes();
    },
  };
}
