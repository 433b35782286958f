import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { convertFromGridOffset } from '@tests/support/lambertGrid';
import { openSurvey } from '@tests/support/openSurvey';
import { pressButton, type TestApp, typeText } from '@tests/support/renderApp';

import { insertStakeTargets, listStakeTargets } from '@/storage/stakeOut/stakeTargetRepository';

/** Opens the guidance to a typed target 4 m east and 3 m north of the origin of Lambert 93. */
async function openGuidance(): Promise<TestApp> {
  const { app } = await openSurvey();
  await pressButton('Stake out');
  await pressButton('Coordinates');
  await typeText('X', '700004');
  await typeText('Y', '6600003');
  await pressButton('Add');
  await screen.findByText('Mark staked');
  return app;
}

async function markStaked(app: TestApp, northM: number): Promise<void> {
  await app.emitEpochs(1, { coordinate: convertFromGridOffset(4, northM) });
  await pressButton('Mark staked');
  await app.emitEpochs(5);
  await pressButton('Accept');
}

test('the approach and the entry into the tolerance each play a tone and a haptic', async () => {
  const app = await openGuidance();

  for (const northM of [0, 2.5, 2.95]) {
    await app.emitEpochs(1, { coordinate: convertFromGridOffset(4, northM) });
  }

  expect(app.platform.feedback.playedTones).toEqual(['approach', 'arrival']);
  expect(app.platform.feedback.playedHaptics).toEqual(['selection', 'success']);
});

test('an accuracy worse than the tolerance is stated beside the green arrow', async () => {
  const app = await openGuidance();

  await app.emitEpochs(1, { coordinate: convertFromGridOffset(4, 2.95), horizontalAccuracyM: 0.5 });

  expect(await screen.findByLabelText('Green arrow, within tolerance')).toBeOnTheScreen();
  expect(
    screen.getByText('The accuracy of 0.500 m is worse than the tolerance.'),
  ).toBeOnTheScreen();
});

test('a stake outside the tolerance can be set again, which replaces its residual', async () => {
  const app = await openGuidance();
  await markStaked(app, 2.5);

  await pressButton('Stake again');
  await markStaked(app, 2.95);

  expect(await screen.findByText('Residual 0.050 m')).toBeOnTheScreen();
});

test('Export offers the residuals of a project that has no feature', async () => {
  const app = await openGuidance();
  await markStaked(app, 2.95);
  await pressButton('Close');
  await pressButton('Show the map');

  await pressButton('Export');
  await pressButton('Export residuals');

  await waitFor(() => expect(app.platform.fileDialogs.sharedFiles).toHaveLength(1));
});

test('the search in a long target list ignores accents', async () => {
  const names = ['Repère', ...times(10, (index) => `Peg ${index}`)];
  const definitions = names.map((name) => ({
    name,
    x: 700_000,
    y: 6_600_000,
    z: null,
    heightReference: null,
  }));
  await openSurvey(({ database }, { projectId }) =>
    database.write((transaction) => insertStakeTargets(transaction, projectId, definitions)),
  );
  await pressButton('Stake out');

  await typeText('Search targets', 'repere');

  expect(await screen.findByText('Repère')).toBeOnTheScreen();
  expect(screen.queryByText('Peg 0')).toBeNull();
});

test('a target list in another CRS is converted once the user picks the suggestion', async () => {
  const { app, projectId } = await openSurvey();
  // The origin of CC47, at 3° E and 47° N.
  app.platform.fileDialogs.setNextPickedFiles([
    { name: 'pegs.csv', content: 'name,x,y\nA,1700000,6200000' },
  ]);
  await pressButton('Stake out');
  await pressButton('Import CSV');

  fireEvent.press(await screen.findByText('CC47'));
  await pressButton('Import 1 target');

  const targets = await app.services.database.read((session) =>
    listStakeTargets(session, projectId),
  );
  // From `cs2cs EPSG:3947 EPSG:2154`.
  expect(targets).toMatchObject([
    { x: expect.closeTo(700_000, 3), y: expect.closeTo(6655530.8603, 3) },
  ]);
});
