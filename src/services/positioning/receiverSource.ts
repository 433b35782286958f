import type { ConnectionState } from '@/domain/devices/types';
import { shiftItrfSample } from '@/domain/position/shiftItrfSample';
import type { GnssEpoch, PositionProblem } from '@/domain/position/types';
import type { Unsubscribe } from '@/platform/device';
import { createCatalystDecoder } from '@/protocols/catalyst/catalystDecoder';
import type { GnssDecoder } from '@/protocols/GnssDecoder';
import { createNmeaDecoder } from '@/protocols/nmea/nmeaDecoder';
import type { DeviceService } from '@/services/devices/deviceService';

import type { GnssSource } from './GnssSource';

const STALE_TIMEOUT_MS = 3000;

/** A pause of this length ends the burst of sentences of one epoch. */
const EPOCH_END_TIMEOUT_MS = 250;

const PROBLEM_BY_STATE: Record<ConnectionState, PositionProblem | null> = {
  disconnected: 'receiverDisconnected',
  connecting: 'receiverConnecting',
  listening: 'receiverConnecting',
  connected: null,
  lost: 'receiverLost',
};

export function createReceiverSource(devices: DeviceService, deviceId: string): GnssSource {
  let subscriptions: Unsubscribe[] = [];
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function isItrf(): boolean {
    return devices.findDevice(deviceId)?.settings.isItrf ?? false;
  }

  function createDecoder(onEpoch: (epoch: GnssEpoch) => void): GnssDecoder {
    if (devices.findDevice(deviceId)?.transport === 'catalyst') {
      return createCatalystDecoder(onEpoch, isItrf);
    }
    return createNmeaDecoder(({ sample, signal }) =>
      onEpoch({
        sample: sample && isItrf() ? shiftItrfSample(sample, sample.timeMs) : sample,
        signal,
      }),
    );
  }

  return {
    staleTimeoutMs: STALE_TIMEOUT_MS,
    start(listener) {
      let decoder = createDecoder(listener.onSample);

      function reportState(): void {
        const state = devices.findDevice(deviceId)?.status.state ?? 'disconnected';
        listener.onState(PROBLEM_BY_STATE[state]);
      }

      subscriptions = [
        devices.store.subscribe(reportState),
        devices.subscribeToKind('gnss', {
          onData(device, bytes) {
            if (device.id === deviceId) {
              clearTimeout(flushTimer);
              flushTimer = setTimeout(() => decoder.flush(), EPOCH_END_TIMEOUT_MS);
              decoder.pushBytes(bytes);
            }
          },
          onEnd(device) {
            if (device.id === deviceId) {
              decoder = createDecoder(listener.onSample);
            }
          },
        }),
      ];
      reportState();
    },
    stop() {
      clearTimeout(flushTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
