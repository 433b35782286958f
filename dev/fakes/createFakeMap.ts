import type { MapTiles, MapViews, RequestHeader } from '@/platform/map';

export interface FakeMapTiles extends MapTiles {
  cache: { limitBytes: number | null; clearCount: number };
  getRequestHeaders(url: string): Record<string, string>;
  emitSourceError(sourceId: string, reason: string): void;
}

/** For the platforms that run without a screen. */
export const EMPTY_MAP_VIEWS: MapViews = {
  MapView: () => null,
  Source: () => null,
  DragHandle: () => null,
};

export function createFakeMapTiles(): FakeMapTiles {
  const listeners = new Set<(sourceId: string, reason: string) => void>();
  const headers = new Map<string, RequestHeader>();
  const cache: FakeMapTiles['cache'] = { limitBytes: null, clearCount: 0 };
  return {
    cache,
    getRequestHeaders: (url) =>
      Object.fromEntries(
        [...headers.values()]
          .filter((header) => url.startsWith(header.urlPrefix))
          .map((header) => [header.name, header.value]),
      ),
    emitSourceError: (sourceId, reason) =>
      listeners.forEach((listener) => listener(sourceId, reason)),
    subscribeToSourceErrors(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setRequestHeader: (header) => headers.set(header.id, header),
    removeRequestHeader: (id) => headers.delete(id),
    installGlyphs: async () => undefined,
    async setTileCacheLimit(sizeBytes) {
      cache.limitBytes = sizeBytes;
    },
    async clearTileCache() {
      cache.clearCount += 1;
    },
  };
}
