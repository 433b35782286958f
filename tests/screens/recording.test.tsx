import { fireEvent, screen } from '@testing-library/react-native';
import { expectGridOffset } from '@tests/support/lambertGrid';
import { openSurvey, recordVertex } from '@tests/support/openSurvey';
import { flushPendingWork, openProject, pressButton, typeText } from '@tests/support/renderApp';
import { readDrafts } from '@tests/support/surveyFixture';

test('offers to resume a line after a kill', async () => {
  const { app, project } = await openSurvey();
  await pressButton('Record line');
  await recordVertex(app, 0, 0);
  await recordVertex(app, 12, 0);

  await app.restart();
  await openProject(project.name);
  await pressButton('Resume');

  expect(await screen.findByLabelText('Length: 12.00 m')).toBeOnTheScreen();
});

test('keeps an accepted point through a failed write, and opens its form after Retry', async () => {
  const { app, projectId } = await openSurvey();
  await pressButton('Record point');
  await app.emitEpochs(6);
  app.platform.writeFaults.failWrites();
  await pressButton('Accept');
  await screen.findByText('Not saved yet');
  app.platform.writeFaults.restoreWrites();

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(await readDrafts(app.services, projectId)).toMatchObject([
    { vertices: [{ measurement: { sampleCount: 6 } }] },
  ]);
});

test('asks before it finishes a surface that crosses itself', async () => {
  const { app } = await openSurvey();
  await pressButton('Record surface');
  await recordVertex(app, 0, 0);
  await recordVertex(app, 10, 10);
  await recordVertex(app, 10, 0);
  await recordVertex(app, 0, 10);

  await pressButton('Finish');

  expect(await screen.findByRole('button', { name: 'Correct it' })).toBeOnTheScreen();
});

test('the offer to discard a line is withdrawn once Finish completes', async () => {
  const { app } = await openSurvey();
  await pressButton('Record line');
  await recordVertex(app, 0, 0);
  await recordVertex(app, 12, 0);

  fireEvent.press(screen.getByRole('button', { name: 'Finish' }));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await flushPendingWork();

  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
});

test('digitizes a point from typed coordinates while location is denied', async () => {
  const { app, projectId } = await openSurvey(({ platform }) =>
    platform.location.setAccess('denied'),
  );
  await pressButton('Digitize');
  await pressButton('Type coordinates');
  await typeText('X', '700 012,5');
  await typeText('Y', '6600034.25');

  await pressButton('Apply');

  const [draft] = await readDrafts(app.services, projectId);
  expectGridOffset(draft?.vertices[0]?.coordinate, 12.5, 34.25);
});

test('keeps the screen awake only while a tool is open', async () => {
  const { app } = await openSurvey();
  const getWakeLockCount = () => app.platform.system.store.getState().wakeLockCount;

  await pressButton('Record line');
  expect(getWakeLockCount()).toBe(1);
  await pressButton('Close');

  expect(getWakeLockCount()).toBe(0);
});
