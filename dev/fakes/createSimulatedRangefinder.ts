import type { DeviceEndpoint } from '@/domain/devices/types';
import { toRadians } from '@/domain/geometry/angles';
import { formatSentence } from '@/protocols/nmea/sentences';

import { createFakeInstrument, type FakeInstrument } from './createFakeInstrument';

export const SIMULATED_RANGEFINDER_ENDPOINT: DeviceEndpoint = {
  name: 'TruPulse 360',
  transport: 'ble',
  address: '02:00:00:00:03:60',
};

export interface SimulatedRangefinder extends FakeInstrument {
  /** A `distanceM` of `null` misses the target. */
  sendShot(distanceM: number | null, azimuthDeg: number, inclinationDeg?: number): void;
}

export function createSimulatedRangefinder(): SimulatedRangefinder {
  const instrument = createFakeInstrument(SIMULATED_RANGEFINDER_ENDPOINT);
  // The second decimal is the quality flag.
  const formatRange = (rangeM: number | null): string =>
    rangeM === null ? ',' : `${rangeM.toFixed(1)}0,M`;
  return {
    ...instrument,
    sendShot(distanceM, azimuthDeg, inclinationDeg = 0) {
      const slopeDistanceM = distanceM && distanceM / Math.cos(toRadians(inclinationDeg));
      const angles = `${azimuthDeg.toFixed(2)},D,${inclinationDeg.toFixed(2)},D`;
      instrument.send(
        formatSentence(
          `PLTIT,HV,${formatRange(distanceM)},${angles},${formatRange(slopeDistanceM)}`,
        ),
      );
    },
  };
}
