import { createFakeLocation, type FakeLocation } from './createFakeLocation';
import {
  createFakeTransports,
  type FakeBluetooth,
  type FakeTransports,
} from './createFakeTransports';
import { createSimulatedOperator, type SimulatedOperator } from './createSimulatedOperator';
import { createSimulatedReceiver, type SimulatedReceiver } from './createSimulatedReceiver';

/** The platform's position and transport members, with the simulators that drive them. */
export interface FakeInstruments {
  location: FakeLocation;
  transports: FakeTransports;
  bluetooth: FakeBluetooth;
  operator: SimulatedOperator;
  receiver: SimulatedReceiver;
}

export function createFakeInstruments(): FakeInstruments {
  const operator = createSimulatedOperator();
  const receiver = createSimulatedReceiver(operator);
  const { transports, bluetooth } = createFakeTransports();
  transports.addInstrument(receiver);
  return { location: createFakeLocation(operator), transports, bluetooth, operator, receiver };
}
