import { CATALYST_ENDPOINT } from '@/domain/devices/endpoints';
import { QUALITY_BY_FIX_TYPE } from '@/protocols/nmea/formatFields';

import { createFakeInstrument, type FakeInstrument } from './createFakeInstrument';
import type { SimulatedOperator } from './createSimulatedOperator';

/** Trimble Mobile Manager's V1 WebSocket. Its messages follow Trimble's samples, not a capture. */
export function createSimulatedMobileManager(operator: SimulatedOperator): FakeInstrument {
  const instrument = createFakeInstrument(CATALYST_ENDPOINT);
  operator.subscribeToEpochs((epoch) =>
    instrument.send(
      JSON.stringify({
        longitude: epoch.coordinate[0],
        latitude: epoch.coordinate[1],
        altitude: epoch.ellipsoidalHeightM,
        hrms: epoch.horizontalAccuracyM,
        vrms: epoch.horizontalAccuracyM * 1.5,
        diffStatus: QUALITY_BY_FIX_TYPE[epoch.fixType],
        diffAge: 1,
        satellites: 24,
        utcTimeStamp: new Date(epoch.timeMs).toISOString(),
      }),
    ),
  );
  return instrument;
}
