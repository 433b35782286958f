import { SIMULATED_GAS_TRACKER_ENDPOINT } from '@dev/fakes/createSimulatedGasTracker';
import { SIMULATED_RANGEFINDER_ENDPOINT } from '@dev/fakes/createSimulatedRangefinder';
import { SIMULATED_RECEIVER_ENDPOINT } from '@dev/fakes/createSimulatedReceiver';
import { convertSitePointToWgs84, type SitePoint } from '@dev/scenarios/sampleSite';

import type { DeviceKind } from '@/domain/devices/types';

import type { PreviewDriver } from './createPreviewDriver';

const DEVICE_NAMES: Record<DeviceKind, string> = {
  gnss: SIMULATED_RECEIVER_ENDPOINT.name,
  rangefinder: SIMULATED_RANGEFINDER_ENDPOINT.name,
  detector: 'RD8100',
  gasTracker: SIMULATED_GAS_TRACKER_ENDPOINT.name,
};

/** Starts on Devices. It ends there too, or on the settings of a gas tracker. */
export async function addInstrument(
  { page, t, press, fill }: PreviewDriver,
  kind: DeviceKind,
): Promise<void> {
  await press(t('devices.add.action'));
  await press(t(`devices.kinds.${kind}.examples`));
  await press(DEVICE_NAMES[kind]);
  if (kind === 'gnss') {
    await fill(t('position.antenna.field'), '2');
    await press(t('common.save'));
  }
  await page.getByText(t('devices.add.otherConnections')).waitFor({ state: 'detached' });
}

export async function openMapWithInstrument(
  preview: PreviewDriver,
  kind: 'rangefinder' | 'detector',
): Promise<void> {
  await preview.press(preview.t('common.tabs.devices'));
  await addInstrument(preview, kind);
  await preview.press(preview.t('common.tabs.projects'));
  await preview.openProject();
}

export function standAtSitePoint(preview: PreviewDriver, point: SitePoint): Promise<void> {
  return preview.emitEpochs(1, { coordinate: convertSitePointToWgs84(point) });
}

export async function sendDepth(
  preview: PreviewDriver,
  point: SitePoint,
  depthM: number,
): Promise<void> {
  await standAtSitePoint(preview, point);
  await preview.page.evaluate((value) => window.simulator.locator.sendReading(value), depthM);
}

/** Resolves once the open line shows that it can, or cannot, take a vertex. */
export async function powerReceiver({ page, t }: PreviewDriver, isPowered: boolean): Promise<void> {
  await page.evaluate((value) => window.simulator.receiver.setPowered(value), isPowered);
  await page
    .getByRole('button', { name: t('recording.actions.addVertex'), disabled: !isPowered })
    .waitFor();
}
