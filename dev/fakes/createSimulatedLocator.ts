import { LOCATOR_ENDPOINT } from '@/domain/devices/endpoints';
import { formatSentence } from '@/protocols/nmea/sentences';
import { computePayloadChecksum, FRAME_LAYOUT } from '@/protocols/radiodetection/locatorDecoder';
import { computeFrameCrc } from '@/protocols/radiodetection/pppFrames';

import { createFakeInstrument } from './createFakeInstrument';
import type { FakeTransports } from './createFakeTransports';

const FREQUENCY_HZ = 8192;
const CURRENT_MA = 12;

export type LocatorProtocol = 'ascii' | 'ppp';

export interface SimulatedLocator {
  /** Connects to the phone, sends one reading and disconnects, as an RD8100 does. */
  sendReading(depthM: number, protocol?: LocatorProtocol): Promise<void>;
}

export function formatLocatorSentence(depthM: number): string {
  return formatSentence(
    `RDMRX,2,3,F03,0001,ACTIVE,${FREQUENCY_HZ}Hz,60,---,L,P,cm,${Math.round(depthM * 100)},` +
      `mA,${CURRENT_MA},dB,22,dBuV,0,2,M_UNUSED,${'0,'.repeat(24)}`,
  );
}

export function encodeLocatorFrame(depthM: number): Uint8Array {
  const { header, byteLength, payloadOffset } = FRAME_LAYOUT;
  const bytes = new Uint8Array(byteLength + 2);
  const frame = new DataView(bytes.buffer);
  bytes.set(header);
  frame.setUint16(payloadOffset - 2, byteLength - payloadOffset, true);
  frame.setFloat32(FRAME_LAYOUT.frequencyOffset, FREQUENCY_HZ, true);
  frame.setFloat32(FRAME_LAYOUT.depthOffset, depthM, true);
  frame.setFloat32(FRAME_LAYOUT.currentOffset, CURRENT_MA / 1000, true);
  frame.setUint32(FRAME_LAYOUT.checksumOffset, computePayloadChecksum(frame), true);
  frame.setUint16(byteLength, computeFrameCrc(bytes.subarray(0, byteLength)), true);
  const escapedBytes = [...bytes].flatMap((byte) =>
    byte === 0x7e || byte === 0x7d ? [0x7d, byte ^ 0x20] : byte,
  );
  return Uint8Array.of(0x7e, ...escapedBytes, 0x7e);
}

function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function createSimulatedLocator(transports: FakeTransports): SimulatedLocator {
  const instrument = createFakeInstrument(LOCATOR_ENDPOINT);
  return {
    async sendReading(depthM, protocol = 'ascii') {
      // The app listens again, and then accepts, asynchronously.
      await waitForNextTask();
      transports.connectToServer(instrument);
      await waitForNextTask();
      instrument.send(
        protocol === 'ascii' ? formatLocatorSentence(depthM) : encodeLocatorFrame(depthM),
      );
      instrument.dropConnection();
    },
  };
}
