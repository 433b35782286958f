import type { NodePlatform } from '@dev/fakes/createNodePlatform';

import type { Services } from '@/services/Services';

import { convertFromGridOffset } from './lambertGrid';
import { openProject, pressButton, renderApp, type TestApp } from './renderApp';
import { insertSurvey } from './surveyFixture';

type Survey = Awaited<ReturnType<typeof insertSurvey>>;

/** Starts the app on the map of the project of `insertSurvey`. `seed` runs before the app starts. */
export async function openSurvey(
  seed?: (context: Services & { platform: NodePlatform }, survey: Survey) => unknown,
): Promise<Survey & { app: TestApp }> {
  let survey: Survey | undefined;
  const app = await renderApp({
    async seed(context) {
      survey = await insertSurvey(context);
      await seed?.(context, survey);
    },
  });
  if (!survey) {
    throw new Error('renderApp did not call seed');
  }
  await openProject(survey.project.name);
  return { ...survey, app };
}

/** Walks to a grid offset from the origin of Lambert 93, and averages a vertex there. */
export async function recordVertex(app: TestApp, eastM: number, northM: number): Promise<void> {
  await app.emitEpochs(1, { coordinate: convertFromGridOffset(eastM, northM) });
  await pressButton('Add vertex');
  await app.emitEpochs(5);
  await pressButton('Accept');
}
