import type { GnssEpoch, PositionProblem } from '@/domain/position/types';

export interface GnssSourceListener {
  onSample(epoch: GnssEpoch): void;
  /** `null` means that the source works, although it may have no fix yet. */
  onState(problem: PositionProblem | null): void;
}

/** The phone's GPS or an external receiver. */
export interface GnssSource {
  /** The time without a sample after which the position is stale. */
  staleTimeoutMs: number;
  start(listener: GnssSourceListener): void;
  stop(): void;
}
