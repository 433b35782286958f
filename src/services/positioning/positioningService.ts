import once from 'lodash/once';
import throttle from 'lodash/throttle';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KnownDevice } from '@/domain/devices/types';
import type { GeoidGrid } from '@/domain/geodesy/types';
import type { PrecisionFilter } from '@/domain/position/groundPosition';
import {
  type GroundPosition,
  PHONE_SOURCE_ID,
  type PositionProblem,
  type PositionSample,
  type PositionSource,
  type SignalReport,
} from '@/domain/position/types';
import type { Unsubscribe } from '@/platform/device';
import type { LocationAccess } from '@/platform/location';
import type { DeviceService } from '@/services/devices/deviceService';
import type { ServiceContext } from '@/services/ServiceContext';

import { createPhoneSource } from './phoneSource';
import { createProjectPipeline, type PositioningProject } from './projectPipeline';
import { createReceiverSource } from './receiverSource';
import { createSourceMonitor, type SourceMonitor } from './sourceMonitor';

const DISPLAY_INTERVAL_MS = 200;

export interface PositionState {
  source: PositionSource;
  /** The latest sample of the source. It is out of date when there is a `problem`. */
  sample: PositionSample | null;
  /** `sample` in the open project. `null` without a project, and while its geoid loads. */
  position: GroundPosition | null;
  signal: SignalReport | null;
  problem: PositionProblem | null;
}

export interface PositioningService {
  /** For display: it follows `getState` at 5 Hz at most. */
  store: StoreApi<PositionState>;
  getState(): PositionState;
  /** Returns `null` when there is a problem. The filter may have rejected the position. */
  getFreshPosition(): GroundPosition | null;
  /** Returns `null` without a project. */
  getFilter(): PrecisionFilter | null;
  getGeoid(): GeoidGrid | null;
  subscribeToSamples(listener: (sample: PositionSample) => void): Unsubscribe;
  /** Reports every sample while a project is set, those that the filter rejects included. */
  subscribeToPositions(listener: (position: GroundPosition) => void): Unsubscribe;
  /** Resolves once the geoid has loaded. */
  setProject(project: PositioningProject | null): Promise<void>;
  /**
   * Keeps the phone's GPS on until the returned function is called, and asks for the permission
   * the first time. A selected receiver is always on.
   */
  acquirePositions(): Unsubscribe;
  requestLocationAccess(): Promise<LocationAccess>;
  selectSource(sourceId: string): Promise<void>;
  setAntennaHeight(sourceId: string, antennaHeightM: number): Promise<void>;
  dispose(): void;
}

export function createPositioningService(
  context: ServiceContext,
  devices: DeviceService,
): PositioningService {
  const { preferences, i18n } = context;
  const sampleListeners = new Set<(sample: PositionSample) => void>();
  const positionListeners = new Set<(position: GroundPosition) => void>();
  const phoneSource = createPhoneSource(context.platform);
  const pipeline = createProjectPipeline(context, (position) =>
    positionListeners.forEach((listener) => listener(position)),
  );
  let monitor: SourceMonitor | null = null;
  let monitoredSourceId: string | null = null;
  let acquisitionCount = 0;

  const store = createStore(getState);
  const publishState = throttle(() => store.setState(getState()), DISPLAY_INTERVAL_MS);

  function findSelectedReceiver(): KnownDevice | null {
    const device = devices.findDevice(preferences.store.getState().positionSourceId);
    return device?.kind === 'gnss' ? device : null;
  }

  function getSource(): PositionSource {
    const receiver = findSelectedReceiver();
    if (receiver) {
      const { id, name, settings } = receiver;
      const antennaHeightM = settings.isAntennaHeightApplied ? 0 : settings.antennaHeightM;
      return { id, name, isReceiver: true, isMocked: false, antennaHeightM };
    }
    const isMocked = monitor?.getLatestEpoch().isMocked ?? false;
    return {
      id: PHONE_SOURCE_ID,
      name: i18n.t(isMocked ? 'position.source.mocked' : 'position.source.phone'),
      isReceiver: false,
      isMocked,
      antennaHeightM: preferences.store.getState().phoneAntennaHeightM,
    };
  }

  function getState(): PositionState {
    const source = getSource();
    if (!monitor) {
      return { source, sample: null, position: null, signal: null, problem: 'noFix' };
    }
    const { sample, signal } = monitor.getLatestEpoch();
    const position = sample && pipeline.computePosition(sample, source);
    return { source, sample, position, signal, problem: monitor.getProblem() };
  }

  function handleSample(sample: PositionSample): void {
    // An approximate location is shown on the map, but never measured.
    if (monitor?.getProblem() === null) {
      sampleListeners.forEach((listener) => listener(sample));
      pipeline.pushSample(sample, getSource());
    }
  }

  function synchronizeSource(): void {
    const receiver = findSelectedReceiver();
    const sourceId = receiver?.id ?? (acquisitionCount > 0 ? PHONE_SOURCE_ID : null);
    if (sourceId !== monitoredSourceId) {
      monitor?.stop();
      monitor = null;
      monitoredSourceId = sourceId;
      if (sourceId !== null) {
        const source = receiver ? createReceiverSource(devices, receiver.id) : phoneSource;
        monitor = createSourceMonitor(source, { onSample: handleSample, onChange: publishState });
        monitor.start();
      }
    }
    publishState();
  }

  const subscriptions = [
    preferences.store.subscribe(synchronizeSource),
    devices.store.subscribe(synchronizeSource),
  ];
  synchronizeSource();

  return {
    store,
    getState,
    getFreshPosition() {
      const { position, problem } = getState();
      return problem === null ? position : null;
    },
    getFilter: pipeline.getFilter,
    getGeoid: pipeline.getGeoid,
    subscribeToSamples(listener) {
      sampleListeners.add(listener);
      return () => sampleListeners.delete(listener);
    },
    subscribeToPositions(listener) {
      positionListeners.add(listener);
      return () => positionListeners.delete(listener);
    },
    async setProject(project) {
      await pipeline.setProject(project);
      publishState();
    },
    acquirePositions() {
      acquisitionCount += 1;
      synchronizeSource();
      return once(() => {
        acquisitionCount -= 1;
        synchronizeSource();
      });
    },
    requestLocationAccess: phoneSource.requestAccess,
    selectSource: (positionSourceId) => preferences.updatePreferences({ positionSourceId }),
    setAntennaHeight: (sourceId, antennaHeightM) =>
      sourceId === PHONE_SOURCE_ID
        ? preferences.updatePreferences({ phoneAntennaHeightM: antennaHeightM })
        : devices.updateDevice(sourceId, { settings: { antennaHeightM } }),
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      acquisitionCount = 0;
      monitor?.stop();
      publishState.cancel();
    },
  };
}
