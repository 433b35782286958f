import type { Device } from '@/domain/devices/types';
import { connectNewDevice } from '@/services/devices/connectNewDevice';
import type { Services } from '@/services/Services';

import { SIMULATED_RECEIVER_ENDPOINT } from './createSimulatedReceiver';

/** Adds the simulated receiver and selects it, as the Devices screen does. */
export function connectSimulatedReceiver(services: Services): Promise<Device> {
  return connectNewDevice(services, { ...SIMULATED_RECEIVER_ENDPOINT, kind: 'gnss' });
}
