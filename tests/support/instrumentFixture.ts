import { connectSimulatedReceiver } from '@dev/fakes/connectSimulatedReceiver';
import { setTimeout } from 'node:timers/promises';

import type { NewDevice } from '@/domain/devices/types';

import { createTestContext } from './createTestContext';
import { convertFromGridOffset } from './lambertGrid';
import { insertSurvey } from './surveyFixture';

/** Opens the project of `insertSurvey` with the simulated receiver and one more instrument. */
export async function startInstrumentSurvey(newDevice: NewDevice) {
  const context = await createTestContext();
  const survey = await insertSurvey(context, { precisionThresholdM: 1 });
  await connectSimulatedReceiver(context);
  const device = await context.devices.addDevice(newDevice);
  await context.positioning.setProject(survey.project);
  context.detector.setProject(survey.project);
  context.gas.setProject(survey.project);
  await setTimeout(0);

  function emitPosition(eastM: number, horizontalAccuracyM = 0.02): void {
    const coordinate = convertFromGridOffset(eastM, 0);
    context.platform.operator.update({ coordinate, horizontalAccuracyM });
    context.platform.operator.emitEpochs(1);
  }

  emitPosition(0);
  return { ...survey, context, device, emitPosition };
}
