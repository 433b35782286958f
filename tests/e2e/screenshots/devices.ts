import { SIMULATED_CASTER_LOGIN } from '@dev/fakes/createSimulatedCaster';
import { SIMULATED_RECEIVER_ENDPOINT } from '@dev/fakes/createSimulatedReceiver';

import type { DeviceKind } from '@/domain/devices/types';

import type { PreviewDriver } from '../support/createPreviewDriver';
import { defineScreenshots } from '../support/defineScreenshots';

async function openDevices({ t, press }: PreviewDriver): Promise<void> {
  await press(t('common.tabs.devices'));
}

async function openKindSheet(preview: PreviewDriver): Promise<void> {
  await openDevices(preview);
  await preview.press(preview.t('devices.add.action'));
}

async function openAddDevice(preview: PreviewDriver, kind: DeviceKind): Promise<void> {
  await openKindSheet(preview);
  await preview.press(preview.t(`devices.kinds.${kind}.examples`));
}

async function openNtrip(preview: PreviewDriver): Promise<void> {
  await openDevices(preview);
  await preview.press(preview.t('devices.ntrip.setUp'));
}

async function openMountpoints(preview: PreviewDriver, password: string): Promise<void> {
  const { t, fill, press, waitForText } = preview;
  await openNtrip(preview);
  await fill(t('devices.address.host'), SIMULATED_CASTER_LOGIN.host);
  await fill(t('devices.ntrip.username'), SIMULATED_CASTER_LOGIN.username);
  await fill(t('devices.ntrip.password'), password);
  await press(t('devices.ntrip.browse'));
  await waitForText('PARIS');
}

async function saveAccount(preview: PreviewDriver, password: string): Promise<void> {
  const { t, press, waitForText, emitEpochs } = preview;
  await openMountpoints(preview, password);
  await press('PARIS');
  await press(t('devices.ntrip.save'));
  await waitForText(t('devices.ntrip.enable'));
  await emitEpochs(1);
}

defineScreenshots(
  'devices',
  {
    empty: openDevices,
    async 'antenna-height'(preview) {
      await openAddDevice(preview, 'gnss');
      await preview.press(SIMULATED_RECEIVER_ENDPOINT.name);
      await preview.waitForText(preview.t('position.antenna.field'));
    },
  },
  { scenario: 'empty' },
);

defineScreenshots('devices', {
  async list(preview) {
    await saveAccount(preview, SIMULATED_CASTER_LOGIN.password);
    await preview.press(preview.t('common.back'));
    await openAddDevice(preview, 'detector');
    await preview.press(preview.t('devices.add.locatorDescription'));
    await preview.waitForText(/GNGGA/);
  },
  async lost(preview) {
    await openDevices(preview);
    await preview.page.evaluate(() => window.simulator.receiver.setPowered(false));
    await preview.waitForText(preview.t('devices.errors.unreachable'));
  },
  kinds: openKindSheet,
  'add-receiver': (preview) => openAddDevice(preview, 'gnss'),
  async 'add-rangefinder-bluetooth-off'(preview) {
    await preview.page.evaluate(() => window.simulator.bluetooth.setState('off'));
    await openAddDevice(preview, 'rangefinder');
  },
  async 'add-detector-bluetooth-denied'(preview) {
    await preview.page.evaluate(() => window.simulator.bluetooth.setState('denied'));
    await openAddDevice(preview, 'detector');
  },
  async 'network-address'(preview) {
    await openAddDevice(preview, 'gnss');
    await preview.press(preview.t('devices.transports.tcp'));
    await preview.press(preview.t('devices.connect'));
  },
  async receiver(preview) {
    await openDevices(preview);
    await preview.press(SIMULATED_RECEIVER_ENDPOINT.name);
  },
  'ntrip-new': openNtrip,
  'ntrip-mountpoints': (preview) => openMountpoints(preview, SIMULATED_CASTER_LOGIN.password),
  'ntrip-connected': (preview) => saveAccount(preview, SIMULATED_CASTER_LOGIN.password),
  'ntrip-refused': (preview) => saveAccount(preview, 'wrong'),
});
