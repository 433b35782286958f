import { insertTestFeature } from '@tests/support/builders';
import { createTestContext, type TestContext } from '@tests/support/createTestContext';
import { pickTestFiles } from '@tests/support/pickTestFiles';
import { buildGeoTags, buildTiff } from '@tests/support/rasterFiles';
import { insertSurvey } from '@tests/support/surveyFixture';
import once from 'lodash/once';

import { openArchive } from '@/services/archive/openArchive';
import { writeArchive } from '@/services/archive/writeArchive';
import { DEFAULT_EXPORT_SETTINGS } from '@/services/export/types';
import { deleteProject } from '@/services/projects/deleteProject';
import { duplicateProject } from '@/services/projects/duplicateProject';
import { stageRaster } from '@/services/rasters/stageRaster';
import { exportTrack } from '@/services/tracks/exportTrack';
import { saveFeatureAttributes } from '@/storage/features/featureMutations';
import { listTracks } from '@/storage/tracks/trackRepository';

import { listInconsistencies } from './support/inspectStorage';
import { startTrack, waitForQueuedWork, walkOneEpoch } from './support/surveyActions';

/** Returns a context for a long task, which calls `startOtherWork` after each of its reads. */
function interleaveReads(context: TestContext, startOtherWork: () => unknown): TestContext {
  const read: TestContext['database']['read'] = (task) =>
    context.database.read(task).finally(() => void startOtherWork());
  return { ...context, database: { ...context.database, read } };
}

describe('while a track logs points', () => {
  async function startLogging() {
    const context = await createTestContext();
    const { projectId } = await insertSurvey(context);
    await startTrack(context, projectId);
    const logPoint = jest.fn(() => walkOneEpoch(context));
    await logPoint();
    await logPoint();
    return {
      context,
      projectId,
      logPoint,
      taskContext: interleaveReads(context, logPoint),
      readTrack: async (id: string) =>
        (await context.database.read((session) => listTracks(session, id)))[0],
    };
  }

  test('a duplicate holds a track that can be resumed', async () => {
    const { context, taskContext, projectId, readTrack } = await startLogging();
    const copyId = await duplicateProject(taskContext, projectId);
    await context.tracks.endTrack((await readTrack(projectId)).id);
    const copiedTrack = await readTrack(copyId);

    await context.tracks.resumeTrack(copiedTrack.id);
    await walkOneEpoch(context);

    expect((await readTrack(copyId)).pointCount).toBe(copiedTrack.pointCount + 1);
  });

  test('a backup holds as many points as its track counts', async () => {
    const { context, taskContext, projectId } = await startLogging();

    const { path, sizeBytes } = await writeArchive(taskContext, {
      projectId,
      includesRasters: true,
    });

    const otherDevice = await createTestContext();
    await openArchive(otherDevice, {
      name: 'Test.jalon',
      sizeBytes,
      uri: context.platform.files.getUri(path),
    });
    expect(await listInconsistencies(otherDevice)).toEqual([]);
  });

  test('an export holds the points logged before it, and the track loses none', async () => {
    const { context, taskContext, projectId, logPoint, readTrack } = await startLogging();
    const { id: trackId } = await readTrack(projectId);

    const { path } = await exportTrack(taskContext, {
      trackId,
      settings: DEFAULT_EXPORT_SETTINGS,
      includesPoints: false,
    });
    await waitForQueuedWork();

    const { features } = JSON.parse(
      Buffer.from(await context.platform.files.readBytes(path)).toString(),
    );
    expect(features[0].geometry.coordinates.flat()).toHaveLength(2);
    expect((await readTrack(projectId)).pointCount).toBe(logPoint.mock.calls.length);
  });
});

test('a backup fails rather than omit a draft that is saved meanwhile', async () => {
  const context = await createTestContext();
  const { projectId, valves } = await insertSurvey(context);
  const draftId = await insertTestFeature(context, valves.id, { status: 'draft' });
  await context.database.write(({ query }) =>
    query("UPDATE projects SET updated_at = '2020-01-01T00:00:00.000Z'", []),
  );
  const saveDraft = once(() =>
    context.database.write((transaction) => saveFeatureAttributes(transaction, draftId, {})),
  );

  const archive = writeArchive(interleaveReads(context, saveDraft), {
    projectId,
    includesRasters: true,
  });

  await expect(archive).rejects.toMatchObject({ code: 'archive.errors.projectChanged' });
});

test('deleting a project cancels its raster import', async () => {
  const context = await createTestContext();
  const { tiler } = context.platform;
  const { projectId } = await insertSurvey(context);
  const contents = { 'ortho.tif': buildTiff({ tags: buildGeoTags() }) };
  const raster = await stageRaster(context, await pickTestFiles(context, contents));
  tiler.setOutcome('pending');
  const rasterImport = context.rasterImport.startImport({ projectId, raster });
  await waitForQueuedWork();

  const [outcome] = await Promise.allSettled([rasterImport, deleteProject(context, projectId)]);

  expect(outcome).toMatchObject({ reason: { code: 'common.errors.cancelled' } });
});
