import noop from 'lodash/noop';
import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { averagePositions } from '@/domain/averaging/averagePositions';
import type { KeptReading } from '@/domain/detector/depths';
import { AppError } from '@/domain/errors/AppError';
import type { DetectorReading } from '@/domain/features/types';
import type { GroundPosition } from '@/domain/position/types';
import type { Project } from '@/domain/projects/types';
import { createLocatorDecoder } from '@/protocols/radiodetection/locatorDecoder';
import { subscribeToMessages } from '@/services/devices/subscribeToMessages';
import { playConfirmation, playRefusal } from '@/services/feedback/playOutcome';
import type { ServiceContext } from '@/services/ServiceContext';
import type { Services } from '@/services/Services';
import {
  deleteKeptReading,
  insertKeptReading,
  listKeptReadings,
} from '@/storage/detector/keptReadingRepository';

import { savePoint } from './savePoint';

export interface DetectorState {
  keptReadings: KeptReading[];
  /** The latest reading, once it is recorded in the open project. */
  recordedReading: DetectorReading | null;
}

/** Records each reading of a cable locator at the current position, or else keeps it. */
export interface DetectorService {
  store: StoreApi<DetectorState>;
  setProject(project: Pick<Project, 'id' | 'crsCode'> | null): void;
  placeAtPosition(keptReading: KeptReading): Promise<void>;
  attachToLastVertex(keptReading: KeptReading): Promise<void>;
  discardReading(keptReading: KeptReading): Promise<void>;
  /** Resolves once each received reading is recorded or kept. */
  flush(): Promise<void>;
  dispose(): Promise<void>;
}

export async function createDetectorService(
  context: ServiceContext,
  { devices, positioning, recording }: Pick<Services, 'devices' | 'positioning' | 'recording'>,
): Promise<DetectorService> {
  const { database } = context;
  const storedReadings = await database.read(listKeptReadings);
  const store = createStore<DetectorState>(() => ({
    keptReadings: storedReadings,
    recordedReading: null,
  }));
  const enqueue = pLimit(1);
  let project: Pick<Project, 'id' | 'crsCode'> | null = null;

  async function recordReading(
    reading: DetectorReading,
    position: GroundPosition | null,
  ): Promise<void> {
    if (!project || !position?.validation.isAccepted) {
      throw new AppError('recording.errors.noPosition', 'The position is stale or rejected');
    }
    const vertex = { ...averagePositions([position], project.crsCode), reading };
    // The draft may be finished or closed before the vertex reaches it.
    const hasSession = recording.store.getState().session !== null;
    const isAppended = hasSession && (await recording.appendVertex(vertex));
    if (!isAppended) {
      await savePoint(context, project.id, vertex);
      playConfirmation(context);
    }
    store.setState({ recordedReading: recording.store.getState().failedWrite ? null : reading });
  }

  async function keepReading(reading: DetectorReading): Promise<void> {
    const keptReading = { id: createUuid(), receivedAt: new Date().toISOString(), reading };
    // When the disk is full, the reading is still kept in memory.
    await database.write((transaction) => insertKeptReading(transaction, keptReading)).catch(noop);
    store.setState(({ keptReadings }) => ({
      keptReadings: [...keptReadings, keptReading],
      recordedReading: null,
    }));
    playRefusal(context);
  }

  function handleReading(reading: DetectorReading): void {
    // The position is read now: the user walks on while earlier readings are written.
    const position = positioning.getFreshPosition();
    void enqueue(() => recordReading(reading, position).catch(() => keepReading(reading)));
  }

  /** Passes the reading to `consume` and then removes it. A second call for it does nothing. */
  function takeKeptReading(
    { id, reading }: KeptReading,
    consume?: (reading: DetectorReading) => Promise<void>,
  ): Promise<void> {
    return enqueue(async () => {
      const { keptReadings } = store.getState();
      if (keptReadings.some((other) => other.id === id)) {
        await consume?.(reading);
        store.setState({ keptReadings: keptReadings.filter((other) => other.id !== id) });
        await database.write((transaction) => deleteKeptReading(transaction, id));
      }
    });
  }

  const flush = (): Promise<void> => enqueue(noop);
  const unsubscribe = subscribeToMessages(devices, 'detector', createLocatorDecoder, handleReading);

  return {
    store,
    flush,
    setProject(openProject) {
      project = openProject;
      store.setState({ recordedReading: null });
    },
    placeAtPosition: (keptReading) =>
      takeKeptReading(keptReading, (reading) =>
        recordReading(reading, positioning.getFreshPosition()),
      ),
    attachToLastVertex: (keptReading) => takeKeptReading(keptReading, recording.setLastReading),
    discardReading: (keptReading) => takeKeptReading(keptReading),
    dispose() {
      unsubscribe();
      return flush();
    },
  };
}
