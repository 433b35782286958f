import type { FakeInstrument } from './createFakeInstrument';
import { createFakeLocation, type FakeLocation } from './createFakeLocation';
import {
  createFakeTransports,
  type FakeBluetooth,
  type FakeTransports,
} from './createFakeTransports';
import { createSimulatedCaster } from './createSimulatedCaster';
import { createSimulatedMobileManager } from './createSimulatedMobileManager';
import { createSimulatedOperator, type SimulatedOperator } from './createSimulatedOperator';
import { createSimulatedReceiver, type SimulatedReceiver } from './createSimulatedReceiver';

/** The platform's position and transport members, with the simulators that drive them. */
export interface FakeInstruments {
  location: FakeLocation;
  transports: FakeTransports;
  bluetooth: FakeBluetooth;
  operator: SimulatedOperator;
  receiver: SimulatedReceiver;
  caster: FakeInstrument;
}

export function createFakeInstruments(): FakeInstruments {
  const operator = createSimulatedOperator();
  const receiver = createSimulatedReceiver(operator);
  const { transports, bluetooth } = createFakeTransports();
  const caster = createSimulatedCaster(operator);
  transports.addInstrument(receiver);
  transports.addInstrument(caster);
  transports.addInstrument(createSimulatedMobileManager(operator));
  return {
    location: createFakeLocation(operator),
    transports,
    bluetooth,
    operator,
    receiver,
    caster,
  };
}
