// Runs the survey, prints a line after each confirmed step, and is killed `delayMs` after it
// reaches the write `writeIndex`.
import { once } from 'node:events';
import { writeSync } from 'node:fs';
import { Worker } from 'node:worker_threads';

import { createNodePlatform } from '@dev/fakes/createNodePlatform';

import { createServices } from '@/services/Services';

import { createSurveyScript } from './surveyScript';

// Another thread sends the signal, so that it can arrive inside SQLite or a file system call.
const KILLER_SOURCE = `
  const { workerData: { trigger, delayMs } } = require('node:worker_threads');
  Atomics.wait(trigger, 0, 0);
  Atomics.wait(trigger, 0, 1, delayMs);
  process.kill(process.pid, 'SIGKILL');
`;

async function runSurvey({ rootDirectory, writeIndex, delayMs }) {
  const trigger = new Int32Array(new SharedArrayBuffer(4));
  await once(new Worker(KILLER_SOURCE, { eval: true, workerData: { trigger, delayMs } }), 'online');

  const platform = createNodePlatform(rootDirectory);
  platform.writeFaults.failWrites(({ index }) => {
    if (index === writeIndex) {
      Atomics.store(trigger, 0, 1);
      Atomics.notify(trigger, 0);
    }
    return false;
  });
  const { steps, trackSteps } = createSurveyScript({
    ...(await createServices(platform)),
    platform,
  });
  for (const [name, runStep] of [...steps, ...trackSteps]) {
    await runStep();
    writeSync(1, `${name}\n`);
  }
}

void runSurvey(JSON.parse(process.argv[2]));
