import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Average,
  type AverageAction,
  type AverageSettings,
  countMissingSamples,
  createAverage,
  reduceAverage,
} from '@/domain/averaging/average';
import { averagePositions } from '@/domain/averaging/averagePositions';
import type { Vertex } from '@/domain/features/types';
import type { Unsubscribe } from '@/platform/device';
import { playRefusal } from '@/services/feedback/playOutcome';
import type { PositioningService } from '@/services/positioning/positioningService';
import type { ServiceContext } from '@/services/ServiceContext';

interface AveragingState {
  average: Average | null;
}

/** The one average in progress, whichever tool started it. */
export interface AveragingService {
  store: StoreApi<AveragingState>;
  startAverage(settings: AverageSettings): void;
  stopAverage(): void;
  continueAverage(): void;
  /** Stops the average and returns its vertex. Returns `null` while samples are missing. */
  acceptAverage(): Vertex | null;
  clearAverage(): void;
}

export function createAveragingService(
  context: ServiceContext,
  positioning: PositioningService,
): AveragingService {
  const store = createStore<AveragingState>(() => ({ average: null }));
  let subscriptions: Unsubscribe[] = [];

  function dispatchAction(action: AverageAction): void {
    store.setState(({ average }) => ({ average: average && reduceAverage(average, action) }));
  }

  /** The clock pauses while no position arrives, so that a lost receiver uses none of the time. */
  function handleSecond(): void {
    if (positioning.getFreshPosition()) {
      dispatchAction({ type: 'addSecond' });
    }
  }

  /** The setup can change while no sample arrives, as when the receiver is lost. */
  function checkSetup(): void {
    const filter = positioning.getFilter();
    if (filter) {
      dispatchAction({ type: 'checkSetup', source: positioning.getState().source, filter });
    }
  }

  /** The user may walk away while the app is in the background. */
  function handleForegroundChange(isInForeground: boolean): void {
    if (!isInForeground) {
      dispatchAction({ type: 'stop' });
    }
  }

  function unsubscribeAll(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
  }

  return {
    store,
    startAverage(settings) {
      unsubscribeAll();
      store.setState({ average: createAverage(settings) });
      if (positioning.getFreshPosition()?.validation.isAccepted === false) {
        playRefusal(context);
      }
      const intervalId = setInterval(handleSecond, 1000);
      subscriptions = [
        () => clearInterval(intervalId),
        positioning.subscribeToPositions((position) =>
          dispatchAction({ type: 'addPosition', position }),
        ),
        positioning.store.subscribe(checkSetup),
        context.platform.system.subscribeToForeground(handleForegroundChange),
      ];
    },
    stopAverage: () => dispatchAction({ type: 'stop' }),
    continueAverage: () => dispatchAction({ type: 'continue' }),
    acceptAverage() {
      const { average } = store.getState();
      if (!average || countMissingSamples(average) > 0) {
        return null;
      }
      dispatchAction({ type: 'stop' });
      return averagePositions(average.positions, average.settings.crsCode);
    },
    clearAverage() {
      unsubscribeAll();
      store.setState({ average: null });
    },
  };
}
