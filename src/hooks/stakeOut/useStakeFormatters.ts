import type { GuidanceSettings } from '@/domain/stakeOut/guidance';
import { useFormatters } from '@/hooks/useFormatters';
import type { Quantity } from '@/i18n/formatters';

/** Under this tolerance, centimetres would hide which side of it a distance is on. */
const MILLIMETRE_DISPLAY_LIMIT_M = 0.05;

interface StakeFormatters {
  formatDistance: (distanceM: number | null) => string;
  describeDistance: (distanceM: number | null) => Quantity;
  /** Shows the sign of a positive value too. */
  describeDelta: (deltaM: number | null) => Quantity;
}

/** A long distance has fewer decimals, so that it fits the width of a short one. */
export function useStakeFormatters({ stakeToleranceM }: GuidanceSettings): StakeFormatters {
  const { describeLength, formatLength } = useFormatters();

  function getDecimalCount(distanceM: number | null): number {
    const magnitudeM = Math.abs(distanceM ?? 0);
    if (magnitudeM >= 1000) return 0;
    if (magnitudeM >= 100) return 1;
    return stakeToleranceM < MILLIMETRE_DISPLAY_LIMIT_M && magnitudeM < 10 ? 3 : 2;
  }

  const describeDistance = (distanceM: number | null): Quantity =>
    describeLength(distanceM, getDecimalCount(distanceM));

  return {
    formatDistance: (distanceM) => formatLength(distanceM, getDecimalCount(distanceM)),
    describeDistance,
    describeDelta(deltaM) {
      // From 10 m, the sign takes the width of one decimal.
      const isLong = Math.abs(deltaM ?? 0) >= 10;
      const decimalCount = Math.max(0, getDecimalCount(deltaM) - (isLong ? 1 : 0));
      const { value, unit } = describeLength(deltaM, decimalCount);
      const isPositive = (deltaM ?? 0) > 0 && /[1-9]/.test(value);
      return { value: isPositive ? `+${value}` : value, unit };
    },
  };
}
