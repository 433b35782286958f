import { usePositionState } from '@/hooks/position/usePosition';

/** Returns true while a fresh position passes the precision filter. */
export function useIsPositionAccepted(): boolean {
  return usePositionState(
    ({ problem, position }) => problem === null && position?.validation.isAccepted === true,
  );
}
