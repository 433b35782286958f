import throttle from 'lodash/throttle';
import { useEffect } from 'react';

import {
  CAMERA_ANIMATION_MS,
  computeOffsetFromCenterPt,
  SURVEY_ZOOM,
  toLngLat,
} from '@/domain/map/camera';
import { useServices } from '@/hooks/useServices';

import { useMap, useMapState } from './useMap';

/** Measurement noise within this distance does not keep the map moving. */
const DEAD_ZONE_PT = 6;

const FOLLOW_INTERVAL_MS = 1.5 * CAMERA_ANIMATION_MS;

/** From further out, following starts by zooming in. */
const MIN_START_ZOOM = 15;

/** Keeps the position at the centre of the map while follow mode is on, without rendering. */
export function useFollowPosition(): void {
  const map = useMap();
  const { store } = useServices().positioning;
  const isFollowing = useMapState((state) => state.isFollowing);

  useEffect(() => {
    if (!isFollowing) {
      return undefined;
    }
    let isFirstPosition = true;
    function centerOnPosition(): void {
      const { position } = store.getState();
      const { camera, isFollowing: isStillFollowing } = map.store.getState();
      if (!position || !isStillFollowing) {
        return;
      }
      const center = toLngLat(position.coordinate);
      if (isFirstPosition || computeOffsetFromCenterPt(camera, center) > DEAD_ZONE_PT) {
        const zoom = isFirstPosition && camera.zoom < MIN_START_ZOOM ? SURVEY_ZOOM : camera.zoom;
        map.moveCamera({ center, zoom }, { keepsFollowing: true });
      }
      isFirstPosition = false;
    }
    // An interrupted animation would leave the map at an intermediate zoom.
    const followPosition = throttle(centerOnPosition, FOLLOW_INTERVAL_MS);
    const unsubscribe = store.subscribe(followPosition);
    followPosition();
    return () => {
      unsubscribe();
      followPosition.cancel();
    };
  }, [isFollowing, map, store]);
}
