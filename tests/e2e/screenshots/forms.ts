import { SAMPLE_PROJECT } from '@dev/scenarios/sampleProject';

import type { PreviewDriver } from '../support/createPreviewDriver';
import { defineScreenshots } from '../support/defineScreenshots';

type Step = (preview: PreviewDriver) => Promise<unknown>;

function chainSteps(...steps: Step[]): Step {
  return async (preview) => {
    for (const step of steps) await step(preview);
  };
}

function pressControls(listNames: (t: PreviewDriver['t']) => (string | RegExp)[]): Step {
  return async ({ t, press }) => {
    for (const name of listNames(t)) await press(name);
  };
}

const openForms = pressControls((t) => [t('common.tabs.forms')]);
const openStarters = chainSteps(
  openForms,
  pressControls((t) => [t('templates.newForm')]),
);
const openEditor = chainSteps(
  openStarters,
  pressControls((t) => [t('templates.starters.water')]),
);
const openQuery = pressControls((t) => [SAMPLE_PROJECT.name, t('map.query')]);
const waitForSheet: Step = ({ t, waitForText }) => waitForText(t('editing.action'));
const openValve = chainSteps(
  openQuery,
  pressControls(() => ['V-102']),
  waitForSheet,
);
const openPipe = chainSteps(
  openQuery,
  pressControls((t) => [t('query.layer'), 'Pipes', 'P-01']),
  waitForSheet,
);

/** Binds the water starter to the valves, so that their form has most field types. */
const openFullForm = chainSteps(
  openEditor,
  pressControls((t) => ['Valves', t('common.save'), t('common.tabs.projects')]),
  openValve,
  pressControls((t) => [t('features.sheet.editAttributes')]),
);

const drawOnPhoto = chainSteps(
  openFullForm,
  pressControls((t) => [t('forms.media.camera')]),
  ({ page, t }) =>
    page
      .getByLabel(t('forms.media.name.photo', { number: 1 }))
      .last()
      .waitFor(),
  pressControls((t) => [
    t('forms.sketch.draw'),
    t('forms.sketch.background'),
    t('forms.media.name.photo', { number: 1 }),
  ]),
  async ({ page: { mouse } }) => {
    await mouse.move(90, 220);
    await mouse.down();
    for (const [x, y] of [
      [170, 330],
      [130, 320],
      [170, 330],
      [168, 290],
    ] as const) {
      await mouse.move(x, y, { steps: 4 });
    }
    await mouse.up();
  },
);

const buildQuery = chainSteps(
  openQuery,
  pressControls((t) => [
    t('query.field'),
    'Type',
    'Gate',
    t('query.addCondition'),
    t('query.field'),
    'Depth',
    t('query.operator'),
    t('query.operators.greaterThan'),
  ]),
  ({ t, fill }) => fill(t('query.value'), '1'),
);

defineScreenshots('forms', {
  list: openForms,
  starters: openStarters,
  editor: openEditor,
  'editor-number': chainSteps(
    openEditor,
    pressControls(() => [/^(Depth|Profondeur)$/]),
  ),
  'editor-choice': chainSteps(
    openEditor,
    pressControls(() => ['Type']),
  ),
  'editor-preview': chainSteps(
    openEditor,
    pressControls((t) => [t('templates.preview.title')]),
  ),
  async 'form-new'({ t, openProject, press, fill, emitEpochs, waitForText, page }) {
    await openProject();
    await press(t('recording.start.point'));
    await waitForText(t('recording.average.samples'));
    await emitEpochs(10);
    await press(t('recording.average.accept'));
    await fill('Depth', '1.1');
    await press(t('forms.media.camera'));
    await page.getByLabel(t('forms.media.name.photo', { number: 1 })).waitFor();
  },
  'form-errors': chainSteps(
    openFullForm,
    ({ fill }) => fill(/^(Depth|Profondeur)$/, '150'),
    pressControls((t) => [t('common.save')]),
  ),
  'form-camera-denied': chainSteps(
    ({ page }) =>
      page.evaluate(() => window.simulator.camera.store.setState({ isAccessGranted: false })),
    openFullForm,
    pressControls((t) => [/^Scan/, t('forms.media.camera')]),
  ),
  'form-media': chainSteps(
    drawOnPhoto,
    pressControls((t) => [t('common.done')]),
  ),
  sketch: drawOnPhoto,
  scanner: chainSteps(
    openFullForm,
    pressControls(() => [/^Scan/]),
  ),
  viewer: chainSteps(
    openFullForm,
    pressControls((t) => [t('forms.media.camera'), t('forms.media.name.photo', { number: 1 })]),
  ),
  'sheet-point': openValve,
  // With the whole pipe in view, two valves are just west of the centre of the map.
  chooser: chainSteps(openPipe, async ({ page }) => {
    const map = page.locator('canvas').first();
    const { width = 0, height = 0 } = (await map.boundingBox()) ?? {};
    await map.click({ position: { x: width / 2 - 10, y: height / 2 - 3 } });
  }),
  'sheet-line': openPipe,
  'sheet-vertex': chainSteps(
    openPipe,
    pressControls((t) => [
      t('features.sheet.showVertices'),
      t('features.vertex.name', { number: 2 }),
    ]),
  ),
  'feature-list': pressControls((t) => [
    SAMPLE_PROJECT.name,
    t('layers.title'),
    'Valves',
    t('layers.features'),
    t('features.list.nearest'),
  ]),
  query: buildQuery,
  'query-saved': chainSteps(
    buildQuery,
    pressControls((t) => [t('query.saved.title')]),
  ),
  'query-map': chainSteps(
    buildQuery,
    pressControls((t) => [t('query.showOnMap')]),
  ),
});

defineScreenshots('forms', { empty: openForms }, { scenario: 'empty' });
