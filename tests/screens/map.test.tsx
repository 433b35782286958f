import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  insertTestFeature,
  insertTestLayer,
  insertTestProject,
  LAMBERT_93_ORIGIN,
} from '@tests/support/builders';
import { listDrawnLayerIds, listMapFeatures, pressMap } from '@tests/support/nativeMap';
import { openProject, pressButton, renderApp, typeText } from '@tests/support/renderApp';
import { BackHandler, NativeModules } from 'react-native';

import { MapCanvas } from '@/components/map/MapCanvas';
import { MapSource } from '@/components/map/MapSource';
import { ProjectLayers } from '@/components/map/ProjectLayers';

async function openProjectWithTwoLayers() {
  const layerIds = { trees: '', valves: '' };
  const app = await renderApp({
    async seed(context) {
      const project = await insertTestProject(context);
      layerIds.trees = (await insertTestLayer(context, project.id, { name: 'Trees' })).id;
      layerIds.valves = (await insertTestLayer(context, project.id, { name: 'Valves' })).id;
      await insertTestFeature(context, layerIds.valves);
    },
  });
  await openProject('Test');
  await waitFor(() => expect(listMapFeatures(layerIds.valves)).toHaveLength(1));
  // Positioning starts asynchronously, and misses the epochs emitted before that.
  await waitFor(() => {
    app.platform.operator.emitEpochs(1);
    expect(app.services.positioning.getFreshPosition()).not.toBeNull();
  });
  return { app, ...layerIds };
}

test('position samples render neither the map screen nor its layers again', async () => {
  const { app, valves } = await openProjectWithTwoLayers();
  // A component that renders again gives each of its children a new props object.
  const listProps = (): unknown[] => [
    screen.UNSAFE_getByType(MapCanvas).props,
    screen.UNSAFE_getByType(ProjectLayers).props,
    screen.UNSAFE_getAllByType(MapSource).find((source) => source.props.id.startsWith(valves))
      ?.props,
  ];
  const initialProps = listProps();

  await app.emitEpochs(20, { horizontalAccuracyM: 0.123 });
  await screen.findByText(/0\.123/);

  expect(listProps().map((props, index) => props === initialProps[index])).toEqual([
    true,
    true,
    true,
  ]);
});

test('a press on a feature draws its halo', async () => {
  await openProjectWithTwoLayers();

  await pressMap(LAMBERT_93_ORIGIN);

  await waitFor(() =>
    expect(listMapFeatures('selection')).toMatchObject([
      { geometry: { coordinates: LAMBERT_93_ORIGIN } },
    ]),
  );
});

test('a press on empty ground closes the Feature sheet', async () => {
  await openProjectWithTwoLayers();
  await pressMap(LAMBERT_93_ORIGIN);
  await screen.findByRole('button', { name: 'Close' });

  await pressMap([3.01, 46.5]);

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Close' })).toBeNull());
});

test('Android Back closes the panel before the project', async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await openProjectWithTwoLayers();
  await pressMap(LAMBERT_93_ORIGIN);
  await screen.findByRole('button', { name: 'Close' });
  const latestListener = addListenerSpy.mock.lastCall?.[1];

  await act(async () => latestListener?.({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Layers' })).toBeOnTheScreen();
});

test('follow mode moves the camera to the position', async () => {
  const { app } = await openProjectWithTwoLayers();
  await app.emitEpochs(1, { coordinate: [3.5, 46.25], horizontalAccuracyM: 0.123 });
  await screen.findByText(/0\.123/);

  fireEvent.press(screen.getByRole('switch', { name: 'Follow my position' }));

  expect(NativeModules.MLRNCameraModule.setStop.mock.lastCall[1].center).toEqual([
    expect.closeTo(3.5, 6),
    expect.closeTo(46.25, 6),
  ]);
});

test("reordering layers reorders the phone's map", async () => {
  const { trees, valves } = await openProjectWithTwoLayers();
  await pressButton('Layers');

  fireEvent(await screen.findByLabelText('Reorder Trees'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  await waitFor(() => expect(listDrawnLayerIds([trees, valves])).toEqual([valves, trees]));
});

test('hiding a layer removes it from the map', async () => {
  const { trees, valves } = await openProjectWithTwoLayers();
  await pressButton('Layers');

  await pressButton('Hide Valves');

  await waitFor(() => expect(listDrawnLayerIds([trees, valves])).toEqual([trees]));
});

test('a new layer is listed with its geometry type', async () => {
  await openProjectWithTwoLayers();
  await pressButton('Layers');
  await pressButton('Add layer');
  await pressButton('Layer to record into');

  await typeText(/^Name/, 'Kerbs');
  fireEvent.press(screen.getByRole('radio', { name: 'Lines' }));
  await pressButton('Create');

  expect(await screen.findByText('0 lines')).toBeOnTheScreen();
});

test('deleting a layer returns to a list without it', async () => {
  await openProjectWithTwoLayers();
  await pressButton('Layers');
  await pressButton('Valves');

  await pressButton('Delete layer');
  await pressButton('Delete');

  await screen.findByRole('button', { name: 'Trees' });
  expect(screen.queryByRole('button', { name: 'Valves' })).toBeNull();
});
