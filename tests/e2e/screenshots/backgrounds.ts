import { CAPABILITIES_XML } from '@tests/support/wmsCapabilities';

import type { PreviewDriver } from '../support/createPreviewDriver';
import { defineScreenshots } from '../support/defineScreenshots';

async function openBackgroundCards({ t, openProject, press }: PreviewDriver): Promise<void> {
  await openProject();
  await press(t('layers.title'));
  await press(t('layers.add.title'));
  await press(t('layers.add.online.title'));
}

async function openWmsEditor(preview: PreviewDriver): Promise<void> {
  await openBackgroundCards(preview);
  await preview.press(preview.t('backgrounds.wms.title'));
}

/** The service lists its layers, and answers 503 to every GetMap. */
async function browseWms(preview: PreviewDriver): Promise<void> {
  const { t, page, fill, press } = preview;
  await page.route('**/wms?*', (route) =>
    route.fulfill(
      route.request().url().includes('GetMap') ? { status: 503 } : { body: CAPABILITIES_XML },
    ),
  );
  await openWmsEditor(preview);
  await fill(t('backgrounds.wms.fields.url'), new URL('/wms', page.url()).href);
  await press(t('backgrounds.wms.browse'));
  await preview.waitForText('Trees');
}

async function addFailingWms(preview: PreviewDriver): Promise<void> {
  await browseWms(preview);
  await preview.press('Trees');
  await preview.press(preview.t('common.save'));
  await preview.waitForText(preview.t('backgrounds.status.error'));
}

defineScreenshots('backgrounds', {
  cards: openBackgroundCards,
  'wms-invalid': async (preview) => {
    await openWmsEditor(preview);
    await preview.press(preview.t('common.save'));
  },
  'wms-layers': browseWms,
  'error-in-layers': addFailingWms,
  'error-on-map': async (preview) => {
    await addFailingWms(preview);
    await preview.press(preview.t('common.back'));
  },
  offline: async ({ t, page, openProject, press }) => {
    await openProject();
    await press(t('layers.title'));
    await press(t('layers.show', { name: 'OpenStreetMap' }));
    await press(t('common.back'));
    await page.evaluate(() => window.simulator.network.setOnline(false));
  },
});
