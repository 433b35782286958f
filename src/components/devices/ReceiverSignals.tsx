import type { ReactElement } from 'react';

import { SignalBars } from '@/components/position/SignalBars';
import { usePositionState } from '@/hooks/position/usePosition';

/** The signal bars of the position source. It is empty while no satellite is reported. */
export function ReceiverSignals(): ReactElement | null {
  const satellites = usePositionState((state) => state.signal?.satellites);
  return satellites?.length ? <SignalBars satellites={satellites} /> : null;
}
