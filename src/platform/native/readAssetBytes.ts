import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAssetBytes(asset: Asset): Promise<Uint8Array> {
  // A release build needs no network here: Android copies its raw resource to the cache
  // directory, and iOS returns the file in the app bundle.
  const { localUri } = await asset.downloadAsync();
  if (!localUri) {
    throw new Error(`The asset with name=${asset.name} has no localUri`);
  }
  return new File(localUri).bytes();
}
