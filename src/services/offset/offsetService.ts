import isMatch from 'lodash/isMatch';
import noop from 'lodash/noop';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { averagePositions } from '@/domain/averaging/averagePositions';
import type { Device } from '@/domain/devices/types';
import { computeDeclinationDeg } from '@/domain/geodesy/declination';
import { addObservation, type Offset, solveOffset } from '@/domain/offset/offset';
import type { BaselineSide, OffsetMethod, Shot } from '@/domain/offset/types';
import {
  createTruPulseDecoder,
  type HorizontalVector,
  inferModelTraits,
  interpretVector,
} from '@/protocols/truPulse/truPulseDecoder';
import { subscribeToMessages } from '@/services/devices/subscribeToMessages';
import { playRefusal } from '@/services/feedback/playOutcome';
import type { ServiceContext } from '@/services/ServiceContext';
import type { Services } from '@/services/Services';

/** The Offset mode of the open recording. */
export interface OffsetService {
  store: StoreApi<Offset>;
  selectMethod(method: OffsetMethod): void;
  selectSide(side: BaselineSide): void;
  /** The station is the current position. Without an accepted one, the shot is refused. */
  addShot(shot: Shot): void;
  removeLastShot(): void;
  /** Stores the height of a rangefinder, and applies it to the shots that were not typed. */
  setInstrumentHeight(deviceId: string, instrumentHeightM: number): Promise<void>;
  /** Replaces the station of the last shot with the average in progress. */
  acceptStationAverage(): void;
  acceptOffset(): Promise<void>;
  dispose(): void;
}

type Dependencies = Pick<Services, 'devices' | 'positioning' | 'averaging' | 'recording'>;

export function createOffsetService(
  context: ServiceContext,
  { devices, positioning, averaging, recording }: Dependencies,
): OffsetService {
  const store = createStore<Offset>(() => ({ method: 'single', side: 'left', observations: [] }));

  function addShot(shot: Shot): void {
    const { session } = recording.store.getState();
    if (session?.value.inputMode !== 'offset') {
      return;
    }
    const position = positioning.getFreshPosition();
    if (!position?.validation.isAccepted) {
      playRefusal(context);
      return;
    }
    const offset = addObservation(store.getState(), {
      shot,
      station: averagePositions([position], session.project.crsCode),
      declinationDeg: computeDeclinationDeg(position.coordinate, position.sample.timeMs),
      geoid: positioning.getGeoid(),
    });
    store.setState(offset);
    if (solveOffset(offset)?.problem) {
      playRefusal(context);
    } else {
      context.platform.feedback.playHaptic('selection');
    }
  }

  function handleVector(vector: HorizontalVector, { id, name, settings }: Device): void {
    const traits = inferModelTraits(vector, settings);
    if (!isMatch(settings, traits)) {
      // After a failed write, the next shot infers the traits again.
      devices.updateDevice(id, { settings: traits }).catch(noop);
    }
    addShot({
      ...interpretVector(vector, traits),
      isAzimuthTrue: settings.isDeclinationApplied,
      instrumentHeightM: settings.instrumentHeightM,
      instrumentName: name,
    });
  }

  recording.store.subscribe(({ session }) => {
    if (session?.value.inputMode !== 'offset') {
      store.setState({ observations: [] });
    }
  });

  return {
    store,
    addShot,
    selectMethod: (method) =>
      store.setState(({ observations }) => ({
        method,
        observations: method === 'single' ? observations.slice(-1) : observations,
      })),
    selectSide: (side) => store.setState({ side }),
    removeLastShot: () =>
      store.setState(({ observations }) => ({ observations: observations.slice(0, -1) })),
    async setInstrumentHeight(deviceId, instrumentHeightM) {
      await devices.updateDevice(deviceId, { settings: { instrumentHeightM } });
      const observations = store.getState().observations.map(({ shot, ...observation }) => ({
        ...observation,
        shot: shot.instrumentName === null ? shot : { ...shot, instrumentHeightM },
      }));
      store.setState({ observations });
    },
    acceptStationAverage() {
      const station = averaging.acceptAverage();
      const { observations } = store.getState();
      const last = observations.at(-1);
      if (station && last) {
        store.setState({ observations: [...observations.slice(0, -1), { ...last, station }] });
        averaging.clearAverage();
      }
    },
    async acceptOffset() {
      const vertex = solveOffset(store.getState())?.solution?.vertex;
      if (vertex) {
        store.setState({ observations: [] });
        await recording.appendVertex(vertex);
      }
    },
    dispose: subscribeToMessages(devices, 'rangefinder', createTruPulseDecoder, handleVector),
  };
}
