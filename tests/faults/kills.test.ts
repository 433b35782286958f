import { rmSync } from 'node:fs';

import { createNodePlatform } from '@dev/fakes/createNodePlatform';
import { createTemporaryDirectory } from '@tests/support/cleanup';
import fc from 'fast-check';

import { createServices } from '@/services/Services';

import { bundleProgram } from './support/bundleProgram';
import { listInconsistencies, listOrphans, readUserData } from './support/inspectStorage';
import { runReferenceSurvey } from './support/runReferenceSurvey';
import { waitForQueuedWork } from './support/surveyActions';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 12);
const KILL_SEED = Number(process.env.KILL_SEED ?? 1);
const TIMEOUT_PER_KILL_MS = 30_000;

function sampleKillMoments(writeCount: number) {
  const killMoment = fc.record({
    writeIndex: fc.nat(writeCount - 1),
    delayMs: fc.nat(200).map((hundredths) => hundredths / 100),
  });
  return fc.sample(killMoment, { seed: KILL_SEED, numRuns: KILL_COUNT, unbiased: true });
}

async function inspectAfterRestart(rootDirectory: string) {
  const services = await createServices(createNodePlatform(rootDirectory));
  await waitForQueuedWork();
  const inspection = {
    userData: await readUserData(services),
    problems: [...(await listInconsistencies(services)), ...(await listOrphans(services))],
  };
  await services.dispose();
  rmSync(rootDirectory, { recursive: true });
  return inspection;
}

test('the survey without a fault stores the edited line, its name and its photo', async () => {
  const { context } = await runReferenceSurvey();

  const rows = await context.database.read(({ query }) =>
    query(
      `SELECT f.status, f.attributes ->> 'name', (SELECT count(*) FROM media WHERE feature_id = f.id),
        (SELECT group_concat(measurement ->> 'sampleCount') FROM vertex_metadata WHERE feature_id = f.id)
      FROM features f JOIN layers l ON l.id = f.layer_id JOIN projects p ON p.id = l.project_id
      WHERE p.name = 'Test'`,
      [],
    ),
  );

  // The sample count of a test vertex is 100 plus its easting.
  expect(rows).toEqual([['saved', 'New line', 1, '105,110,120']]);
});

test(
  `after each of ${KILL_COUNT} kills, every confirmed step is stored and the next is all or nothing`,
  async () => {
    const { states, writeCount } = await runReferenceSurvey();
    const runKilledSurvey = bundleProgram('killedSurveyProgram.ts');

    for (const moment of sampleKillMoments(writeCount)) {
      const rootDirectory = createTemporaryDirectory();
      const { signal, stdout, stderr } = runKilledSurvey({ rootDirectory, ...moment });
      const confirmedStepCount = stdout.split('\n').length - 1;
      const { userData, problems } = await inspectAfterRestart(rootDirectory);

      expect({ moment, signal, stderr, problems }).toEqual({
        moment,
        signal: 'SIGKILL',
        stderr: '',
        problems: [],
      });
      expect(states.slice(confirmedStepCount, confirmedStepCount + 2)).toContainEqual(userData);
    }
  },
  KILL_COUNT * TIMEOUT_PER_KILL_MS,
);
