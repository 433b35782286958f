import { type PrecisionFilter, validateSample } from '@/domain/position/groundPosition';
import type { GroundPosition, PositionSource } from '@/domain/position/types';
import type { ProjectSettings } from '@/domain/projects/types';

export type AverageSettings = Pick<ProjectSettings, 'crsCode' | 'avgMinSamples' | 'avgMaxSeconds'>;

export interface Average {
  settings: AverageSettings;
  /** The accepted positions. Its length is the displayed, averaged and stored sample count. */
  positions: GroundPosition[];
  rejectedCount: number;
  elapsedSeconds: number;
  limitSeconds: number;
  isRunning: boolean;
  /** True after a change of source, antenna height, height reference or filter dropped the samples. */
  wasRestarted: boolean;
}

export type AverageAction =
  | { type: 'addPosition'; position: GroundPosition }
  | { type: 'checkSetup'; source: PositionSource; filter: PrecisionFilter }
  | { type: 'addSecond' | 'stop' | 'continue' };

export function createAverage(settings: AverageSettings): Average {
  return {
    settings,
    positions: [],
    rejectedCount: 0,
    elapsedSeconds: 0,
    limitSeconds: settings.avgMaxSeconds,
    isRunning: true,
    wasRestarted: false,
  };
}

export function countMissingSamples({ positions, settings }: Average): number {
  return Math.max(0, settings.avgMinSamples - positions.length);
}

function isCompatiblePosition(positions: GroundPosition[], position: GroundPosition): boolean {
  const reference = positions.find(({ heightReference }) => heightReference) ?? positions[0];
  if (!reference) {
    return true;
  }
  const hasBothHeights = reference.heightReference !== null && position.heightReference !== null;
  return (
    reference.sourceId === position.sourceId &&
    reference.antennaHeightM === position.antennaHeightM &&
    (!hasBothHeights || reference.heightReference === position.heightReference)
  );
}

function restartAverage({ settings }: Average): Average {
  return { ...createAverage(settings), wasRestarted: true };
}

function checkSetup(average: Average, source: PositionSource, filter: PrecisionFilter): Average {
  const isStillValid = average.positions.every(
    ({ sourceId, antennaHeightM, sample }) =>
      sourceId === source.id &&
      antennaHeightM === source.antennaHeightM &&
      validateSample(sample, filter).isAccepted,
  );
  return isStillValid ? average : restartAverage(average);
}

function addPosition(average: Average, position: GroundPosition): Average {
  if (!isCompatiblePosition(average.positions, position)) {
    return addPosition(restartAverage(average), position);
  }
  if (!average.isRunning) {
    return average;
  }
  return position.validation.isAccepted
    ? { ...average, positions: [...average.positions, position] }
    : { ...average, rejectedCount: average.rejectedCount + 1 };
}

export function reduceAverage(average: Average, action: AverageAction): Average {
  switch (action.type) {
    case 'addPosition':
      return addPosition(average, action.position);
    case 'checkSetup':
      return checkSetup(average, action.source, action.filter);
    case 'addSecond': {
      const elapsedSeconds = average.elapsedSeconds + 1;
      return average.isRunning
        ? { ...average, elapsedSeconds, isRunning: elapsedSeconds < average.limitSeconds }
        : average;
    }
    case 'stop':
      return { ...average, isRunning: false };
    case 'continue': {
      const hasTimedOut = average.elapsedSeconds >= average.limitSeconds;
      const addedSeconds = hasTimedOut ? average.settings.avgMaxSeconds : 0;
      return { ...average, isRunning: true, limitSeconds: average.limitSeconds + addedSeconds };
    }
  }
}
