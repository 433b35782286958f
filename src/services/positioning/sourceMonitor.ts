import type { GnssEpoch, PositionProblem, PositionSample } from '@/domain/position/types';

import type { GnssSource } from './GnssSource';

interface MonitorEvents {
  onSample(sample: PositionSample): void;
  onChange(): void;
}

/** Runs one source, and judges whether its latest sample is still usable. */
export interface SourceMonitor {
  start(): void;
  stop(): void;
  /** Its sample is the latest one with a fix, however old. */
  getLatestEpoch(): GnssEpoch;
  getProblem(): PositionProblem | null;
}

export function createSourceMonitor(source: GnssSource, events: MonitorEvents): SourceMonitor {
  let latestEpoch: GnssEpoch = { sample: null, signal: null };
  let sourceProblem: PositionProblem | null = null;
  /** `null` while there is no fix. */
  let sampleReceivedAtMs: number | null = null;
  let staleTimer: ReturnType<typeof setTimeout> | undefined;
  let hasStaleTimerFired = false;

  function handleStaleTimeout(): void {
    hasStaleTimerFired = true;
    events.onChange();
  }

  function handleEpoch(epoch: GnssEpoch): void {
    // A source that repeats its last position must become stale.
    if (epoch.sample && epoch.sample.timeMs === latestEpoch.sample?.timeMs) {
      return;
    }
    clearTimeout(staleTimer);
    hasStaleTimerFired = false;
    if (epoch.sample) {
      latestEpoch = epoch;
      sampleReceivedAtMs = Date.now();
      staleTimer = setTimeout(handleStaleTimeout, source.staleTimeoutMs);
      events.onSample(epoch.sample);
    } else {
      latestEpoch = { ...epoch, sample: latestEpoch.sample };
      sampleReceivedAtMs = null;
    }
    events.onChange();
  }

  function handleState(problem: PositionProblem | null): void {
    if (problem !== sourceProblem) {
      if (sourceProblem !== null) {
        // A sample from before the recovery must not count as a fix.
        sampleReceivedAtMs = null;
      }
      sourceProblem = problem;
      events.onChange();
    }
  }

  return {
    start: () => source.start({ onSample: handleEpoch, onState: handleState }),
    stop() {
      clearTimeout(staleTimer);
      source.stop();
    },
    getLatestEpoch: () => latestEpoch,
    getProblem() {
      if (sourceProblem !== null || sampleReceivedAtMs === null) {
        return sourceProblem ?? 'noFix';
      }
      // The clock is checked too, because Android suspends timers in the background.
      const ageMs = Date.now() - sampleReceivedAtMs;
      return hasStaleTimerFired || ageMs >= source.staleTimeoutMs ? 'stale' : null;
    },
  };
}
