import type { DeviceEndpoint } from '@/domain/devices/types';

import { createFakeInstrument, type FakeInstrument } from './createFakeInstrument';

export const SIMULATED_GAS_TRACKER_ENDPOINT: DeviceEndpoint = {
  name: 'CH4 Probe 07',
  transport: 'ble',
  address: '02:00:00:00:C4:07',
};

export interface SimulatedGasTracker extends FakeInstrument {
  /** The sentence belongs to this simulator: no manufacturer publishes a format. */
  sendValue(valuePpm: number): void;
}

export function createSimulatedGasTracker(): SimulatedGasTracker {
  const instrument = createFakeInstrument(SIMULATED_GAS_TRACKER_ENDPOINT);
  return {
    ...instrument,
    sendValue: (valuePpm) => instrument.send(`SIMULATED;CH4=${valuePpm} ppm;BAT=87 %\r\n`),
  };
}
