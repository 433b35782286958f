import type { FeatureId } from '@/domain/features/types';
import type { Layer } from '@/domain/layers/types';
import { computeMetresPerPoint } from '@/domain/map/camera';
import type { LngLat, MapPress } from '@/domain/map/types';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { findFeatureIdsAt } from '@/services/map/mapQueries';

import { useMap } from './useMap';

/** Passes a press to the tool that asked for it, or else selects what is under it. */
export function useMapPressHandler(layers: Layer[], canSelect: boolean): (lngLat: LngLat) => void {
  const map = useMap();
  const hitTest = useServiceMutation((services, press: MapPress) =>
    findFeatureIdsAt(services, layers, press),
  );

  function showHits(hitFeatureIds: FeatureId[], center: LngLat): void {
    const [nearestId, ...otherIds] = hitFeatureIds;
    if (nearestId === undefined) {
      map.closeTool();
      return;
    }
    if (otherIds.length === 0) {
      map.selectFeature(nearestId);
    } else {
      map.store.setState({
        activeToolId: 'featureChooser',
        selectedFeatureId: null,
        hitFeatureIds,
      });
    }
    // A panel shrinks the map around its centre.
    map.moveCamera({ center });
  }

  return (lngLat) => {
    const { camera, pressHandler } = map.store.getState();
    const press = { coordinate: lngLat, metresPerPoint: computeMetresPerPoint(camera) };
    if (pressHandler) {
      pressHandler(press);
    } else if (canSelect) {
      hitTest.run(press, (hitFeatureIds) => showHits(hitFeatureIds, lngLat));
    }
  };
}
