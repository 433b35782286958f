import { buildGroundPosition, LAMBERT_93 } from '@tests/support/lambertGrid';

import type { GroundPosition } from '@/domain/position/types';

import { type AverageAction, countMissingSamples, createAverage, reduceAverage } from './average';

const THREE_SECONDS: AverageAction[] = Array(3).fill({ type: 'addSecond' });

function buildPositionAction(overrides: Partial<GroundPosition> = {}): AverageAction {
  return { type: 'addPosition', position: buildGroundPosition([3, 46.5, 200], overrides) };
}

function runAverage(...actions: AverageAction[]) {
  const settings = { crsCode: LAMBERT_93, avgMinSamples: 5, avgMaxSeconds: 3 };
  return actions.reduce(reduceAverage, createAverage(settings));
}

test('counts a rejected sample without averaging it', () => {
  const average = runAverage(
    buildPositionAction({ validation: { isAccepted: false, reason: 'accuracyAboveThreshold' } }),
  );

  expect(average).toMatchObject({ positions: [], rejectedCount: 1 });
});

test('takes no sample after the time limit', () => {
  const average = runAverage(buildPositionAction(), ...THREE_SECONDS, buildPositionAction());

  expect(average.isRunning).toBe(false);
  expect(countMissingSamples(average)).toBe(4);
});

test('keeps its samples and gains a full period on Continue after the time limit', () => {
  const average = runAverage(
    buildPositionAction(),
    ...THREE_SECONDS,
    { type: 'continue' },
    buildPositionAction(),
  );

  expect(average.positions).toHaveLength(2);
  expect(average.limitSeconds).toBe(6);
});

test('keeps its time limit on Continue after Stop', () => {
  expect(runAverage({ type: 'stop' }, { type: 'continue' }).limitSeconds).toBe(3);
});

test.each([{ sourceId: 'phone' }, { antennaHeightM: 1.8 }, { heightReference: 'ellipsoid' }])(
  'restarts after a change to %o',
  (change) => {
    const average = runAverage(
      buildPositionAction(),
      { type: 'addSecond' },
      buildPositionAction(change),
    );

    expect(average).toMatchObject({ positions: [change], elapsedSeconds: 0, wasRestarted: true });
  },
);

test('does not restart for a sample without a height', () => {
  const average = runAverage(
    buildPositionAction(),
    buildPositionAction({ coordinate: [3, 46.5], heightReference: null }),
  );

  expect(average.positions).toHaveLength(2);
});
