import { useContext, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { MapControllerContext } from '@/contexts/MapControllerContext';
import type { MapPress } from '@/domain/map/types';
import { useServices } from '@/hooks/useServices';
import type { MapViews } from '@/platform/map';
import type { MapController, MapState } from '@/services/map/mapController';

/** Returns a value that never changes. */
export function useMap(): MapController {
  const map = useContext(MapControllerContext);
  if (!map) {
    throw new Error('useMap requires a MapControllerContext provider');
  }
  return map;
}

export function useMapState<Value>(selectValue: (state: MapState) => Value): Value {
  return useStore(useMap().store, selectValue);
}

export function useMapViews(): MapViews {
  return useServices().platform.mapViews;
}

/** Receives the presses on the map while the component is mounted. */
export function useMapPress(onPress: (press: MapPress) => void): void {
  const { store } = useMap();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    store.setState({ pressHandler: (press) => handlePress(press) });
    return () => store.setState({ pressHandler: null });
  }, [store]);
}
