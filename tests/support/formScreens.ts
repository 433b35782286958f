import { fireEvent, screen } from '@testing-library/react-native';

import type { Attributes } from '@/domain/features/types';
import type { FieldDefinition } from '@/domain/forms/types';
import type { Layer } from '@/domain/layers/types';

import { insertTestFeature } from './builders';
import { insertLayerWithForm } from './formBuilders';
import { flushPendingWork, openProject, pressButton, renderApp, type TestApp } from './renderApp';
import { readSavedFeatures } from './surveyFixture';

export interface FormApp {
  app: TestApp;
  layer: Layer;
}

/** Starts the app with a layer that has `fields`, and one saved point for each of `rows`. */
export async function renderAppWithForm(
  fields: FieldDefinition[],
  rows: Attributes[] = [],
): Promise<FormApp> {
  let layer: Layer | undefined;
  const app = await renderApp({
    async seed(context) {
      layer = await insertLayerWithForm(context, fields);
      for (const attributes of rows) {
        await insertTestFeature(context, layer.id, { attributes });
      }
    },
  });
  return { app, layer: layer as Layer };
}

/** Takes two taps from the map, and ends on the form. */
export async function measurePoint(app: TestApp): Promise<void> {
  await app.emitEpochs(1);
  await pressButton('Record point');
  await screen.findByRole('button', { name: 'Stop' });
  await app.emitEpochs(5);
  await pressButton('Accept');
}

export async function openNewPointForm(fields: FieldDefinition[]): Promise<FormApp> {
  const formApp = await renderAppWithForm(fields);
  await openProject('Test');
  await measurePoint(formApp.app);
  return formApp;
}

/** Saves the open form, and returns the attributes of every saved feature of the layer. */
export async function saveForm({ app, layer }: FormApp): Promise<Attributes[]> {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Query' });
  return (await readSavedFeatures(app.services, layer.id)).map((feature) => feature.attributes);
}

/** Presses the last control with this role and name. A sheet comes after its screen. */
export async function pressLast(role: string, name: string): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  controls.slice(-1).forEach((control) => fireEvent.press(control));
  await flushPendingWork();
}
