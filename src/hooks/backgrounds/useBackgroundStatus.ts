import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isOnlineBackground } from '@/domain/backgrounds/onlineSources';
import { findWmsSource } from '@/domain/backgrounds/wmsRequests';
import type { Layer } from '@/domain/layers/types';
import { useMap } from '@/hooks/map/useMap';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/i18n/describeError';
import type { BackgroundStatus } from '@/services/backgrounds/backgroundLoader';

type BackgroundProblem =
  { kind: 'offline'; cause: string } | { kind: 'error'; cause: string; retry: () => void };

/** Loads an online background while the component is mounted. */
export function useBackgroundSource(layer: Layer): BackgroundStatus['source'] {
  const { backgrounds } = useServices();
  const mapStore = useMap().store;
  const watchLayer = useEffectEvent(() => backgrounds.watchLayer(layer, mapStore));
  // A new name, order or opacity must not load the tiles again.
  const serviceKey = JSON.stringify(findWmsSource(layer));
  useEffect(() => watchLayer(), [layer.id, serviceKey]);
  return useStore(backgrounds.store, (state) => state.statusByLayerId[layer.id]?.source);
}

/** Returns `null` for a layer that works or that needs no network. */
export function useBackgroundProblem(layer: Layer): BackgroundProblem | null {
  const { t } = useTranslation();
  const { backgrounds } = useServices();
  const isOnline = useStore(backgrounds.store, (state) => state.isOnline);
  const error = useStore(backgrounds.store, (state) => state.statusByLayerId[layer.id]?.error);
  if (!layer.visible || !isOnlineBackground(layer)) {
    return null;
  }
  if (!isOnline) {
    return { kind: 'offline', cause: t('backgrounds.status.cachedOnly') };
  }
  return error
    ? {
        kind: 'error',
        cause: describeError(t, error),
        retry: () => backgrounds.reloadLayer(layer.id),
      }
    : null;
}
