import omit from 'lodash/omit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Layer } from '@/domain/layers/types';
import type { Unsubscribe } from '@/platform/device';
import type { MapState } from '@/services/map/mapController';
import type { ServiceContext } from '@/services/ServiceContext';

import { type BackgroundStatus, startBackgroundLoader } from './backgroundLoader';

interface BackgroundState {
  isOnline: boolean;
  statusByLayerId: Record<string, BackgroundStatus>;
}

export interface BackgroundService {
  store: StoreApi<BackgroundState>;
  /** Keeps the status of an online background in `store`, for as long as the map shows it. */
  watchLayer(layer: Layer, mapStore: StoreApi<MapState>): Unsubscribe;
  /** The map never requests a failed tile again, so this mounts a new source. */
  reloadLayer(layerId: string): void;
  dispose(): void;
}

export function createBackgroundService(context: ServiceContext): BackgroundService {
  const { platform, preferences } = context;
  const store = createStore<BackgroundState>(() => ({ isOnline: true, statusByLayerId: {} }));
  const reloadersByLayerId = new Map<string, () => void>();

  function updateStatus(layerId: string, changes: BackgroundStatus): void {
    store.setState(({ statusByLayerId }) => ({
      statusByLayerId: {
        ...statusByLayerId,
        [layerId]: { ...statusByLayerId[layerId], ...changes },
      },
    }));
  }

  function watchLayer(layer: Layer, mapStore: StoreApi<MapState>): Unsubscribe {
    let abortController = new AbortController();

    function restartLoader(): void {
      abortController.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      const onChange = (changes: BackgroundStatus): void => {
        if (!signal.aborted) updateStatus(layer.id, changes);
      };
      onChange({ error: null });
      startBackgroundLoader(context, { layer, mapStore, signal, onChange }).catch(
        (error: unknown) => onChange({ error }),
      );
    }

    reloadersByLayerId.set(layer.id, restartLoader);
    restartLoader();
    return () => {
      abortController.abort();
      reloadersByLayerId.delete(layer.id);
      store.setState(({ statusByLayerId }) => ({
        statusByLayerId: omit(statusByLayerId, layer.id),
      }));
    };
  }

  const unsubscribeFromConnectivity = platform.network.subscribeToConnectivity((isOnline) => {
    const wasOnline = store.getState().isOnline;
    store.setState({ isOnline });
    if (isOnline && !wasOnline) reloadersByLayerId.forEach((reload) => reload());
  });

  // The map does not remember its cache limit between launches.
  platform.mapTiles
    .setTileCacheLimit(preferences.store.getState().tileCacheLimitBytes)
    .catch((error: unknown) => console.warn('Cannot set the tile cache limit', error));

  return {
    store,
    watchLayer,
    reloadLayer: (layerId) => reloadersByLayerId.get(layerId)?.(),
    dispose: unsubscribeFromConnectivity,
  };
}
