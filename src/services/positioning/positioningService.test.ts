import { connectSimulatedReceiver } from '@dev/fakes/connectSimulatedReceiver';
import { createTestContext, type TestContext } from '@tests/support/createTestContext';

import { CATALYST_ENDPOINT } from '@/domain/devices/endpoints';
import { type GroundPosition, PHONE_SOURCE_ID } from '@/domain/position/types';
import { connectNewDevice } from '@/services/devices/connectNewDevice';

import type { PositioningProject } from './projectPipeline';

const PROJECT: PositioningProject = {
  geoidId: null,
  precisionThresholdM: 1,
  requiresRtkFixed: false,
};

/** Centipede's published example. PROJ with RAF20 gives the height 3.050 m. */
const RAF20_EXAMPLE = {
  coordinate: [-1.024687261, 45.988773737] as [number, number],
  ellipsoidalHeightM: 49.81495,
};

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterAll(() => jest.useRealTimers());

/** Does what the map does when it opens, and returns the list that collects the positions. */
async function openProject(context: TestContext, changes: Partial<PositioningProject> = {}) {
  const positions: GroundPosition[] = [];
  context.positioning.subscribeToPositions((position) => positions.push(position));
  context.positioning.acquirePositions();
  await context.positioning.setProject({ ...PROJECT, ...changes });
  await jest.advanceTimersByTimeAsync(0);
  return positions;
}

async function startWithPhone(changes?: Partial<PositioningProject>) {
  const context = await createTestContext();
  return { ...context, ...context.platform, positions: await openProject(context, changes) };
}

async function startWithReceiver(changes?: Partial<PositioningProject>) {
  const context = await createTestContext();
  const device = await connectSimulatedReceiver(context);
  return {
    ...context,
    ...context.platform,
    device,
    positions: await openProject(context, changes),
  };
}

describe('a receiver', () => {
  test('delivers one position for each epoch', async () => {
    const { operator, positions } = await startWithReceiver();

    operator.emitEpochs(10);

    expect(positions).toHaveLength(10);
    expect(positions[0]?.sample).toMatchObject({ fixType: 'rtkFixed', horizontalAccuracyM: 0.02 });
  });

  test('subtracts the antenna height and the geoid undulation', async () => {
    const { operator, positioning, device, positions } = await startWithReceiver({
      geoidId: 'RAF20',
    });
    await positioning.setAntennaHeight(device.id, 2);
    operator.update(RAF20_EXAMPLE);

    operator.emitEpochs();

    expect(positions[0]?.coordinate[2]).toBeCloseTo(1.05, 3);
  });

  test('subtracts no antenna height when the receiver already does', async () => {
    const { operator, devices, device, positions } = await startWithReceiver();
    await devices.updateDevice(device.id, {
      settings: { antennaHeightM: 2, isAntennaHeightApplied: true },
    });
    operator.update({ ellipsoidalHeightM: 100 });

    operator.emitEpochs();

    expect(positions[0]?.coordinate[2]).toBe(100);
  });

  test('set to ITRF is shifted south-west, against the drift of the plate', async () => {
    const { operator, devices, device, positions } = await startWithReceiver();
    await devices.updateDevice(device.id, { settings: { isItrf: true } });
    operator.update({ coordinate: [2, 47] });

    operator.emitEpochs();

    // 5e-6° is 0.38 m of longitude and 0.56 m of latitude.
    expect(positions[0]?.coordinate[0]).toBeLessThan(2 - 5e-6);
    expect(positions[0]?.coordinate[1]).toBeLessThan(47 - 5e-6);
  });

  test('is stale after 3 s without a sample', async () => {
    const { operator, positioning } = await startWithReceiver();
    operator.emitEpochs();

    await jest.advanceTimersByTimeAsync(3000);

    expect(positioning.store.getState().problem).toBe('stale');
    expect(positioning.getFreshPosition()).toBeNull();
  });

  test('is stale by the clock when timers are suspended', async () => {
    const { operator, positioning } = await startWithReceiver();
    operator.emitEpochs();

    jest.setSystemTime(Date.now() + 3000);

    expect(positioning.getFreshPosition()).toBeNull();
  });

  test('has no position from the first epoch without a fix', async () => {
    const { operator, positioning } = await startWithReceiver();
    operator.emitEpochs();

    operator.update({ fixType: 'none' });
    operator.emitEpochs();

    expect(positioning.getState().problem).toBe('noFix');
  });

  test('that is lost is not replaced by the phone', async () => {
    const { operator, receiver, positioning, positions } = await startWithReceiver();

    receiver.setPowered(false);
    operator.emitEpochs(3);

    expect(positions).toEqual([]);
    expect(positioning.getState().problem).toBe('receiverLost');
  });

  test('that is off stays selected after a restart', async () => {
    const { receiver, reopen, device } = await startWithReceiver();
    receiver.setPowered(false);

    const { positioning } = await reopen();

    expect(positioning.getState()).toMatchObject({
      source: { id: device.id },
      problem: 'receiverConnecting',
    });
  });
});

test('a Catalyst subtracts no antenna height by default', async () => {
  const context = await createTestContext();
  const { id } = await connectNewDevice(context, { ...CATALYST_ENDPOINT, kind: 'gnss' });
  await context.positioning.setAntennaHeight(id, 2);
  const positions = await openProject(context);
  context.platform.operator.update({ ellipsoidalHeightM: 100 });

  context.platform.operator.emitEpochs();

  expect(positions[0]?.coordinate[2]).toBe(100);
});

describe('the phone', () => {
  test('subtracts its own antenna height', async () => {
    const { operator, positioning, positions } = await startWithPhone();
    await positioning.setAntennaHeight(PHONE_SOURCE_ID, 1.25);
    operator.update({ ellipsoidalHeightM: 100 });

    operator.emitEpochs();

    expect(positions[0]?.coordinate[2]).toBe(98.75);
  });

  test.each([
    [4900, null],
    [5000, 'stale'],
  ])('%i ms after a sample has the problem %s', async (delayMs, expectedProblem) => {
    const { operator, positioning } = await startWithPhone();
    operator.emitEpochs();

    await jest.advanceTimersByTimeAsync(delayMs);

    expect(positioning.getState().problem).toBe(expectedProblem);
  });

  test('asks for the permission when first needed, not at launch', async () => {
    const firstLaunch = await createTestContext();
    const { location } = firstLaunch.platform;
    location.setAccess('undetermined');
    const context = await firstLaunch.reopen();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(location.store.getState().promptCount).toBe(0);

    await openProject(context);

    expect(location.store.getState().promptCount).toBe(1);
  });

  test.each([
    ['denied', 'locationDenied'],
    ['approximate', 'locationApproximate'],
    ['servicesOff', 'locationServicesOff'],
  ] as const)('measures nothing while access is %s', async (access, expectedProblem) => {
    const context = await createTestContext();
    context.platform.location.setAccess(access);
    const positions = await openProject(context);

    context.platform.operator.emitEpochs();

    expect(positions).toEqual([]);
    expect(context.positioning.getState().problem).toBe(expectedProblem);
  });

  test('starts when the user returns from granting access in the settings', async () => {
    const context = await createTestContext();
    const { location, system, operator } = context.platform;
    location.setAccess('denied');
    const positions = await openProject(context);

    system.setInForeground(false);
    location.setAccess('granted');
    system.setInForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    operator.emitEpochs();

    expect(positions).toHaveLength(1);
  });

  test('accepts and labels a mock location', async () => {
    const { operator, location, positions } = await startWithPhone();
    location.store.setState({ isMocked: true });

    operator.emitEpochs();

    expect(positions[0]).toMatchObject({
      instrumentName: 'Mock location',
      validation: { isAccepted: true },
    });
  });
});

describe('the open project', () => {
  test('queues samples until its geoid has loaded', async () => {
    const { operator, positioning, positions } = await startWithReceiver();

    const loading = positioning.setProject({ ...PROJECT, geoidId: 'RAF20' });
    operator.emitEpochs(2);
    await loading;

    expect(positions.map((position) => position.heightReference)).toEqual(['RAF20', 'RAF20']);
  });

  test('rejects a sample whose accuracy exceeds the threshold', async () => {
    const { operator, positions } = await startWithReceiver();
    operator.update({ horizontalAccuracyM: 3 });

    operator.emitEpochs();

    expect(positions[0]?.validation).toEqual({
      isAccepted: false,
      reason: 'accuracyAboveThreshold',
    });
  });

  test('rejects an accurate float sample when it requires RTK fixed', async () => {
    const { operator, positions } = await startWithReceiver({ requiresRtkFixed: true });
    operator.update({ fixType: 'rtkFloat' });

    operator.emitEpochs();

    expect(positions[0]?.validation).toEqual({ isAccepted: false, reason: 'rtkFixedRequired' });
  });

  test('plays the two crossing tones at least 2 s apart', async () => {
    const { operator, feedback } = await startWithReceiver();
    operator.update({ horizontalAccuracyM: 3 });
    operator.emitEpochs();
    operator.update({ horizontalAccuracyM: 0.02 });
    operator.emitEpochs();
    expect(feedback.playedTones).toEqual(['accuracyLost']);

    await jest.advanceTimersByTimeAsync(2000);
    operator.emitEpochs();

    expect(feedback.playedTones).toEqual(['accuracyLost', 'accuracyRestored']);
  });
});

test('the display store changes at most five times a second for a 20 Hz receiver', async () => {
  const { operator, positioning } = await startWithReceiver();
  const handleChange = jest.fn();
  positioning.store.subscribe(handleChange);

  for (let index = 0; index < 40; index++) {
    operator.emitEpochs();
    await jest.advanceTimersByTimeAsync(50);
  }

  expect(handleChange).toHaveBeenCalledTimes(10);
});
