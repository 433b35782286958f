import { createStore, type StoreApi } from 'zustand/vanilla';

import { solveGeodesicDirect, solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import type { Coordinate } from '@/domain/geometry/types';
import type { FixType } from '@/domain/position/types';
import type { Unsubscribe } from '@/platform/device';

const EPOCH_INTERVAL_MS = 1000;

export interface OperatorState {
  /** The true WGS84 position. Its Z is ignored. */
  coordinate: Coordinate;
  /** The height of the antenna. */
  ellipsoidalHeightM: number;
  fixType: FixType;
  horizontalAccuracyM: number;
  /** Scatters the epochs around the true position, in a repeatable sequence. */
  hasNoise: boolean;
  destination: Coordinate | null;
  speedMPerS: number;
  courseDeg: number | null;
}

/** What an antenna measures at one instant. */
export interface SimulatedEpoch extends OperatorState {
  timeMs: number;
}

/** The person who carries both the phone and the receiver. */
export interface SimulatedOperator {
  store: StoreApi<OperatorState>;
  update(changes: Partial<OperatorState>): void;
  /** Each later epoch moves towards `destination`, at `speedMPerS`. */
  walkTo(destination: Coordinate): void;
  /** Emits epochs at once. Their times are at least one second apart. */
  emitEpochs(epochCount?: number): void;
  /** Emits one epoch a second, until the returned function is called. */
  start(): Unsubscribe;
  subscribeToEpochs(listener: (epoch: SimulatedEpoch) => void): Unsubscribe;
}

/** The Park–Miller generator. It returns values between 0 and 1, both excluded. */
function createSeededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function computeStep({
  coordinate,
  destination,
  speedMPerS,
}: OperatorState): Partial<OperatorState> {
  if (!destination) {
    return { courseDeg: null };
  }
  const { distanceM, azimuthDeg } = solveGeodesicInverse(coordinate, destination);
  return distanceM <= speedMPerS
    ? { coordinate: destination, destination: null, courseDeg: azimuthDeg }
    : {
        coordinate: solveGeodesicDirect(coordinate, azimuthDeg, speedMPerS),
        courseDeg: azimuthDeg,
      };
}

function addNoise(state: OperatorState, getRandom: () => number): OperatorState {
  // Successive GNSS errors are correlated, so they scatter less than the stated accuracy.
  const scatterM = state.horizontalAccuracyM / 2;
  const errorM = scatterM * Math.sqrt(-Math.log(getRandom()));
  return {
    ...state,
    coordinate: solveGeodesicDirect(state.coordinate, getRandom() * 360, errorM),
    ellipsoidalHeightM: state.ellipsoidalHeightM + (getRandom() * 2 - 1) * scatterM,
  };
}

export function createSimulatedOperator(): SimulatedOperator {
  const store = createStore<OperatorState>(() => ({
    coordinate: [4.8357, 45.764],
    ellipsoidalHeightM: 220,
    fixType: 'rtkFixed',
    horizontalAccuracyM: 0.02,
    hasNoise: false,
    destination: null,
    speedMPerS: 1.4,
    courseDeg: null,
  }));
  const listeners = new Set<(epoch: SimulatedEpoch) => void>();
  const getRandom = createSeededRandom(20_154);
  let timeMs = 0;

  function emitEpochs(epochCount = 1): void {
    for (let index = 0; index < epochCount; index++) {
      store.setState(computeStep);
      timeMs = Math.max(timeMs + EPOCH_INTERVAL_MS, Date.now() - (Date.now() % EPOCH_INTERVAL_MS));
      const state = store.getState();
      const epoch = { ...(state.hasNoise ? addNoise(state, getRandom) : state), timeMs };
      listeners.forEach((listener) => listener(epoch));
    }
  }

  return {
    store,
    emitEpochs,
    update: (changes) => store.setState(changes),
    walkTo: (destination) => store.setState({ destination }),
    start() {
      const timer = setInterval(() => emitEpochs(), EPOCH_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    subscribeToEpochs(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
