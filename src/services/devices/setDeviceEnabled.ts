import { isBluetoothTransport } from '@/domain/devices/endpoints';
import type { Services } from '@/services/Services';

/** Connects or disconnects at the user's request. Unlike an automatic attempt, it may prompt. */
export async function setDeviceEnabled(
  { platform, devices }: Services,
  { deviceId, isEnabled }: { deviceId: string; isEnabled: boolean },
): Promise<void> {
  const device = devices.findDevice(deviceId);
  if (isEnabled && device && isBluetoothTransport(device.transport)) {
    await platform.bluetooth.requestAccess();
  }
  await devices.updateDevice(deviceId, { isEnabled });
}
