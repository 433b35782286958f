import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';

export function useSetTileCacheLimit(): ServiceMutation<number> {
  return useServiceMutation(async ({ platform, preferences }, tileCacheLimitBytes) => {
    await platform.mapTiles.setTileCacheLimit(tileCacheLimitBytes);
    await preferences.updatePreferences({ tileCacheLimitBytes });
  });
}

export function useClearTileCache(): ServiceMutation<void> {
  return useServiceMutation(({ platform }) => platform.mapTiles.clearTileCache());
}
