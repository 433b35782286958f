import { insertCompleteProject } from '@tests/support/completeProject';
import { createTestContext, type TestContext } from '@tests/support/createTestContext';

import { describeError } from '@/i18n/describeError';
import { writeArchive } from '@/services/archive/writeArchive';

import {
  listFilePaths,
  listInconsistencies,
  listOrphans,
  readUserData,
} from './support/inspectStorage';
import { runReferenceSurvey } from './support/runReferenceSurvey';
import { formatPointCollection, importGeoJson, waitForQueuedWork } from './support/surveyActions';
import { createSurveyScript, type SurveyStep } from './support/surveyScript';

const STORAGE_FULL_TEXT = 'This device is out of storage. Free some space, then try again.';

/** Fills the disk at the first write of the step, then at the second, until the step succeeds. */
async function failEachWrite(context: TestContext, [name, runStep]: SurveyStep): Promise<void> {
  const { writeFaults } = context.platform;
  const previousUserData = await readUserData(context);
  for (let writeIndex = 0; ; writeIndex++) {
    writeFaults.failWrites(({ index }) => index >= writeIndex);
    const [outcome] = await Promise.allSettled([runStep()]);
    writeFaults.restoreWrites();
    if (outcome.status === 'fulfilled') {
      return;
    }
    expect({
      name,
      writeIndex,
      message: describeError(context.i18n.t, outcome.reason),
      userData: await readUserData(context),
      inconsistencies: await listInconsistencies(context),
    }).toEqual({
      name,
      writeIndex,
      message: STORAGE_FULL_TEXT,
      userData: previousUserData,
      inconsistencies: [],
    });
  }
}

test('each failed write of a survey is reported, changes nothing, and succeeds on a retry', async () => {
  const { states } = await runReferenceSurvey();
  const context = await createTestContext();

  for (const [stepIndex, step] of createSurveyScript(context).steps.entries()) {
    await failEachWrite(context, step);
    expect(await readUserData(context)).toEqual(states[stepIndex + 1]);
  }

  const restartedContext = await context.reopen();
  await waitForQueuedWork();
  expect(await listOrphans(restartedContext)).toEqual([]);
}, 300_000);

test('the database stays usable after SQLite itself runs out of pages', async () => {
  const context = await createTestContext();
  const project = await insertCompleteProject(context);
  const previousUserData = await readUserData(context);
  // SQLite raises a limit below the current size to that size.
  await context.database.read(({ query }) => query('PRAGMA max_page_count = 1', []));

  const importResult = importGeoJson(context, project.id, formatPointCollection(500));

  await expect(importResult).rejects.toMatchObject({ code: 'common.errors.storageFull' });
  expect(await readUserData(context)).toEqual(previousUserData);
});

test('a second backup of a project replaces the file of the first', async () => {
  const context = await createTestContext();
  const request = { projectId: (await insertCompleteProject(context)).id, includesRasters: true };
  await writeArchive(context, request);

  const { path } = await writeArchive(context, request);

  expect(await listFilePaths(context, 'temporary')).toEqual([path]);
});
