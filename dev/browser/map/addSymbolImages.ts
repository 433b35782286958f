import { Asset } from 'expo-asset';
import type { Map as MapLibreMap } from 'maplibre-gl';

import { symbolAssets } from '@/assets/symbols/symbolAssets';

export async function addSymbolImages(map: MapLibreMap, signal: AbortSignal): Promise<void> {
  await Promise.all(
    Object.entries(symbolAssets).map(async ([symbol, asset]) => {
      const image = await map.loadImage(Asset.fromModule(asset).uri);
      if (!signal.aborted) {
        map.addImage(symbol, image.data, { sdf: true });
      }
    }),
  );
}
