import pLimit from 'p-limit';

import type { GeoidGrid } from '@/domain/geodesy/types';
import type { PositionProblem } from '@/domain/position/types';
import type { Unsubscribe } from '@/platform/device';
import type { LocationAccess, PhoneLocation } from '@/platform/location';
import type { Platform } from '@/platform/Platform';
import { loadGeoid } from '@/services/geodesy/loadGeoid';

import type { GnssSource, GnssSourceListener } from './GnssSource';
import { toPhoneSample } from './phoneSample';

const STALE_TIMEOUT_MS = 5000;

/** The system sends no event when location is switched in the quick settings. */
const ACCESS_CHECK_INTERVAL_MS = 5000;

const PROBLEM_BY_ACCESS: Record<LocationAccess, PositionProblem | null> = {
  undetermined: 'permissionNeeded',
  granted: null,
  approximate: 'locationApproximate',
  denied: 'locationDenied',
  servicesOff: 'locationServicesOff',
};

export interface PhoneSource extends GnssSource {
  requestAccess(): Promise<LocationAccess>;
}

export function createPhoneSource(platform: Platform): PhoneSource {
  const enqueue = pLimit(1);
  let listener: GnssSourceListener | null = null;
  let stopWatch: Unsubscribe | null = null;
  let unsubscribeFromForeground: Unsubscribe | null = null;
  let accessTimer: ReturnType<typeof setInterval> | undefined;
  let egm96: GeoidGrid | null = null;
  let lastTimeMs: number | null = null;
  let hasPrompted = false;

  function handleLocation(location: PhoneLocation): void {
    // Only the first location can come from the cache. Later ones are not compared with the
    // phone's clock, which can differ from GPS time.
    const isCached = lastTimeMs === null && Date.now() - location.timeMs > STALE_TIMEOUT_MS;
    const isRepeated = location.timeMs === lastTimeMs;
    lastTimeMs = location.timeMs;
    if (!isCached && !isRepeated) {
      const sample = toPhoneSample(location, egm96);
      listener?.onSample({ sample, signal: null, isMocked: location.isMocked });
    }
  }

  function endWatch(): void {
    stopWatch?.();
    stopWatch = null;
    lastTimeMs = null;
  }

  async function startWatch(): Promise<void> {
    if (platform.system.operatingSystem === 'ios') {
      egm96 = await loadGeoid({ platform }, 'EGM96');
    }
    stopWatch = await platform.location.watchLocation(handleLocation, endWatch);
  }

  async function resolveAccess(): Promise<LocationAccess> {
    const access = await platform.location.getAccess();
    if (access !== 'undetermined' || hasPrompted) {
      return access;
    }
    hasPrompted = true;
    return platform.location.requestAccess();
  }

  async function synchronizeWatch(): Promise<void> {
    if (!listener) {
      return;
    }
    const access = await resolveAccess();
    const canWatch = access === 'granted' || access === 'approximate';
    if (canWatch && !stopWatch) {
      await startWatch();
    }
    // `stop` may have been called meanwhile.
    if (!canWatch || !listener) {
      endWatch();
    }
    listener?.onState(PROBLEM_BY_ACCESS[access]);
  }

  /** A failure leaves the source without a fix, and the next check tries again. */
  function refreshWatch(): Promise<void> {
    return enqueue(synchronizeWatch).catch(endWatch);
  }

  return {
    staleTimeoutMs: STALE_TIMEOUT_MS,
    start(nextListener) {
      listener = nextListener;
      accessTimer = setInterval(refreshWatch, ACCESS_CHECK_INTERVAL_MS);
      unsubscribeFromForeground = platform.system.subscribeToForeground((isInForeground) => {
        if (isInForeground) {
          void refreshWatch();
        }
      });
      void refreshWatch();
    },
    stop() {
      listener = null;
      clearInterval(accessTimer);
      unsubscribeFromForeground?.();
      endWatch();
    },
    async requestAccess() {
      const access = await platform.location.requestAccess();
      await refreshWatch();
      return access;
    },
  };
}
