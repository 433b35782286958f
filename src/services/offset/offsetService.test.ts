import { SIMULATED_RANGEFINDER_ENDPOINT } from '@dev/fakes/createSimulatedRangefinder';
import { startInstrumentSurvey } from '@tests/support/instrumentFixture';
import { readDrafts } from '@tests/support/surveyFixture';

import { updateProjectSettings } from '@/services/projects/updateProjectSettings';

async function startOffsetLine() {
  const survey = await startInstrumentSurvey({
    ...SIMULATED_RANGEFINDER_ENDPOINT,
    kind: 'rangefinder',
  });
  const { context, projectId } = survey;
  await context.recording.startDraft({ projectId, geometryType: 'line', inputMode: 'offset' });
  return {
    ...survey,
    rangefinder: context.platform.rangefinder,
    getObservations: () => context.offset.store.getState().observations,
  };
}

test('a double tap on Accept adds one offset vertex', async () => {
  const { context, projectId, rangefinder } = await startOffsetLine();
  rangefinder.sendShot(20, 90);

  await Promise.all([context.offset.acceptOffset(), context.offset.acceptOffset()]);

  expect(await readDrafts(context, projectId)).toMatchObject([
    { vertices: [{ origin: 'offset' }] },
  ]);
});

test('a shot from a rejected position is refused', async () => {
  const { context, emitPosition, rangefinder, getObservations } = await startOffsetLine();
  emitPosition(0, 3);

  rangefinder.sendShot(20, 90);

  expect(getObservations()).toEqual([]);
  expect(context.platform.feedback.playedTones.at(-1)).toBe('refusal');
});

test('a shot outside Offset mode is ignored', async () => {
  const { context, rangefinder, getObservations } = await startOffsetLine();
  await context.recording.setInputMode('gnss');

  rangefinder.sendShot(20, 90);

  expect(getObservations()).toEqual([]);
});

test('an average replaces the station of the last shot', async () => {
  const { context, project, rangefinder, getObservations } = await startOffsetLine();
  rangefinder.sendShot(20, 90);
  context.averaging.startAverage(project);
  context.platform.operator.emitEpochs(6);

  context.offset.acceptStationAverage();

  expect(getObservations()[0]?.station.measurement?.sampleCount).toBe(6);
});

test('an instrument height that is set after a shot applies to that shot', async () => {
  const { context, rangefinder, getObservations } = await startOffsetLine();
  const [{ id: deviceId }] = context.devices.store
    .getState()
    .devices.filter(({ kind }) => kind === 'rangefinder');
  rangefinder.sendShot(20, 90);

  await context.offset.setInstrumentHeight(deviceId, 1.6);

  expect(getObservations()[0]?.shot.instrumentHeightM).toBe(1.6);
});

test('a setting that changes during the connection applies to the next shot', async () => {
  const { context, device, rangefinder, getObservations } = await startOffsetLine();
  rangefinder.sendShot(20, 90);
  await context.devices.updateDevice(device.id, { settings: { isDeclinationApplied: true } });

  rangefinder.sendShot(20, 90);

  expect(getObservations()).toMatchObject([{ shot: { isAzimuthTrue: true } }]);
});

test('recomputing an offset vertex with the geoid of its measurement keeps its Z', async () => {
  const { context, project, projectId, device, rangefinder } = await startOffsetLine();
  const raf20Project = { ...project, geoidId: 'RAF20' };
  const readZ = async () => (await readDrafts(context, projectId))[0]?.vertices[0]?.coordinate[2];
  await context.positioning.setProject(raf20Project);
  await context.offset.setInstrumentHeight(device.id, 1.6);
  rangefinder.sendShot(500, 90);
  await context.offset.acceptOffset();
  const measuredZ = await readZ();

  await updateProjectSettings(context, projectId, raf20Project);

  expect(await readZ()).toBeCloseTo(measuredZ ?? NaN, 4);
});
