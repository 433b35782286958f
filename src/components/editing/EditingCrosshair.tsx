import type { ReactElement } from 'react';

import { MapCrosshair } from '@/components/map/MapCrosshair';
import { useDraftToolState } from '@/hooks/recording/useDraftToolStore';

export function EditingCrosshair(): ReactElement | null {
  const isMovingVertex = useDraftToolState((state) => state.isMovingVertex);
  return isMovingVertex ? <MapCrosshair /> : null;
}
