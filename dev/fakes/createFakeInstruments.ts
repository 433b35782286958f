import {
  createFakeBackgroundLocation,
  type FakeBackgroundLocation,
} from './createFakeBackgroundLocation';
import { createFakeCompass, type FakeCompass } from './createFakeCompass';
import type { FakeInstrument } from './createFakeInstrument';
import { createFakeLocation, type FakeLocation } from './createFakeLocation';
import {
  createFakeTransports,
  type FakeBluetooth,
  type FakeTransports,
} from './createFakeTransports';
import { createSimulatedCaster } from './createSimulatedCaster';
import { createSimulatedGasTracker, type SimulatedGasTracker } from './createSimulatedGasTracker';
import { createSimulatedLocator, type SimulatedLocator } from './createSimulatedLocator';
import { createSimulatedMobileManager } from './createSimulatedMobileManager';
import { createSimulatedOperator, type SimulatedOperator } from './createSimulatedOperator';
import {
  createSimulatedRangefinder,
  type SimulatedRangefinder,
} from './createSimulatedRangefinder';
import { createSimulatedReceiver, type SimulatedReceiver } from './createSimulatedReceiver';

/** The platform's position and transport members, with the simulators that drive them. */
export interface FakeInstruments {
  location: FakeLocation;
  backgroundLocation: FakeBackgroundLocation;
  compass: FakeCompass;
  transports: FakeTransports;
  bluetooth: FakeBluetooth;
  operator: SimulatedOperator;
  receiver: SimulatedReceiver;
  caster: FakeInstrument;
  rangefinder: SimulatedRangefinder;
  locator: SimulatedLocator;
  gasTracker: SimulatedGasTracker;
}

export function createFakeInstruments(): FakeInstruments {
  const operator = createSimulatedOperator();
  const location = createFakeLocation(operator);
  const receiver = createSimulatedReceiver(operator);
  const { transports, bluetooth } = createFakeTransports();
  const caster = createSimulatedCaster(operator);
  const rangefinder = createSimulatedRangefinder();
  const gasTracker = createSimulatedGasTracker();
  transports.addInstrument(receiver);
  transports.addInstrument(rangefinder);
  transports.addInstrument(gasTracker);
  transports.addInstrument(caster);
  transports.addInstrument(createSimulatedMobileManager(operator));
  return {
    location,
    backgroundLocation: createFakeBackgroundLocation(location),
    compass: createFakeCompass(),
    transports,
    bluetooth,
    operator,
    receiver,
    caster,
    rangefinder,
    locator: createSimulatedLocator(transports),
    gasTracker,
  };
}
