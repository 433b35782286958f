import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createStarterFields } from '@/domain/forms/starterTemplates';
import { listDrafts } from '@/storage/features/featureQueries';
import { listSavedMedia } from '@/storage/media/mediaRepository';
import { buildField } from '@tests/support/formBuilders';
import {
  type FormApp,
  openNewPointForm,
  pressLast,
  renderAppWithForm,
  saveForm,
} from '@tests/support/formScreens';
import { openProject, pressButton, typeText } from '@tests/support/renderApp';
import { readSavedFeatures } from '@tests/support/surveyFixture';

const commentField = buildField('Comment', 'text');

async function openFeatureSheet(): Promise<FormApp> {
  const formApp = await renderAppWithForm([commentField], [{ comment: 'Old' }]);
  await openProject('Test');
  await pressButton('Query');
  await pressButton('Old');
  return formApp;
}

test('a repeat point takes three taps: Point, Accept and Save', async () => {
  const formApp = await openNewPointForm(createStarterFields('water', 'en'));
  await pressLast('radio', 'Valve');
  await typeText('Diameter', '150');
  await saveForm(formApp);

  await pressButton('Record point');
  await screen.findByRole('button', { name: 'Stop' });
  await formApp.app.emitEpochs(5);
  await pressButton('Accept');
  await pressButton('Save');

  await screen.findByText('V-102 saved');
  const [, repeatPoint] = await readSavedFeatures(formApp.app.services, formApp.layer.id);
  expect(repeatPoint?.attributes).toMatchObject({
    reference: 'V-102',
    type: 'Valve',
    diameter: 150,
  });
});

test('a failed write keeps the form open with its text, and Save then succeeds', async () => {
  const formApp = await openNewPointForm([commentField]);
  await typeText('Comment', 'Under asphalt');
  formApp.app.platform.writeFaults.failWrites();

  await pressButton('Save');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  formApp.app.platform.writeFaults.restoreWrites();
  expect(await saveForm(formApp)).toEqual([{ comment: 'Under asphalt' }]);
});

test('a kill loses no typed value', async () => {
  const { app } = await openNewPointForm([commentField]);
  await typeText('Comment', 'Under asphalt');

  await app.restart();
  await openProject('Test');
  await pressButton('Resume');

  expect(await screen.findByDisplayValue('Under asphalt')).toBeOnTheScreen();
});

test('the offer to discard a point is withdrawn once its save completes', async () => {
  await openNewPointForm([commentField]);

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  await screen.findByRole('button', { name: 'Record point' });
  expect(screen.queryByText('Discard this point?')).toBeNull();
});

test('leaving a new point says that its measurement goes too, and then deletes it', async () => {
  const { app, layer } = await openNewPointForm([commentField]);

  await pressButton('Cancel');
  expect(await screen.findByText(/measurement will be deleted too/)).toBeOnTheScreen();
  await pressButton('Discard');

  await screen.findByRole('button', { name: 'Record point' });
  expect(
    await app.services.database.read((session) => listDrafts(session, layer.projectId)),
  ).toEqual([]);
});

test('Android Back, or Close on iOS, asks before it leaves a changed form', async () => {
  await openFeatureSheet();
  await pressButton('Edit attributes');
  await typeText('Comment', 'New');

  if (Platform.OS === 'android') {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    await pressButton('Close');
  }
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('New')).toBeOnTheScreen();
});

test('the date picker and the scanner fill their fields', async () => {
  const formApp = await openNewPointForm([
    buildField('Laid', 'date'),
    buildField('Tag', 'barcode'),
  ]);
  const { mounted } = formApp.app.platform.formViews;

  await pressButton('Laid');
  await act(async () => mounted.datePicker?.onChange(new Date(2019, 2, 14, 23, 50)));
  await pressButton('Scan Tag');
  await act(async () => mounted.barcodeCamera?.onScan('007'));

  expect(await saveForm(formApp)).toEqual([{ laid: '2019-03-14', tag: '007' }]);
});

test('a photo and a sketch are saved with the feature', async () => {
  const formApp = await openNewPointForm([
    buildField('Photos', 'photo', { required: true }),
    buildField('Plan', 'sketch'),
  ]);

  await pressButton('Camera');
  await pressButton('Draw a sketch');
  await act(async () => fireGestureHandler(getByGestureTestId('sketch-stroke')));
  await pressButton('Done');
  await saveForm(formApp);

  expect(
    await formApp.app.services.database.read((session) => listSavedMedia(session, [1])),
  ).toMatchObject([
    { kind: 'photo', fieldKey: 'photos' },
    { kind: 'sketch', fieldKey: 'plan', strokes: [expect.anything()] },
  ]);
});

test('photo and barcode fields say that they need camera access', async () => {
  const { app } = await openNewPointForm([
    buildField('Photos', 'photo'),
    buildField('Tag', 'barcode'),
  ]);
  app.platform.camera.store.setState({ isAccessGranted: false });

  await pressButton('Camera');
  await pressButton('Scan Tag');

  expect(screen.getAllByText('Camera access needed')).toHaveLength(2);
});

test('the Feature sheet deletes a feature after asking', async () => {
  const { app, layer } = await openFeatureSheet();

  await pressButton('Delete');
  await screen.findByText('Delete Old?');
  await pressLast('button', 'Delete');

  await screen.findByText('Old deleted');
  expect(await readSavedFeatures(app.services, layer.id)).toEqual([]);
});
