import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceEndpoint } from '@/domain/devices/types';
import { formatSentence } from '@/protocols/nmea/sentences';

import { createFakeInstrument, type FakeInstrument } from './createFakeInstrument';
import type { SimulatedOperator } from './createSimulatedOperator';
import { formatNmeaEpoch } from './formatNmeaEpoch';

/** Sent while no epoch is, so that a test that emits few epochs does not lose the receiver. */
const STATUS_SENTENCE = formatSentence('GNTXT,01,01,02,ANTSTATUS=OK');

export const SIMULATED_RECEIVER_ENDPOINT: DeviceEndpoint = {
  name: 'RTK Rover 4F2A',
  transport: 'ble',
  address: '02:00:00:00:4F:2A',
};

export interface SimulatedReceiver extends FakeInstrument {
  replayStore: StoreApi<{ remainingChunks: Uint8Array[] }>;
  /** Sends the capture in place of the operator's position, one GGA an epoch, until it ends. */
  replayCapture(bytes: Uint8Array): void;
}

function splitBeforeEachGga(bytes: Uint8Array): Uint8Array[] {
  const text = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  const ggaOffsets = Array.from(text.matchAll(/\$..GGA,/g), (match) => match.index);
  return ggaOffsets.map((offset, index) =>
    bytes.subarray(index === 0 ? 0 : offset, ggaOffsets[index + 1]),
  );
}

export function createSimulatedReceiver(operator: SimulatedOperator): SimulatedReceiver {
  const instrument = createFakeInstrument(SIMULATED_RECEIVER_ENDPOINT);
  const replayStore = createStore(() => ({ remainingChunks: [] as Uint8Array[] }));
  let statusTimer: ReturnType<typeof setInterval> | undefined;

  function restartStatusTimer(): void {
    clearInterval(statusTimer);
    if (instrument.store.getState().isConnected) {
      statusTimer = setInterval(() => instrument.send(STATUS_SENTENCE), 1500);
    }
  }

  instrument.store.subscribe((current, previous) => {
    if (current.isConnected !== previous.isConnected) {
      instrument.send(STATUS_SENTENCE);
      restartStatusTimer();
    }
  });

  operator.subscribeToEpochs((epoch) => {
    const [captureChunk, ...remainingChunks] = replayStore.getState().remainingChunks;
    if (captureChunk) {
      replayStore.setState({ remainingChunks });
    }
    instrument.send(captureChunk ?? formatNmeaEpoch(epoch));
    restartStatusTimer();
  });

  return {
    ...instrument,
    replayStore,
    replayCapture: (bytes) => replayStore.setState({ remainingChunks: splitBeforeEachGga(bytes) }),
  };
}
