import { convertSitePointToWgs84, type SitePoint } from '@dev/scenarios/sampleSite';
import type { PreviewDriver } from '@tests/e2e/support/createPreviewDriver';
import { defineScreenshots } from '@tests/e2e/support/defineScreenshots';

const ROUTE: SitePoint[] = [
  [-4, -25],
  [-4, 4],
  [-20, 4],
];

async function openTrackLog(preview: PreviewDriver): Promise<void> {
  await preview.openProject();
  await preview.press(preview.t('tracks.title'));
}

async function logTrack(preview: PreviewDriver): Promise<void> {
  await openTrackLog(preview);
  await preview.press(preview.t('tracks.start'));
  await preview.waitForText(preview.t('tracks.stop'));
  for (const point of ROUTE) {
    await preview.emitEpochs(25, { destination: convertSitePointToWgs84(point) });
  }
  await preview.waitForText(/0:01:/);
}

async function openTrackMenu(preview: PreviewDriver): Promise<void> {
  await logTrack(preview);
  await preview.press(preview.t('tracks.stop'));
  await preview.press(preview.t('common.back'));
  await preview.press(preview.t('layers.title'));
  await preview.press(preview.t('tracks.defaultName', { number: 1 }));
}

defineScreenshots('tracks', {
  settings: openTrackLog,
  running: logTrack,
  async map(preview) {
    await logTrack(preview);
    await preview.press(preview.t('common.back'));
  },
  menu: openTrackMenu,
  async export(preview) {
    await openTrackMenu(preview);
    await preview.press(preview.t('tracks.export.action'));
  },
  async interrupted(preview) {
    await logTrack(preview);
    await preview.page.reload();
    await preview.openProject();
    await preview.waitForText(preview.t('tracks.interrupted.title'));
  },
});
