import { createStore, type StoreApi } from 'zustand/vanilla';

import { averagePositions } from '@/domain/averaging/averagePositions';
import type { Device } from '@/domain/devices/types';
import { isGasAlarm, isGasReadingDue } from '@/domain/gas/gasReadings';
import type { GasReading } from '@/domain/gas/types';
import type { Project } from '@/domain/projects/types';
import { createLineReader, readGasValue } from '@/protocols/gas/gasSentences';
import { subscribeToMessages } from '@/services/devices/subscribeToMessages';
import { playTone } from '@/services/feedback/playTone';
import type { ServiceContext } from '@/services/ServiceContext';
import type { Services } from '@/services/Services';

import { saveLiveReading } from './gasLayers';

const ALARM_INTERVAL_MS = 3000;

export interface TrackerState {
  lastSentence?: string;
  value?: number;
  /** Why the latest value is not on the map. */
  problem?: 'noPosition' | 'writeFailed' | null;
}

/** Geolocates the values of each connected gas tracker, and sounds their alarm. */
export interface GasService {
  /** By device id. */
  store: StoreApi<Record<string, TrackerState>>;
  setProject(project: Pick<Project, 'id' | 'crsCode'> | null): void;
  dispose(): void;
}

export function createGasService(
  context: ServiceContext,
  { devices, positioning }: Pick<Services, 'devices' | 'positioning'>,
): GasService {
  const store = createStore<Record<string, TrackerState>>(() => ({}));
  const lastSavedReadings = new Map<string, GasReading>();
  let project: Pick<Project, 'id' | 'crsCode'> | null = null;
  let lastAlarmTimeMs = -Infinity;

  function updateTracker(deviceId: string, changes: TrackerState): void {
    store.setState((trackers) => ({ [deviceId]: { ...trackers[deviceId], ...changes } }));
  }

  function playAlarm(): void {
    if (Math.abs(Date.now() - lastAlarmTimeMs) >= ALARM_INTERVAL_MS) {
      lastAlarmTimeMs = Date.now();
      context.platform.feedback.playHaptic('refusal');
      playTone(context, 'alarm');
    }
  }

  /** The precision filter does not apply: a leak is worth mapping at any known accuracy. */
  async function recordValue(value: number, { id, name, settings }: Device): Promise<void> {
    const position = positioning.getFreshPosition();
    if (!project || !position || position.sample.horizontalAccuracyM === null) {
      updateTracker(id, { problem: 'noPosition' });
      lastSavedReadings.delete(id);
      return;
    }
    const reading = { value, coordinate: position.coordinate, timeMs: position.sample.timeMs };
    if (!isGasReadingDue(lastSavedReadings.get(id), reading)) {
      return;
    }
    lastSavedReadings.set(id, reading);
    const source = { projectId: project.id, sourceName: name, scale: settings.gasScale };
    try {
      await saveLiveReading(
        context,
        source,
        reading,
        averagePositions([position], project.crsCode),
      );
      updateTracker(id, { problem: null });
    } catch {
      lastSavedReadings.delete(id);
      updateTracker(id, { problem: 'writeFailed' });
    }
  }

  function handleSentence(lastSentence: string, device: Device): void {
    const { gasField, gasScale } = device.settings;
    const value = gasField && readGasValue(lastSentence, gasField, gasScale.unit);
    if (value === null) {
      updateTracker(device.id, { lastSentence });
      return;
    }
    updateTracker(device.id, { lastSentence, value });
    if (isGasAlarm(value, gasScale)) {
      playAlarm();
    }
    void recordValue(value, device);
  }

  return {
    store,
    setProject(openProject) {
      project = openProject;
      lastSavedReadings.clear();
    },
    dispose: subscribeToMessages(devices, 'gasTracker', createLineReader, handleSentence),
  };
}
