import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, useContext } from 'react';

export const BrowserMapContext = createContext<MapLibreMap | null>(null);

export function useBrowserMap(): MapLibreMap {
  const map = useContext(BrowserMapContext);
  if (!map) {
    throw new Error('useBrowserMap requires a BrowserMapView ancestor');
  }
  return map;
}
