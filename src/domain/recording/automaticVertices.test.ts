import { buildMeasurement, buildVertex } from '@tests/support/builders';
import { buildGroundPosition, convertFromGridOffset, LAMBERT_93 } from '@tests/support/lambertGrid';

import { isAutomaticVertexDue } from './automaticVertices';

const ORIGIN = convertFromGridOffset(0, 0);
const LAST_TIME = '2027-01-05T09:30:00.000Z';
const LAST_VERTEX = buildVertex(ORIGIN, {
  measurement: buildMeasurement({ measuredAt: LAST_TIME }),
});
const FIVE_METRES = { type: 'distance', distanceM: 5 } as const;
const FIVE_SECONDS = { type: 'time', seconds: 5 } as const;

test.each([
  [4.99, false],
  [5.01, true],
])('at %f m of a 5 m interval, due is %s', (eastM, expected) => {
  const position = buildGroundPosition(convertFromGridOffset(eastM, 0));

  expect(isAutomaticVertexDue(FIVE_METRES, LAST_VERTEX, position, LAMBERT_93)).toBe(expected);
});

test.each([
  [4000, false],
  [4990, true],
])('at %i ms of a 5 s interval, due is %s', (elapsedMs, expected) => {
  const position = buildGroundPosition(ORIGIN, {}, { timeMs: Date.parse(LAST_TIME) + elapsedMs });

  expect(isAutomaticVertexDue(FIVE_SECONDS, LAST_VERTEX, position, LAMBERT_93)).toBe(expected);
});

test('a rejected position is never due', () => {
  const position = buildGroundPosition(ORIGIN, {
    validation: { isAccepted: false, reason: 'rtkFixedRequired' },
  });

  expect(isAutomaticVertexDue(FIVE_METRES, null, position, LAMBERT_93)).toBe(false);
});
