import { startInstrumentSurvey } from '@tests/support/instrumentFixture';
import { convertFromGridOffset } from '@tests/support/lambertGrid';
import { buildGridVertex, readDrafts, readSavedFeatures } from '@tests/support/surveyFixture';

import type { KeptReading } from '@/domain/detector/depths';
import { LOCATOR_ENDPOINT } from '@/domain/devices/endpoints';

import { setVertexDepth } from './setVertexDepth';

const REJECTED_ACCURACY_M = 3;

async function startLocating() {
  const survey = await startInstrumentSurvey({ ...LOCATOR_ENDPOINT, kind: 'detector' });
  const { context, projectId } = survey;
  const { detector, recording, platform } = context;

  async function sendReading(depthM: number): Promise<void> {
    await platform.locator.sendReading(depthM);
    await detector.flush();
  }

  async function keepReading(depthM: number): Promise<KeptReading> {
    survey.emitPosition(0, REJECTED_ACCURACY_M);
    await sendReading(depthM);
    const [keptReading] = detector.store.getState().keptReadings;
    if (!keptReading) {
      throw new Error(`The reading with depthM=${depthM} was not kept`);
    }
    return keptReading;
  }

  return {
    ...survey,
    sendReading,
    keepReading,
    playedTones: platform.feedback.playedTones,
    startLine: () => recording.startDraft({ projectId, geometryType: 'line', inputMode: 'gnss' }),
    readPoints: () => readSavedFeatures(context, survey.valves.id),
    readDraftDepths: async () =>
      (await readDrafts(context, projectId))[0]?.vertices.map(({ reading }) => reading?.depthM),
  };
}

test('a reading records a point at the current position', async () => {
  const { emitPosition, sendReading, readPoints } = await startLocating();
  emitPosition(7);

  await sendReading(0.85);

  const [point] = await readPoints();
  expect(point?.vertices[0]?.reading).toMatchObject({
    depthM: 0.85,
    currentMA: 12,
    frequencyHz: 8192,
  });
  expect(point?.vertices[0]?.coordinate[0]).toBeCloseTo(convertFromGridOffset(7, 0)[0], 7);
});

test('a recorded reading plays the confirmation', async () => {
  const { sendReading, playedTones } = await startLocating();

  await sendReading(0.85);

  expect(playedTones).toEqual(['confirmation']);
});

test('a reading that arrives while the line closes is saved as a point', async () => {
  const { context, startLine, readPoints } = await startLocating();
  await startLine();
  let releaseDatabase = () => {};
  void context.database.read(() => new Promise<void>((resolve) => (releaseDatabase = resolve)));
  const appending = context.recording.appendVertex(buildGridVertex(20, 0));
  const closing = context.recording.pauseDraft();

  await context.platform.locator.sendReading(0.85);
  releaseDatabase();
  await Promise.all([appending, closing, context.detector.flush()]);

  const points = await readPoints();
  expect(points.map(({ vertices }) => vertices[0]?.reading?.depthM)).toEqual([0.85]);
});

test('readings add vertices to the line in progress', async () => {
  const { startLine, emitPosition, sendReading, readDraftDepths } = await startLocating();
  await startLine();

  await sendReading(0.8);
  emitPosition(5);
  await sendReading(1.1);

  expect(await readDraftDepths()).toEqual([0.8, 1.1]);
});

test('a reading completes the automatic vertex of the same epoch', async () => {
  const { context, emitPosition, startLine, sendReading, readDraftDepths } = await startLocating();
  await startLine();
  context.recording.optionStore.setState({ automaticInterval: { type: 'time', seconds: 1 } });
  emitPosition(5);

  await sendReading(0.8);

  expect(await readDraftDepths()).toEqual([0.8]);
});

test('a reading without an accepted position is refused and records nothing', async () => {
  const { keepReading, readPoints, playedTones } = await startLocating();

  await keepReading(0.85);

  expect(playedTones.at(-1)).toBe('refusal');
  expect(await readPoints()).toEqual([]);
});

test('a kept reading survives a kill', async () => {
  const { context, keepReading } = await startLocating();
  const keptReading = await keepReading(0.85);

  const { detector } = await context.reopen();

  expect(detector.store.getState().keptReadings).toEqual([keptReading]);
});

test('a reading that cannot be written is kept', async () => {
  const { context, sendReading } = await startLocating();
  context.platform.writeFaults.failWrites();

  await sendReading(0.85);

  expect(context.detector.store.getState().keptReadings).toMatchObject([
    { reading: { depthM: 0.85 } },
  ]);
});

test('a double tap places a kept reading once', async () => {
  const { context, keepReading, emitPosition, readPoints } = await startLocating();
  const keptReading = await keepReading(0.85);
  emitPosition(0);

  await Promise.all([keptReading, keptReading].map(context.detector.placeAtPosition));

  expect(await readPoints()).toMatchObject([{ vertices: [{ reading: { depthM: 0.85 } }] }]);
});

test('a kept reading stays when it cannot be placed', async () => {
  const { context, keepReading } = await startLocating();
  const keptReading = await keepReading(0.85);

  await expect(context.detector.placeAtPosition(keptReading)).rejects.toThrow('stale or rejected');

  expect(context.detector.store.getState().keptReadings).toEqual([keptReading]);
});

test('a kept reading attaches to the last vertex', async () => {
  const { context, keepReading, startLine, readDraftDepths } = await startLocating();
  await startLine();
  await context.recording.appendVertex(buildGridVertex(3));

  await context.detector.attachToLastVertex(await keepReading(0.85));

  expect(await readDraftDepths()).toEqual([0.85]);
});

test('a discarded reading does not return after a restart', async () => {
  const { context, keepReading } = await startLocating();

  await context.detector.discardReading(await keepReading(0.85));

  expect((await context.reopen()).detector.store.getState().keptReadings).toEqual([]);
});

test('a typed depth replaces the measured one and keeps the signal', async () => {
  const { context, sendReading, readPoints } = await startLocating();
  await sendReading(0.85);
  const [point] = await readPoints();

  await setVertexDepth(context, { featureId: point?.id ?? NaN, vertexIndex: 0, depthM: 1.2 });

  expect(await readPoints()).toMatchObject([
    { vertices: [{ reading: { depthM: 1.2, currentMA: 12 } }] },
  ]);
});

test('a typed depth of 0 marks the vertex as not measured', async () => {
  const { context, sendReading, readPoints } = await startLocating();
  await sendReading(0.85);
  const [point] = await readPoints();

  await setVertexDepth(context, { featureId: point?.id ?? NaN, vertexIndex: 0, depthM: 0 });

  expect(await readPoints()).toMatchObject([{ vertices: [{ reading: { depthM: null } }] }]);
});
