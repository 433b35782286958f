import type { ReactElement, ReactNode } from 'react';

import { DraftToolProvider } from '@/components/recording/DraftToolProvider';
import { OverlayHost } from '@/components/shared/OverlayHost';
import { MapContext } from '@/contexts/MapContext';
import type { Bounds } from '@/domain/geometry/types';
import { useMapController } from '@/hooks/map/useMapController';

interface MapProviderProps {
  projectId: string;
  initialBounds: Bounds | null;
  children: ReactNode;
}

export function MapProvider({
  projectId,
  initialBounds,
  children,
}: MapProviderProps): ReactElement {
  return (
    <MapContext value={useMapController(initialBounds)}>
      <DraftToolProvider projectId={projectId}>
        <OverlayHost>{children}</OverlayHost>
      </DraftToolProvider>
    </MapContext>
  );
}
