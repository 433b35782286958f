import { setTimeout } from 'node:timers/promises';

import { DEFAULT_TRACK_SETTINGS, type Track, type TrackPoint } from '@/domain/tracks/types';
import { DEFAULT_EXPORT_SETTINGS } from '@/services/export/types';
import { deleteProject } from '@/services/projects/deleteProject';
import { listTrackPoints, listTracks } from '@/storage/tracks/trackRepository';
import { connectSimulatedReceiver } from '@dev/fakes/connectSimulatedReceiver';
import { walkInDirection } from '@dev/fakes/operatorCommands';
import { insertTestProject } from '@tests/support/builders';
import { createTestContext, type TestContext } from '@tests/support/createTestContext';

import { exportTrack } from './exportTrack';

async function startLogging(context: TestContext): Promise<Track> {
  const project = await insertTestProject(context);
  await context.preferences.updatePreferences({
    trackSettings: { ...DEFAULT_TRACK_SETTINGS, intervalSec: 1 },
  });
  await context.tracks.startTrack(project.id);
  // The foreground watch starts asynchronously.
  await setTimeout(0);
  const { session } = context.tracks.store.getState();
  if (!session) {
    throw new Error('startTrack opened no session');
  }
  return session.track;
}

async function walkEpochs(
  { platform: { operator } }: TestContext,
  epochCount: number,
): Promise<void> {
  walkInDirection(operator, 90, 100);
  operator.emitEpochs(epochCount);
  await setTimeout(0);
}

function readPoints({ database }: TestContext, track: Track): Promise<TrackPoint[]> {
  return database.read((session) => listTrackPoints(session, track.id, 0, 100));
}

test('commits each point once, with no project open', async () => {
  const context = await createTestContext();
  const track = await startLogging(context);

  await walkEpochs(context, 3);

  expect(await readPoints(context, track)).toHaveLength(3);
});

test('logs every location of a delayed batch in one segment', async () => {
  const context = await createTestContext();
  context.platform.backgroundLocation.store.setState({ batchSize: 4 });
  const track = await startLogging(context);

  await walkEpochs(context, 4);

  expect((await readPoints(context, track)).map((point) => point.startsSegment)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('logs in the foreground when the system refuses the background task', async () => {
  const context = await createTestContext();
  context.platform.backgroundLocation.store.setState({ isAllowed: false });
  await startLogging(context);

  await walkEpochs(context, 2);

  expect(context.tracks.store.getState().session).toMatchObject({
    runsInBackground: false,
    totals: { pointCount: 2 },
  });
});

test("logs none of the phone's locations while a receiver is selected", async () => {
  const context = await createTestContext();
  await connectSimulatedReceiver(context);
  const track = await startLogging(context);

  await walkEpochs(context, 4);

  expect(new Set((await readPoints(context, track)).map((point) => point.fixType))).toEqual(
    new Set(['rtkFixed']),
  );
});

test('refuses to start when location is denied', async () => {
  const context = await createTestContext();
  context.platform.location.setAccess('denied');

  await expect(startLogging(context)).rejects.toMatchObject({
    code: 'tracks.errors.locationRequired',
  });
});

test('a second start creates no second track', async () => {
  const context = await createTestContext();
  const { projectId } = await startLogging(context);

  await context.tracks.startTrack(projectId);

  expect(await context.database.read((session) => listTracks(session, projectId))).toHaveLength(1);
});

test('stores the points of a failed write with the next point', async () => {
  const context = await createTestContext();
  const track = await startLogging(context);
  context.platform.writeFaults.failWrites();
  await walkEpochs(context, 2);

  context.platform.writeFaults.restoreWrites();
  await walkEpochs(context, 1);

  expect(await readPoints(context, track)).toHaveLength(3);
});

test('resumes in a new segment after a kill', async () => {
  const killedContext = await createTestContext();
  const track = await startLogging(killedContext);
  await walkEpochs(killedContext, 2);
  const context = await killedContext.reopen();

  await context.tracks.resumeTrack(track.id);
  await walkEpochs(context, 2);

  expect((await readPoints(context, track)).map((point) => point.startsSegment)).toEqual([
    true,
    false,
    true,
    false,
  ]);
});

test('ending a track stops the background task', async () => {
  const context = await createTestContext();
  const track = await startLogging(context);

  await context.tracks.endTrack(track.id);

  expect(context.platform.backgroundLocation.store.getState().notification).toBeNull();
});

test('deleting its project stops a track', async () => {
  const context = await createTestContext();
  const track = await startLogging(context);

  await deleteProject(context, track.projectId);
  await walkEpochs(context, 1);

  expect(context.tracks.store.getState().session).toBeNull();
});

test('exports a line with its length and duration', async () => {
  const context = await createTestContext();
  const track = await startLogging(context);
  await walkEpochs(context, 6);

  const { path } = await exportTrack(context, {
    trackId: track.id,
    settings: DEFAULT_EXPORT_SETTINGS,
    includesPoints: false,
  });

  const text = new TextDecoder().decode(await context.platform.files.readBytes(path));
  expect(JSON.parse(text).features).toMatchObject([
    {
      geometry: { type: 'MultiLineString' },
      properties: { name: 'Track 1', length_m: 7, duration_s: 5 },
    },
  ]);
});

test('a GPX export gives the time of each track point', async () => {
  const context = await createTestContext();
  const track = await startLogging(context);
  await walkEpochs(context, 2);
  const settings = { ...DEFAULT_EXPORT_SETTINGS, formatId: 'gpx' as const };

  const { path } = await exportTrack(context, {
    trackId: track.id,
    settings,
    includesPoints: false,
  });

  const text = new TextDecoder().decode(await context.platform.files.readBytes(path));
  const expectedTimes = (await readPoints(context, track)).map((point) => point.measuredAt);
  expect(text.match(/(?<=<time>)[^<]+/g)).toEqual(expectedTimes);
});
