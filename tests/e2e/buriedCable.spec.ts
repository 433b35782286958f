import { expect } from '@playwright/test';
import { DxfWriter, point3d } from '@tarikjabiri/dxf';
import { strFromU8, unzipSync } from 'fflate';

import { getCrsTransform } from '@/domain/geodesy/transform';
import { buildGeoTags } from '@tests/support/rasterFiles';

import type { PreviewDriver } from './support/createPreviewDriver';
import { addInstrument, powerReceiver } from './support/instrumentSteps';
import { test } from './support/previewTest';
import { createFirstProject } from './support/projectSteps';
import { buildSiteTiff } from './support/rasterImport';
import { waitForVertexCount } from './support/recordingSteps';

/** In CC48. The cable runs north from here. */
const START = { x: 1_652_460, y: 7_295_400 };

function buildKerbDrawing(): string {
  const drawing = new DxfWriter();
  drawing.addLine(point3d(START.x - 2, START.y - 5), point3d(START.x - 2, START.y + 30));
  return drawing.stringify();
}

function standOnCable(preview: PreviewDriver, chainageM: number): Promise<void> {
  const coordinate = getCrsTransform('EPSG:3948').toWgs84([START.x, START.y + chainageM]);
  return preview.emitEpochs(1, { coordinate, hasNoise: false });
}

async function locateCable(
  preview: PreviewDriver,
  chainageM: number,
  depthM: number,
): Promise<void> {
  await standOnCable(preview, chainageM);
  await preview.page.evaluate((value) => window.simulator.locator.sendReading(value), depthM);
}

async function exportArchive(
  preview: PreviewDriver,
  formatName: string,
): Promise<Record<string, Uint8Array>> {
  await preview.press(formatName);
  await preview.press('Export 3 features');
  const { content } = await preview.downloadSharedFile();
  await preview.press('Export something else');
  return unzipSync(content);
}

/** Reads the group codes 10, 20 and 30 of each VERTEX entity. */
function listDxfVertices(text: string): number[][] {
  const matches = text.matchAll(/^VERTEX$.*?^\s*10\s+(\S+)\s+20\s+(\S+)\s+30\s+(\S+)/gms);
  return [...matches].map((match) => match.slice(1).map(Number));
}

test('a technician maps a buried cable through a receiver drop, and delivers it', async ({
  preview,
}) => {
  test.slow();
  const { page, press, fill, pickFiles, waitForText, emitEpochs } = preview;
  await preview.open({ scenario: 'empty' });
  await createFirstProject(preview, 'Feeder 12', 'CC48');

  await test.step('load a drawing and an orthophoto', async () => {
    await press('Layers');
    await press('Add layer');
    await press('Vector file');
    await pickFiles('Choose files', [{ name: 'kerbs.dxf', content: buildKerbDrawing() }]);
    await page.getByRole('radio', { name: 'CC48' }).click();
    await press('Import 1 feature');
    await press('Done');
    await press('Add layer');
    await press('Raster file');
    const tags = buildGeoTags({ epsgCode: 3948, x: START.x - 16, y: START.y + 20 });
    await pickFiles('Choose files', [{ name: 'ortho.tif', content: buildSiteTiff(tags) }]);
    await press('Import');
    await press('Show on the map');
  });

  await test.step('connect the instruments', async () => {
    await press('Devices');
    await addInstrument(preview, 'gnss');
    await addInstrument(preview, 'detector');
    await addInstrument(preview, 'rangefinder');
    await press('Back');
  });

  await test.step('two readings add two vertices', async () => {
    await press('Record line');
    await waitForVertexCount(preview, 0);
    await locateCable(preview, 0, 0.8);
    await locateCable(preview, 5, 0.9);
    await waitForVertexCount(preview, 2);
  });

  await test.step('record a valve and its photo on the way', async () => {
    await press('More recording options');
    await press('Record a point');
    await waitForText('Samples');
    await emitEpochs(5);
    await press('Accept');
    await fill('Name', 'Valve');
    await press('Camera');
    await page.getByLabel('Photo 1').waitFor();
    await press('Save');
    await waitForVertexCount(preview, 2);
  });

  await test.step('a reading during a drop is kept, and placed after it', async () => {
    await powerReceiver(preview, false);
    await locateCable(preview, 10, 1.1);
    await waitForText('1 reading to place');
    await powerReceiver(preview, true);
    await press('1 reading to place');
    await press('Place here');
    await waitForVertexCount(preview, 3);
    await locateCable(preview, 15, 0.7);
    await waitForVertexCount(preview, 4);
    await press('Finish');
    await fill('Name', 'Cable');
    await press('Save');
  });

  await test.step('record a cabinet by laser offset', async () => {
    await press('Record point');
    await press('Offset');
    await waitForText('Shoot the target');
    await page.evaluate(() => window.simulator.rangefinder.sendShot(12, 90));
    await waitForText(/true azimuth/);
    await press('Accept');
    await fill('Name', 'Cabinet');
    await press('Save');
  });

  await press('Export');
  await press('Network Z');

  await test.step('the SHP archive holds both layers and the photo', async () => {
    const fileNames = Object.keys(await exportArchive(preview, 'SHP'));
    expect(fileNames).toEqual(
      expect.arrayContaining(['Points.shp', 'Lines.shp', expect.stringMatching(/Valve.*\.jpg$/)]),
    );
  });

  await test.step('the DXF holds each vertex at the level of the network', async () => {
    const files = await exportArchive(preview, 'DXF');
    const vertices = listDxfVertices(strFromU8(files['Feeder 12.dxf']));
    const groundZ = vertices[0][2] + 0.8;
    expect(vertices).toEqual(
      [0.8, 0.9, 1.1, 0.7].map((depthM, index) =>
        [START.x, START.y + 5 * index, groundZ - depthM].map((value) => expect.closeTo(value)),
      ),
    );
  });

  await test.step('the report lists the three features', async () => {
    await press('Survey report (PDF)');
    await press('Create the report');
    const report = (await preview.downloadSharedFile()).content.toString();
    for (const name of ['Valve', 'Cabinet', 'Cable']) {
      expect(report.includes(`>${name}</td>`), name).toBe(true);
    }
  });
});
