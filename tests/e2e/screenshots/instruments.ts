import { SIMULATED_RANGEFINDER_ENDPOINT } from '@dev/fakes/createSimulatedRangefinder';
import { convertSitePointToWgs84, type SitePoint } from '@dev/scenarios/sampleSite';

import type { OffsetMethod } from '@/domain/offset/types';

import type { PreviewDriver } from '../support/createPreviewDriver';
import { defineScreenshots } from '../support/defineScreenshots';
import {
  addInstrument,
  openMapWithInstrument,
  powerReceiver,
  sendDepth,
  standAtSitePoint,
} from '../support/instrumentSteps';
import { waitForVertexCount } from '../support/recordingSteps';

const CABLE_DEPTHS_M = [0.8, 0.86, 1.15, 1.04, 0.72];
const GAS_VALUES_PPM = [2, 3, 8, 31, 140, 62, 27, 9, 2];

async function openOffset(preview: PreviewDriver, method: OffsetMethod): Promise<void> {
  const { t, press } = preview;
  await openMapWithInstrument(preview, 'rangefinder');
  await press(t('recording.start.point'));
  await press(t('offset.title'));
  await press(t(`offset.methods.${method}`));
}

async function sendShot(
  preview: PreviewDriver,
  station: SitePoint,
  shot: [distanceM: number, azimuthDeg: number],
): Promise<void> {
  await standAtSitePoint(preview, station);
  await preview.page.evaluate((values) => window.simulator.rangefinder.sendShot(...values), shot);
}

async function shootTwice(
  preview: PreviewDriver,
  firstDeg: number,
  secondDeg: number,
): Promise<void> {
  await openOffset(preview, 'double');
  await sendShot(preview, [0, -10], [14, firstDeg]);
  await sendShot(preview, [0, 5], [14, secondDeg]);
}

async function locateCable(preview: PreviewDriver): Promise<void> {
  await openMapWithInstrument(preview, 'detector');
  await preview.press(preview.t('recording.start.line'));
  await waitForVertexCount(preview, 0);
  for (const [index, depthM] of CABLE_DEPTHS_M.entries()) {
    await sendDepth(preview, [-14, 5 * index - 25], depthM);
    await waitForVertexCount(preview, index + 1);
  }
}

function sendGasValue({ page }: PreviewDriver, valuePpm: number): Promise<void> {
  return page.evaluate((value) => window.simulator.gasTracker.sendValue(value), valuePpm);
}

async function setUpTracker(preview: PreviewDriver): Promise<void> {
  await preview.press(preview.t('common.tabs.devices'));
  await addInstrument(preview, 'gasTracker');
  await preview.waitForText(preview.t('devices.states.connected'));
  await sendGasValue(preview, 2.1);
  await preview.press(preview.t('gas.field.choose'));
  await preview.press('CH4=2.1 ppm');
  await preview.page.getByRole('radio').first().waitFor({ state: 'detached' });
}

async function openGasImport({ t, press, openProject }: PreviewDriver): Promise<void> {
  await openProject();
  await press(t('common.more'));
  await press(t('gas.import.title'));
}

defineScreenshots('instruments', {
  async rangefinder(preview) {
    await preview.press(preview.t('common.tabs.devices'));
    await addInstrument(preview, 'rangefinder');
    await preview.press(SIMULATED_RANGEFINDER_ENDPOINT.name);
  },
  'offset-waiting': (preview) => openOffset(preview, 'single'),
  async 'offset-single'(preview) {
    await openOffset(preview, 'single');
    await sendShot(preview, [0, -10], [20, 70]);
  },
  async 'offset-typed'(preview) {
    await openOffset(preview, 'single');
    await preview.press(preview.t('offset.type'));
    await preview.press(preview.t('common.apply'));
  },
  'offset-double': (preview) => shootTwice(preview, 46.5, 111.3),
  'offset-misclosure': (preview) => shootTwice(preview, 70, 135),
  'offset-distances': (preview) => shootTwice(preview, 0, 0),
  'offset-parallel': (preview) => shootTwice(preview, 90, 93),
  cable: locateCable,
  async 'kept-reading'(preview) {
    await locateCable(preview);
    await powerReceiver(preview, false);
    await sendDepth(preview, [-14, 0], 0.9);
    await preview.press(preview.t('detector.kept.title', { count: 1 }));
  },
  async 'depth-profile'(preview) {
    const { t, press, page } = preview;
    await locateCable(preview);
    await press(t('recording.actions.finish'));
    for (const name of [
      t('common.save'),
      t('layers.title'),
      'Pipes',
      t('layers.features'),
      'P-05',
    ]) {
      await press(name);
    }
    await page.getByText(t('detector.profile.maximum')).scrollIntoViewIfNeeded();
  },
  async 'gas-tracker'(preview) {
    await setUpTracker(preview);
    await sendGasValue(preview, 2.4);
  },
  async 'gas-alarm'(preview) {
    await setUpTracker(preview);
    await preview.press(preview.t('common.back'));
    await preview.press(preview.t('common.tabs.projects'));
    await preview.openProject();
    for (const [index, valuePpm] of GAS_VALUES_PPM.slice(0, 6).entries()) {
      await standAtSitePoint(preview, [-6, 6 * index - 25]);
      await sendGasValue(preview, valuePpm);
      await preview.waitForText(new RegExp(`${valuePpm}.ppm`));
    }
  },
  'gas-import-empty': openGasImport,
  async 'gas-import'(preview) {
    const rows = GAS_VALUES_PPM.map(
      (valuePpm, index) =>
        `09:30:0${index},${convertSitePointToWgs84([-6, 5 * index]).join()},${valuePpm}`,
    );
    const content = ['time,lon,lat,ch4_ppm', ...rows, '09:31:00,,,4'].join('\n');
    await openGasImport(preview);
    await preview.pickFiles(preview.t('gas.import.choose'), [{ name: 'survey.csv', content }]);
    await preview.waitForText(preview.t('gas.import.found', { count: rows.length }));
  },
});
