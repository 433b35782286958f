import type { Asset } from 'expo-asset';

export async function fetchAssetBytes({ name, uri }: Asset): Promise<Uint8Array> {
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`The asset with name=${name} returned status=${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}
