import { useFocusEffect } from '@react-navigation/native';
import throttle from 'lodash/throttle';
import { useCallback, useEffect, useState } from 'react';

import type { GroundPosition } from '@/domain/position/types';
import {
  convertMagneticToGridDeg,
  convertTrueToGridDeg,
  updateWalkingDirection,
  type WalkingDirection,
} from '@/domain/stakeOut/headings';
import { usePreference } from '@/hooks/settings/usePreferences';
import { useServices } from '@/hooks/useServices';
import type { CompassHeading } from '@/platform/compass';

const COMPASS_INTERVAL_MS = 60;

interface DialHeading {
  /** The grid bearing at the top of the dial. */
  headingDeg: number;
  /** Except for `needsCalibration`, the dial falls back to north. */
  problem: 'noCompass' | 'needsCalibration' | 'notWalking' | null;
}

function useCompassHeading(isEnabled: boolean): CompassHeading | null {
  const { compass } = useServices().platform;
  const [heading, setHeading] = useState<CompassHeading | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      const updateHeading = throttle(setHeading, COMPASS_INTERVAL_MS);
      // After a failure the heading stays `null`, which the screen explains.
      const watch = compass.watchHeading(updateHeading).catch(() => null);
      return () => {
        void watch.then((stopWatch) => stopWatch?.());
        updateHeading.cancel();
      };
    }, [compass, isEnabled]),
  );
  return heading;
}

function useWalkingAzimuthDeg(): number | null {
  const { positioning } = useServices();
  const [direction, setDirection] = useState<WalkingDirection | null>(null);
  useEffect(
    () =>
      positioning.subscribeToPositions((position) =>
        setDirection((previous) => updateWalkingDirection(previous, position)),
      ),
    [positioning],
  );
  return direction?.azimuthDeg ?? null;
}

export function useDialHeading(position: GroundPosition, crsCode: string): DialHeading {
  const orientation = usePreference('dialOrientation');
  const compassHeading = useCompassHeading(orientation === 'compass');
  const walkingAzimuthDeg = useWalkingAzimuthDeg();

  if (orientation === 'north') {
    return { headingDeg: 0, problem: null };
  }
  const { coordinate, sample } = position;
  if (orientation === 'walking') {
    return walkingAzimuthDeg === null
      ? { headingDeg: 0, problem: 'notWalking' }
      : { headingDeg: convertTrueToGridDeg(walkingAzimuthDeg, coordinate, crsCode), problem: null };
  }
  if (!compassHeading) {
    return { headingDeg: 0, problem: 'noCompass' };
  }
  const { magneticHeadingDeg, needsCalibration } = compassHeading;
  return {
    headingDeg: convertMagneticToGridDeg(magneticHeadingDeg, coordinate, crsCode, sample.timeMs),
    problem: needsCalibration ? 'needsCalibration' : null,
  };
}
