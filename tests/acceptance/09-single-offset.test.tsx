import { SIMULATED_RANGEFINDER_ENDPOINT } from '@dev/fakes/createSimulatedRangefinder';
import { act, screen } from '@testing-library/react-native';
import { openSurvey } from '@tests/support/openSurvey';
import { pressButton } from '@tests/support/renderApp';
import { readSavedFeatures } from '@tests/support/surveyFixture';

import { computeDeclinationDeg } from '@/domain/geodesy/declination';
import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import type { Coordinate } from '@/domain/geometry/types';

const STATION: Coordinate = [-0.58, 44.84];

test('a sentence with HD 20 m and AZ 90° records a point 20 m east, after declination', async () => {
  const { app, valves } = await openSurvey(({ devices }) =>
    devices.addDevice({ ...SIMULATED_RANGEFINDER_ENDPOINT, kind: 'rangefinder' }),
  );
  await pressButton('Record point');
  await pressButton('Offset');
  await screen.findByText('Shoot the target');

  await app.emitEpochs(1, { coordinate: STATION });
  act(() => app.platform.rangefinder.send('$PLTIT,HV,20.00,M,90.00,D,0.00,D,20.00,M*5E\r\n'));
  await pressButton('Accept');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Record point' });

  const [point] = await readSavedFeatures(app.services, valves.id);
  const vector = solveGeodesicInverse(STATION, point?.vertices[0]?.coordinate ?? [NaN, NaN]);
  expect(vector.distanceM).toBeCloseTo(20, 3);
  expect(vector.azimuthDeg).toBeCloseTo(90 + computeDeclinationDeg(STATION, Date.now()), 2);
});
