import type { ReactElement, ReactNode } from 'react';

import { OverlayHost } from '@/components/shared/OverlayHost';
import { MapContext } from '@/contexts/MapContext';
import type { Bounds } from '@/domain/geometry/types';
import { useMapController } from '@/hooks/map/useMapController';

interface MapProviderProps {
  initialBounds: Bounds | null;
  children: ReactNode;
}

export function MapProvider({ initialBounds, children }: MapProviderProps): ReactElement {
  return (
    <MapContext value={useMapController(initialBounds)}>
      <OverlayHost>{children}</OverlayHost>
    </MapContext>
  );
}
