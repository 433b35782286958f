import { connectSimulatedReceiver } from '@dev/fakes/connectSimulatedReceiver';
import { buildProjectSettings, insertTestFeature, insertTestLayer } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';
import { convertFromGridOffset } from '@tests/support/lambertGrid';
import { buildGridVertex, insertSurvey, readDrafts } from '@tests/support/surveyFixture';

import { appendAveragedVertex, measureVertex, snapDraftEnd } from './vertexSources';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterAll(() => jest.useRealTimers());

async function startLine() {
  const context = await createTestContext();
  const { project, projectId, valves } = await insertSurvey(context);
  const { operator, receiver, system } = context.platform;
  await connectSimulatedReceiver(context);
  context.positioning.acquirePositions();
  await context.positioning.setProject(project);
  await jest.advanceTimersByTimeAsync(0);
  operator.update({ coordinate: convertFromGridOffset(0, 0) });
  operator.emitEpochs(2);
  await context.recording.startDraft({ projectId, geometryType: 'line', inputMode: 'gnss' });
  return {
    context,
    projectId,
    valves,
    operator,
    receiver,
    system,
    getAverage: () => context.averaging.store.getState().average,
    readVertices: async () => (await readDrafts(context, projectId))[0]?.vertices ?? [],
  };
}

describe('an averaged vertex', () => {
  test('stores the number of samples that the panel shows', async () => {
    const { context, operator, readVertices } = await startLine();
    await measureVertex(context);
    operator.emitEpochs(7);

    await appendAveragedVertex(context);

    expect(await readVertices()).toMatchObject([{ measurement: { sampleCount: 7 } }]);
  });

  test('is not accepted below the minimum sample count', async () => {
    const { context, operator, readVertices } = await startLine();
    await measureVertex(context);
    operator.emitEpochs(4);

    await appendAveragedVertex(context);

    expect(await readVertices()).toEqual([]);
  });

  test('pauses its samples and its clock while the receiver is lost', async () => {
    const { context, operator, receiver, getAverage } = await startLine();
    await measureVertex(context);

    receiver.setPowered(false);
    operator.emitEpochs(5);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getAverage()).toMatchObject({ positions: [], elapsedSeconds: 0, isRunning: true });
  });

  test('restarts when the antenna height changes while the receiver is lost', async () => {
    const { context, operator, receiver, getAverage } = await startLine();
    await measureVertex(context);
    operator.emitEpochs(5);
    receiver.setPowered(false);

    await context.positioning.setAntennaHeight(context.positioning.getState().source.id, 1.8);
    await jest.advanceTimersByTimeAsync(200);

    expect(getAverage()).toMatchObject({ positions: [], wasRestarted: true });
  });

  test('restarts when a new threshold rejects its samples', async () => {
    const { context, operator, getAverage } = await startLine();
    await measureVertex(context);
    operator.update({ horizontalAccuracyM: 0.5 });
    operator.emitEpochs(5);

    await context.positioning.setProject(buildProjectSettings({ precisionThresholdM: 0.05 }));
    await jest.advanceTimersByTimeAsync(200);

    expect(getAverage()).toMatchObject({ positions: [], wasRestarted: true });
  });

  test('stops when the app goes to the background', async () => {
    const { context, system, getAverage } = await startLine();
    await measureVertex(context);

    system.setInForeground(false);

    expect(getAverage()?.isRunning).toBe(false);
  });
});

describe('a single vertex', () => {
  test('is added once when a sample arrives inside a double tap', async () => {
    const { context, operator, readVertices } = await startLine();
    context.recording.optionStore.setState({ averagesVertices: false });
    operator.walkTo(convertFromGridOffset(50, 0));

    await measureVertex(context);
    operator.emitEpochs(1);
    await measureVertex(context);

    expect(await readVertices()).toHaveLength(1);
  });

  test('is refused from a stale position', async () => {
    const { context } = await startLine();
    context.recording.optionStore.setState({ averagesVertices: false });

    await jest.advanceTimersByTimeAsync(3500);

    await expect(measureVertex(context)).rejects.toMatchObject({
      code: 'recording.errors.noPosition',
    });
  });
});

test('a walk of 14 m in steps of 1.4 m adds 3 automatic vertices at an interval of 5 m', async () => {
  const { context, operator, readVertices } = await startLine();
  context.recording.optionStore.setState({ automaticInterval: { type: 'distance', distanceM: 5 } });

  operator.walkTo(convertFromGridOffset(50, 0));
  operator.emitEpochs(10);
  await context.recording.pauseDraft();

  expect(await readVertices()).toHaveLength(3);
});

test('an automatic vertex never becomes the point that is interrupting its line', async () => {
  const { context, projectId, operator } = await startLine();
  context.recording.optionStore.setState({ automaticInterval: { type: 'distance', distanceM: 5 } });

  void context.recording.startDraft({ projectId, geometryType: 'point', inputMode: 'gnss' });
  operator.emitEpochs(2);
  await context.recording.pauseDraft();

  expect(await readDrafts(context, projectId)).toEqual([]);
});

describe('Snap end', () => {
  const VALVE = convertFromGridOffset(20, 0, 35.123);
  const VALVE_FEATURE = { geometry: { type: 'Point' as const, coordinates: VALVE } };

  test('copies X, Y and Z of the point near the live end exactly', async () => {
    const { context, valves, readVertices } = await startLine();
    await insertTestFeature(context, valves.id, VALVE_FEATURE);

    await snapDraftEnd(context, convertFromGridOffset(17, 3.9));

    expect(await readVertices()).toMatchObject([{ coordinate: VALVE, origin: 'snapped' }]);
  });

  test('falls back to the point near the last vertex', async () => {
    const { context, valves, readVertices } = await startLine();
    await insertTestFeature(context, valves.id, VALVE_FEATURE);
    await context.recording.appendVertex(buildGridVertex(18));

    await snapDraftEnd(context, convertFromGridOffset(100, 0));

    expect((await readVertices())[1]?.coordinate).toEqual(VALVE);
  });

  test('refuses a point beyond 5 m', async () => {
    const { context, valves } = await startLine();
    await insertTestFeature(context, valves.id, VALVE_FEATURE);

    await expect(snapDraftEnd(context, convertFromGridOffset(17, 4.1))).rejects.toThrow(
      'radiusM=5',
    );
  });

  test('ignores a hidden layer', async () => {
    const { context, projectId } = await startLine();
    const hiddenLayer = await insertTestLayer(context, projectId, { visible: false });
    await insertTestFeature(context, hiddenLayer.id, VALVE_FEATURE);

    await expect(snapDraftEnd(context, VALVE)).rejects.toThrow('radiusM=5');
  });
});
