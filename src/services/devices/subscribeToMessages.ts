import type { Device, DeviceKind } from '@/domain/devices/types';
import type { Unsubscribe } from '@/platform/device';

import type { DeviceService } from './deviceService';

type PushBytes = (bytes: Uint8Array) => void;

/** Gives each connection its own decoder, so that a truncated message never joins the next. */
export function subscribeToMessages<Message>(
  devices: DeviceService,
  kind: DeviceKind,
  createDecoder: (onMessage: (message: Message) => void) => PushBytes,
  onMessage: (message: Message, device: Device) => void,
): Unsubscribe {
  const decoders = new Map<string, PushBytes>();
  return devices.subscribeToKind(kind, {
    onData(device, bytes) {
      const pushBytes =
        decoders.get(device.id) ??
        // The settings of the device may change during the connection.
        createDecoder((message) => onMessage(message, devices.findDevice(device.id) ?? device));
      decoders.set(device.id, pushBytes);
      pushBytes(bytes);
    },
    onEnd: (device) => decoders.delete(device.id),
  });
}
