import type { Coordinate } from '@/domain/geometry/types';
import type { GroundPosition } from '@/domain/position/types';
import { buildGroundPosition, convertFromGridOffset, LAMBERT_93 } from '@tests/support/lambertGrid';

import { createApproachDetector } from './approachDetector';
import { createGuide, getApproachZone, type Guidance } from './guidance';
import { createPointDesign } from './targets';

const SETTINGS = { crsCode: LAMBERT_93, geoidId: 'RAF20', stakeToleranceM: 0.1 };

function computeGuidance(coordinate: Coordinate, position: GroundPosition): Guidance | null {
  return createGuide(createPointDesign({ coordinate, heightReference: null }), SETTINGS)(position);
}

test('the deltas and the bearing lead from the position to the target, on the grid', () => {
  const guidance = computeGuidance(
    convertFromGridOffset(4, 3),
    buildGroundPosition(convertFromGridOffset(0, 0)),
  );

  expect(guidance).toMatchObject({
    eastM: expect.closeTo(4, 4),
    northM: expect.closeTo(3, 4),
    distanceM: expect.closeTo(5, 4),
    bearingDeg: expect.closeTo(53.13, 2),
  });
});

test('ground above the design height is a cut', () => {
  const guidance = computeGuidance([3, 46.5, 35], buildGroundPosition([3, 46.5, 35.12]));

  expect(guidance?.height).toEqual({ status: 'known', cutM: expect.closeTo(0.12, 6) });
});

test('cut and fill are withheld when the position is ellipsoidal and the target is not', () => {
  const position = buildGroundPosition([3, 46.5, 80], { heightReference: 'ellipsoid' });

  expect(computeGuidance([3, 46.5, 35], position)?.height.status).toBe('referencesDiffer');
});

test('a rejected position is never within the tolerance', () => {
  expect(getApproachZone(0.01, 0.1, false)).toBe('near');
});

test('noise on the edge of the tolerance signals one entry', () => {
  const detectEntry = createApproachDetector(0.1);

  const entries = [3, 0.9, 0.09, 0.11, 0.09].map((distanceM) => detectEntry(distanceM, true));

  expect(entries).toEqual([null, 'near', 'withinTolerance', null, null]);
});

test('a return to the tolerance after leaving it signals again', () => {
  const detectEntry = createApproachDetector(0.1);

  const entries = [0.05, 0.3, 0.05].map((distanceM) => detectEntry(distanceM, true));

  expect(entries).toEqual(['withinTolerance', null, 'withinTolerance']);
});
