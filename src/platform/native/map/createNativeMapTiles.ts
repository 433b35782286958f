import {
  LogManager,
  OfflineManager,
  TransformRequestManager,
} from '@maplibre/maplibre-react-native';
import escapeRegExp from 'lodash/escapeRegExp';

import type { MapTiles } from '@/platform/map';

import { installGlyphs } from './glyphs';

// MapLibre Native has no error event for a source: it only logs. iOS prefixes the message.
const SOURCE_ERROR_PATTERN = /Failed to load (?:tile \S+ for )?source (\S+): (.*)/;

export function createNativeMapTiles(): MapTiles {
  const listeners = new Set<(sourceId: string, reason: string) => void>();
  LogManager.onLog(({ message }) => {
    const [, sourceId, reason = ''] = SOURCE_ERROR_PATTERN.exec(message) ?? [];
    if (sourceId === undefined) {
      return false;
    }
    listeners.forEach((listener) => listener(sourceId, reason));
    return true;
  });

  return {
    subscribeToSourceErrors(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setRequestHeader({ id, urlPrefix, name, value }) {
      TransformRequestManager.addHeader({ id, match: `^${escapeRegExp(urlPrefix)}`, name, value });
    },
    removeRequestHeader: (id) => TransformRequestManager.removeHeader(id),
    setTileCacheLimit: (sizeBytes) => OfflineManager.setMaximumAmbientCacheSize(sizeBytes),
    clearTileCache: () => OfflineManager.clearAmbientCache(),
    installGlyphs,
  };
}
