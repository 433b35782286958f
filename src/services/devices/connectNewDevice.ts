import type { Device, NewDevice } from '@/domain/devices/types';
import type { Services } from '@/services/Services';

export interface DeviceChoice extends NewDevice {
  needsPairing?: boolean;
}

/** Pairs, stores and connects the device that the user chose. A receiver becomes the source. */
export async function connectNewDevice(
  { platform, devices, positioning }: Services,
  choice: DeviceChoice,
): Promise<Device> {
  if (choice.needsPairing) {
    await platform.bluetooth.pairDevice(choice.address);
  }
  const device = await devices.addDevice(choice);
  if (device.kind === 'gnss') {
    await positioning.selectSource(device.id);
  }
  return device;
}
