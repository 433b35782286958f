import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useCallback, useMemo, useState } from 'react';

import type { GroundPosition } from '@/domain/position/types';
import {
  type ApproachZone,
  createGuide,
  getApproachZone,
  type Guidance,
  type GuidanceSettings,
  type StakeDesign,
} from '@/domain/stakeOut/guidance';
import { useFreshPosition } from '@/hooks/position/usePosition';
import { useServices } from '@/hooks/useServices';
import { signalApproach } from '@/services/stakeOut/signalApproach';

export interface LiveGuidance extends Guidance {
  position: GroundPosition;
  zone: ApproachZone;
}

/** Renders its caller for each displayed position. Returns `null` without a fresh one. */
export function useGuidance(design: StakeDesign, settings: GuidanceSettings): LiveGuidance | null {
  const position = useFreshPosition();
  const computeGuidance = useMemo(() => createGuide(design, settings), [design, settings]);
  const guidance = position && computeGuidance(position);
  if (!guidance) {
    return null;
  }
  const zone = getApproachZone(
    guidance.distanceM,
    settings.stakeToleranceM,
    position.validation.isAccepted,
  );
  return { ...guidance, position, zone };
}

/** Signals the approach and keeps the screen on, while the caller's screen is in front. */
export function useApproachSignals(
  design: StakeDesign,
  { crsCode, geoidId, stakeToleranceM }: GuidanceSettings,
): void {
  const services = useServices();
  // A reload of the targets yields an equal design, which must not repeat the signal.
  const [stableDesign, setStableDesign] = useState(design);
  if (!isEqual(design, stableDesign)) {
    setStableDesign(design);
  }

  useFocusEffect(useCallback(() => services.platform.system.keepScreenAwake(), [services]));
  useFocusEffect(
    useCallback(
      () => signalApproach(services, stableDesign, { crsCode, geoidId, stakeToleranceM }),
      [services, stableDesign, crsCode, geoidId, stakeToleranceM],
    ),
  );
}
