import { expect, type Page } from '@playwright/test';
import chunk from 'lodash/chunk';
import { PNG } from 'pngjs';

import { test } from './support/previewTest';
import { buildSiteTiff, IMAGE_COLOR, pickRaster } from './support/rasterImport';

const COLOR_TOLERANCE = 6;

async function countImagePixels(page: Page): Promise<number> {
  const { data } = PNG.sync.read(await page.screenshot());
  return chunk<number>(data, 4).filter((pixel) =>
    IMAGE_COLOR.every((level, index) => Math.abs(pixel[index] - level) <= COLOR_TOLERANCE),
  ).length;
}

test('an imported GeoTIFF is drawn on the map', async ({ preview }) => {
  await preview.open();
  await pickRaster(preview, { 'site.tif': buildSiteTiff() });

  await preview.press(preview.t('rasters.action'));
  await preview.press(preview.t('rasters.done.showOnMap'));

  await expect.poll(() => countImagePixels(preview.page)).toBeGreaterThan(10_000);
});
