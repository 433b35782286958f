import { useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Bounds } from '@/domain/geometry/types';
import { computeFittingCamera, DEFAULT_CAMERA } from '@/domain/map/camera';
import { createMapController, type MapController } from '@/services/map/mapController';

/** Until its first layout, the share of the window's height that the map is taken to have. */
const MAP_HEIGHT_FRACTION = 0.65;

/** A project with data opens on its data, and an empty one follows the position. */
export function useMapController(initialBounds: Bounds | null): MapController {
  const frame = useSafeAreaFrame();
  const [map] = useState(() => {
    const size = { widthPt: frame.width, heightPt: frame.height * MAP_HEIGHT_FRACTION };
    const camera = initialBounds ? computeFittingCamera(initialBounds, size) : DEFAULT_CAMERA;
    return createMapController({ camera, size, isFollowing: initialBounds === null });
  });
  return map;
}
