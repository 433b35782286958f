import type { PreviewDriver } from '../support/createPreviewDriver';
import { defineScreenshots } from '../support/defineScreenshots';
import { openLoadedProject } from '../support/projectSteps';

async function openLayers({ t, openProject, press }: PreviewDriver): Promise<void> {
  await openProject();
  await press(t('layers.title'));
}

async function openAddLayerSheet(preview: PreviewDriver): Promise<void> {
  await openLayers(preview);
  await preview.press(preview.t('layers.add.title'));
}

async function choosePointSymbol(preview: PreviewDriver): Promise<void> {
  const name = preview.t('layers.pointSymbol.valve');
  await openLayers(preview);
  await preview.press('Valves');
  await preview.page.getByRole('radio', { name }).click();
  await preview.page.getByRole('radio', { name, checked: true }).waitFor();
}

defineScreenshots('map', {
  project: openLoadedProject,
  menu: async ({ t, openProject, press }) => {
    await openProject();
    await press(t('common.more'));
  },
  'active-layer': async ({ t, openProject, press }) => {
    await openProject();
    await press(t('map.activeLayer.title'));
  },
  tool: async ({ t, openProject, press }) => {
    await openProject();
    await press(t('recording.start.line'));
  },
  selection: async (preview) => {
    await openLayers(preview);
    await preview.press('Valves');
    await preview.press(preview.t('layers.features'));
    await preview.press('V-102');
    await preview.press(preview.t('common.close'));
    await preview.page.locator('[data-map-busy]').waitFor({ state: 'hidden' });
    await preview.page.getByTestId('map-view').click();
    await preview.waitForText('V-102');
  },
  layers: openLayers,
  'add-layer': openAddLayerSheet,
  'new-layer': async (preview) => {
    await openAddLayerSheet(preview);
    await preview.press(preview.t('layers.add.capture.title'));
    await preview.press(preview.t('common.create'));
  },
  'line-layer': async (preview) => {
    await openLayers(preview);
    await preview.press('Pipes');
    await preview.press(preview.t('layers.lineDash.dashed'));
    await preview.page
      .getByRole('radio', { name: preview.t('layers.lineDash.dashed'), checked: true })
      .waitFor();
  },
  'point-symbol': choosePointSymbol,
  'point-symbol-on-map': async (preview) => {
    await choosePointSymbol(preview);
    await preview.press(preview.t('common.back'));
    await preview.press(preview.t('common.back'));
  },
  legend: async (preview) => {
    await openLayers(preview);
    await preview.press('Valves');
    await preview.press(preview.t('layers.style.colorField'));
    await preview.press('Type');
    await preview.press(preview.t('layers.style.otherValues'));
  },
});
