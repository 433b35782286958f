import type { PositionSample, PositionSource } from '@/domain/position/types';
import type { PhoneLocation } from '@/platform/location';
import type { DeviceService } from '@/services/devices/deviceService';
import { toPhoneSample } from '@/services/positioning/phoneSample';
import type { PositioningService } from '@/services/positioning/positioningService';
import type { ServiceContext } from '@/services/ServiceContext';

/** The first location of the task can come from the system's cache. */
const MAX_FIRST_LOCATION_AGE_MS = 5000;

export interface TrackSources {
  positioning: PositioningService;
  devices: DeviceService;
}

export interface TrackFeed {
  /** False when the system refused the background task. */
  runsInBackground: boolean;
  stop(): Promise<void>;
}

/** A failure is only logged: the task stops itself at its next location. */
export function stopBackgroundUpdates({ platform }: ServiceContext): Promise<void> {
  return platform.backgroundLocation
    .stopUpdates()
    .catch((error: unknown) => console.warn('Cannot stop the location task', error));
}

/** Reports the samples of the selected source, with the screen on or off. */
export async function startTrackFeed(
  context: ServiceContext,
  { positioning, devices }: TrackSources,
  onSample: (sample: PositionSample, source: PositionSource) => void,
): Promise<TrackFeed> {
  const { platform, i18n } = context;
  const startTimeMs = Date.now();
  let isFirstLocation = true;

  // With a receiver selected, the task only keeps the process alive and drives the reconnection.
  function handleLocations(locations: PhoneLocation[]): void {
    devices.checkTimeouts();
    const { source } = positioning.getState();
    for (const location of locations) {
      const isCached = isFirstLocation && startTimeMs - location.timeMs > MAX_FIRST_LOCATION_AGE_MS;
      isFirstLocation = false;
      if (!source.isReceiver && !isCached) {
        onSample(toPhoneSample(location, null), source);
      }
    }
  }

  const notification = {
    title: i18n.t('tracks.notification.title'),
    body: i18n.t('tracks.notification.body'),
  };
  const runsInBackground = await platform.backgroundLocation
    .startUpdates(notification, handleLocations)
    .then(
      () => true,
      () => false,
    );
  const releasePositions = positioning.acquirePositions();
  const unsubscribe = positioning.subscribeToSamples((sample) => {
    const { source } = positioning.getState();
    // The foreground watch would overtake a delayed batch of the task, so the two are never mixed.
    if (source.isReceiver || !runsInBackground) {
      onSample(sample, source);
    }
  });

  return {
    runsInBackground,
    stop() {
      unsubscribe();
      releasePositions();
      return stopBackgroundUpdates(context);
    },
  };
}
