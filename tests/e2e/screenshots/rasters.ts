import { buildGeoTags, buildTiff } from '@tests/support/rasterFiles';

import type { PreviewDriver } from '../support/createPreviewDriver';
import { defineScreenshots } from '../support/defineScreenshots';
import { buildSiteTiff, openRasterImport, pickRaster } from '../support/rasterImport';

const FILE_NAME = '75-2026-0652-6863-LA93-0M20-E080.tif';

async function startEndlessImport(preview: PreviewDriver): Promise<void> {
  await pickRaster(preview, {
    [FILE_NAME]: buildSiteTiff(buildGeoTags({ x: 652_330, pixelSizeM: 1 })),
  });
  await preview.page.evaluate(() => {
    const { tiler } = window.simulator;
    const { openPage } = tiler;
    let isPaused = false;
    tiler.openPage = (listeners) =>
      openPage({
        ...listeners,
        onMessage(text) {
          if (!isPaused) listeners.onMessage(text);
          isPaused ||= text.includes('"setProgress"');
        },
      });
  });
  await preview.press(preview.t('rasters.action'));
  await preview.waitForText(/^[1-9]\d*\s?%$/);
}

defineScreenshots('rasters', {
  choose: openRasterImport,
  'not-georeferenced': (preview) => pickRaster(preview, { 'plan.tif': buildSiteTiff({}) }),
  review: (preview) => pickRaster(preview, { [FILE_NAME]: buildSiteTiff() }),
  'missing-crs': (preview) =>
    pickRaster(preview, { 'plan.tif': buildSiteTiff({}), 'plan.tfw': '1 0 0 -1 652400 6862090' }),
  'unknown-datum': (preview) =>
    pickRaster(preview, { 'quad.tif': buildSiteTiff(buildGeoTags({ epsgCode: 26711 })) }),
  'reduced-resolution': (preview) =>
    pickRaster(preview, {
      [FILE_NAME]: buildTiff({ widthPx: 6000, heightPx: 6000, tags: buildGeoTags() }),
    }),
  progress: startEndlessImport,
  'progress-in-layers': async (preview) => {
    await startEndlessImport(preview);
    await preview.press(preview.t('rasters.progress.leave'));
  },
  done: async (preview) => {
    await pickRaster(preview, { [FILE_NAME]: buildSiteTiff() });
    await preview.press(preview.t('rasters.action'));
    await preview.waitForText(preview.t('rasters.done.title'));
  },
});
