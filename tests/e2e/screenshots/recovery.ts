import { SAMPLE_PROJECT } from '@dev/scenarios/sampleProject';

import type { PreviewDriver } from '../support/createPreviewDriver';
import { defineScreenshots } from '../support/defineScreenshots';

async function simulateCorruption({ page, t, press, waitForText }: PreviewDriver): Promise<void> {
  await page.evaluate(() =>
    window.simulator.writeFaults.failWrites(() => {
      throw new Error('database disk image is malformed');
    }),
  );
  await press(t('projects.menu', { name: SAMPLE_PROJECT.name }));
  await press(t('common.duplicate'));
  await waitForText(t('storage.errors.partlyDamaged'));
}

defineScreenshots('recovery', {
  damaged: simulateCorruption,
  'share-failed': async (preview) => {
    await simulateCorruption(preview);
    await preview.page.evaluate(() => {
      window.simulator.fileDialogs.shareFile = () => Promise.reject(new Error('ENOSPC'));
    });
    await preview.press(preview.t('storage.recovery.share'));
    await preview.waitForText(preview.t('storage.recovery.shareFailed'));
  },
  crash: async ({ page, t, press, waitForText }) => {
    await page.evaluate(() => {
      window.simulator.mapViews.MapView = () => {
        throw new Error('Simulated rendering error');
      };
    });
    // A development server covers the page with its own report of the error.
    await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none; }' });
    await press(SAMPLE_PROJECT.name);
    await waitForText(t('storage.crash.title'));
  },
});
