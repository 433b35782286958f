import { createContext } from 'react';

import type { MapController } from '@/services/map/mapController';

export const MapContext = createContext<MapController | null>(null);
