import type { ReactElement, ReactNode } from 'react';

import { DraftToolProvider } from '@/components/recording/DraftToolProvider';
import { OverlayHost } from '@/components/shared/OverlayHost';
import { MapControllerContext } from '@/contexts/MapControllerContext';
import type { Bounds } from '@/domain/geometry/types';
import { useMapController } from '@/hooks/map/useMapController';

interface MapScreenProviderProps {
  projectId: string;
  initialBounds: Bounds | null;
  children: ReactNode;
}

export function MapScreenProvider({
  projectId,
  initialBounds,
  children,
}: MapScreenProviderProps): ReactElement {
  return (
    <MapControllerContext value={useMapController(initialBounds)}>
      <DraftToolProvider projectId={projectId}>
        <OverlayHost>{children}</OverlayHost>
      </DraftToolProvider>
    </MapControllerContext>
  );
}
