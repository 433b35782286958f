import { createContext } from 'react';

import type { MapController } from '@/services/map/mapController';

export const MapControllerContext = createContext<MapController | null>(null);
