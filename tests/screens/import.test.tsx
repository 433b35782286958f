import { fireEvent, screen } from '@testing-library/react-native';
import { LAMBERT_93_ORIGIN } from '@tests/support/builders';
import { pressLast } from '@tests/support/formScreens';
import { openSurvey } from '@tests/support/openSurvey';
import { pressButton } from '@tests/support/renderApp';
import { readSavedFeatures } from '@tests/support/surveyFixture';

import { listLayers } from '@/storage/layers/layerRepository';

async function pickFile(name: string, content: string) {
  const { app, projectId } = await openSurvey();
  app.platform.fileDialogs.setNextPickedFiles([{ name, content }]);
  await pressButton('More');
  await pressButton(/^Import a file/);
  await pressButton('Choose files');
  return async function readImportedFeatures() {
    const layers = await app.services.database.read((session) => listLayers(session, projectId));
    return readSavedFeatures(app.services, layers[layers.length - 1].id);
  };
}

async function chooseColumn(label: string, columnName: string) {
  await pressButton(label);
  await pressLast('radio', columnName);
}

test('a CSV with unknown headers imports once its columns and CRS are chosen', async () => {
  const readImportedFeatures = await pickFile('marks.csv', 'a;b;c\nM1;6600000;700000\n');

  await chooseColumn('X or longitude', 'c');
  await chooseColumn('Y or latitude', 'b');
  await screen.findByText('Choose the coordinate system first.');
  fireEvent.press(screen.getByText('Lambert 93'));
  await pressButton('Import 1 feature');
  await screen.findByText('1 feature imported');

  expect(await readImportedFeatures()).toMatchObject([
    { attributes: { a: 'M1' }, geometry: { coordinates: LAMBERT_93_ORIGIN } },
  ]);
});

test('the preview lists a failed row with its line and cause', async () => {
  await pickFile('marks.csv', 'lon,lat\n3,46.5\n3,north\n');

  expect(await screen.findByText('1 row is skipped: Y is not a number')).toBeOnTheScreen();
  expect(screen.getByText('Line 3 · north')).toBeOnTheScreen();
});

test('a damaged file is named', async () => {
  await pickFile('parcels.geojson', '{"type":"FeatureColl');

  expect(await screen.findByText(/parcels\.geojson is damaged/)).toBeOnTheScreen();
});
