import { type ApproachZone, getApproachZone } from './guidance';

/** A zone is left at this multiple of its radius, so that noise on its edge repeats no signal. */
const EXIT_RADIUS_FACTOR = 1.5;
const ZONE_RANKS: Record<ApproachZone, number> = { far: 0, near: 1, withinTolerance: 2 };

/** The detector returns the zone that a position enters from outside, or else `null`. */
export function createApproachDetector(
  toleranceM: number,
): (distanceM: number, isAccepted: boolean) => ApproachZone | null {
  let currentZone: ApproachZone = 'far';

  return (distanceM, isAccepted) => {
    if (!isAccepted) {
      return null;
    }
    const entryZone = getApproachZone(distanceM, toleranceM, true);
    if (ZONE_RANKS[entryZone] > ZONE_RANKS[currentZone]) {
      currentZone = entryZone;
      return entryZone;
    }
    const exitZone = getApproachZone(distanceM / EXIT_RADIUS_FACTOR, toleranceM, true);
    if (ZONE_RANKS[exitZone] < ZONE_RANKS[currentZone]) {
      currentZone = exitZone;
    }
    return null;
  };
}
