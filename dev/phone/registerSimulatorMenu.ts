import type { FakeInstruments } from '@dev/fakes/createFakeInstruments';
import {
  FIX_TYPE_LABELS,
  simulateFixType,
  WALK_AZIMUTHS_DEG,
  walkInDirection,
} from '@dev/fakes/operatorCommands';
import { registerDevMenuItems } from 'expo-dev-client';

import { FIX_TYPES } from '@/domain/position/types';

const WALK_DISTANCE_M = 10;

/** Adds the simulator's controls to the development menu, which opens when the phone is shaken. */
export function registerSimulatorMenu({
  operator,
  receiver,
  rangefinder,
  locator,
  gasTracker,
}: FakeInstruments): void {
  void registerDevMenuItems([
    ...FIX_TYPES.map((fixType) => ({
      name: `Fix: ${FIX_TYPE_LABELS[fixType]}`,
      callback: () => simulateFixType(operator, fixType),
    })),
    ...Object.entries(WALK_AZIMUTHS_DEG).map(([direction, azimuthDeg]) => ({
      name: `Walk ${WALK_DISTANCE_M} m: ${direction}`,
      callback: () => walkInDirection(operator, azimuthDeg, WALK_DISTANCE_M),
    })),
    { name: 'Drop the receiver connection', callback: () => receiver.dropConnection() },
    { name: 'Rangefinder: shoot 20 m east', callback: () => rangefinder.sendShot(20, 90) },
    { name: 'Locator: send depth 0.85 m', callback: () => void locator.sendReading(0.85) },
    { name: 'Gas tracker: send 120 ppm', callback: () => gasTracker.sendValue(120) },
  ]);
}
