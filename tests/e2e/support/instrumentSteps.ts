import { SIMULATED_GAS_TRACKER_ENDPOINT } from '@dev/fakes/createSimulatedGasTracker';
import { SIMULATED_RANGEFINDER_ENDPOINT } from '@dev/fakes/createSimulatedRangefinder';
import { convertSitePointToWgs84, type SitePoint } from '@dev/scenarios/sampleSite';

import type { DeviceKind } from '@/domain/devices/types';
import { devices } from '@/storage/schema/devices';

import type { PreviewDriver } from './createPreviewDriver';

const SCANNED_NAMES = {
  rangefinder: SIMULATED_RANGEFINDER_ENDPOINT.name,
  gasTracker: SIMULATED_GAS_TRACKER_ENDPOINT.name,
};

/** Adds a simulated instrument from the home tabs, and stays on Devices. */
export async function addInstrument(
  { t, press, waitForText }: PreviewDriver,
  kind: Exclude<DeviceKind, 'gnss'>,
): Promise<void> {
  await press(t('common.tabs.devices'));
  await press(t('devices.add.action'));
  await press(t(`devices.kinds.${kind}.examples`));
  await press(kind === 'detector' ? t('devices.add.locatorDescription') : SCANNED_NAMES[kind]);
  await waitForText(t('devices.ntrip.setUp'));
}

export async function openMapWithInstrument(
  preview: PreviewDriver,
  kind: Exclude<DeviceKind, 'gnss'>,
): Promise<void> {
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
