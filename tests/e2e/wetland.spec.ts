import { convertSitePointToWgs84, type SitePoint } from '@dev/scenarios/sampleSite';
import { expect } from '@playwright/test';
import Papa from 'papaparse';

import type { PreviewDriver } from './support/createPreviewDriver';
import { buildPlotShapefile } from './support/plotShapefile';
import { test } from './support/previewTest';
import { tapMap, waitForVertexCount } from './support/recordingSteps';

/** P2 lies midway, so it is at the centre of a map that shows all three. */
const PLOTS = buildPlotShapefile([
  { name: 'P1', coverPercent: 20, point: [50, 0] },
  { name: 'P2', coverPercent: 35, point: [60, 20] },
  { name: 'P3', coverPercent: 80, point: [70, 40] },
]);

async function dragRowOnto({ page, t }: PreviewDriver, name: string, targetName: string) {
  const getHandle = (rowName: string) =>
    page.getByLabel(t('common.reorder.label', { name: rowName }));
  const getTop = async (rowName: string) => (await getHandle(rowName).boundingBox())?.y ?? NaN;
  // A list ignores a drag that starts before it has measured its rows.
  await expect(async () => {
    await getHandle(name).hover();
    await page.mouse.down();
    await page.mouse.move(40, await getTop(targetName), { steps: 20 });
    await page.mouse.up();
    expect(await getTop(name)).toBeLessThan(await getTop(targetName));
  }).toPass();
}

async function moveToCorner(preview: PreviewDriver, point: SitePoint, vertexCount: number) {
  await preview.emitEpochs(5, { coordinate: convertSitePointToWgs84(point) });
  await waitForVertexCount(preview, vertexCount);
}

test('an agent with only a phone and no network maps a wetland and updates last year’s plots', async ({
  preview,
  page,
}) => {
  const { t, press, fill, emitEpochs, waitForText } = preview;
  async function pressEach(...names: (string | RegExp)[]) {
    for (const name of names) await press(name);
  }
  await preview.open({ scenario: 'empty' });
  await page.evaluate(() => window.simulator.network.setOnline(false));
  await emitEpochs(1, {
    fixType: 'autonomous',
    horizontalAccuracyM: 4,
    hasNoise: false,
    coordinate: convertSitePointToWgs84([0, 0]),
  });

  await test.step('create a project', async () => {
    await press('Create');
    await fill('Name', 'Marsh');
    await press('Save');
    await waitForText('OpenStreetMap: offline');
  });

  await test.step('build a species form for a new layer', async () => {
    await pressEach('Active layer', 'New layer');
    await fill('Name', 'Sightings');
    await pressEach('New form', 'Blank form', 'Add field', 'Number');
    await fill('Label', 'Count');
    await pressEach('Done', 'Add field', 'Choice');
    await fill('Label', 'Species');
    await fill('Options', 'Marsh orchid\nSundew');
    await press('Done');
    await dragRowOnto(preview, 'Species', 'Count');
    await pressEach('Save', 'Create');
  });

  await test.step('walk the boundary with a track running, and note a species on the way', async () => {
    await pressEach('Track log', 'Start logging');
    await waitForText('Stop logging');
    await pressEach('Back', 'Record surface', t('recording.actions.options'));
    await pressEach('Automatic vertices', 'Start');
    await moveToCorner(preview, [0, 0], 1);
    await moveToCorner(preview, [30, 0], 2);

    await pressEach(t('recording.actions.options'), 'Record a point');
    await waitForText('Samples');
    await emitEpochs(5);
    await pressEach('Accept', 'Sundew');
    await expect(page.getByText(/^(Species|Count)$/)).toHaveText(['Species', 'Count']);
    await press('Save');
    await waitForText('Finish');

    await moveToCorner(preview, [30, 20], 3);
    await moveToCorner(preview, [0, 20], 4);
    await press('Finish');
    // 30 m × 20 m, within the scale error of the sample site's spherical grid.
    await waitForText(/^(599|600|601)\.\d\d\sm²$/);
    await pressEach('Save', t('tracks.runningLabel'), 'Stop logging');
    await waitForText(/^80\sm · /);
    await press('Back');
  });

  await test.step('update a plot from the shapefile', async () => {
    await pressEach('More', 'Import a file');
    await preview.pickFiles('Choose files', [{ name: 'Plots.zip', content: PLOTS }]);
    await pressEach('Import 3 features', 'Convert to editable');
    await page.getByRole('dialog').getByRole('button', { name: 'Convert' }).click();
    await waitForText('The layer is now editable');
    await press(t('import.result.showOnMap'));
    await expect(async () => {
      await tapMap(preview, [0, 0]);
      await expect(page.getByRole('heading', { name: 'P2' })).toBeVisible({ timeout: 2000 });
    }).toPass();
    await press('Edit attributes');
    await fill('COVER', '65');
    await press('Save');
    await waitForText('P2 saved');
    await press('Close');
  });

  await test.step('draw the sightings above the plots', async () => {
    await press('Layers');
    await dragRowOnto(preview, 'Sightings', 'Plots');
    await pressEach('Back', 'Active layer');
    await expect(page.getByRole('radio').first()).toHaveAccessibleName('Sightings');
    await press('Plots');
    await waitForText('3 points');
  });

  await pressEach('Query', 'Field', 'COVER', 'Comparison', 'more than');
  await fill('Value', '50');
  await waitForText('2 matches out of 3');
  await pressEach('Export', /^CSV/, 'Export 2 features');

  const { content } = await preview.downloadSharedFile();
  expect(Papa.parse(content.toString(), { header: true, skipEmptyLines: true }).data).toMatchObject(
    [
      { PLOT: 'P2', COVER: '65' },
      { PLOT: 'P3', COVER: '80' },
    ],
  );
});
