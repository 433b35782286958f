import { createTestContext } from '@tests/support/createTestContext';

import { readUserData } from './inspectStorage';
import { createSurveyScript } from './surveyScript';

/** Runs the survey without a fault. `states[n]` is the user's data after `n` steps. */
export async function runReferenceSurvey() {
  const context = await createTestContext();
  let writeCount = 0;
  context.platform.writeFaults.failWrites(() => {
    writeCount += 1;
    return false;
  });
  const { steps, trackSteps } = createSurveyScript(context);
  const states = [await readUserData(context)];
  for (const [, runStep] of [...steps, ...trackSteps]) {
    await runStep();
    states.push(await readUserData(context));
  }
  return { context, states, writeCount };
}
