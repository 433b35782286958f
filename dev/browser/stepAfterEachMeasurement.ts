import { solveGeodesicDirect } from '@/domain/geodesy/geodesic';
import type { Unsubscribe } from '@/platform/device';

import type { BrowserPlatform } from './createBrowserPlatform';

const STEP_LENGTH_M = 6;
const TURN_DEG = 50;

/**
 * Moves the operator around a circle, one step after each confirmed measurement, so that a line or
 * a surface has a size without the simulator panel. It ends once anything else moves the operator.
 */
export function stepAfterEachMeasurement({ operator, feedback }: BrowserPlatform): Unsubscribe {
  let { coordinate } = operator.store.getState();
  let azimuthDeg = 0;
  return feedback.subscribeToHaptics((effect) => {
    if (effect === 'success' && operator.store.getState().coordinate === coordinate) {
      coordinate = solveGeodesicDirect(coordinate, azimuthDeg, STEP_LENGTH_M);
      azimuthDeg += TURN_DEG;
      operator.update({ coordinate });
    }
  });
}
