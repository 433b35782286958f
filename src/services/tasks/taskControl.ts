import { AppError, hasErrorCode } from '@/domain/errors/AppError';

/** Lets the caller of a long task follow and cancel it. */
export interface TaskControl {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Returns the control of a stage that covers one part of the task's progress. */
export function createStageControl(
  control: TaskControl,
  startFraction: number,
  endFraction: number,
): TaskControl {
  return {
    signal: control.signal,
    onProgress: (fraction) =>
      control.onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}

export function isCancellation(error: unknown): boolean {
  return hasErrorCode(error, 'common.errors.cancelled');
}

export function throwIfCancelled({ signal }: TaskControl): void {
  if (signal?.aborted) {
    throw new AppError('common.errors.cancelled', 'The task was cancelled');
  }
}

const TIME_SLICE_MS = 30;

let lastYieldTimeMs = 0;

/**
 * Call it between two chunks of a long task. It reports progress, yields to the event loop once a
 * time slice is used, so that touches and position samples are handled, and throws on cancellation.
 */
export async function reportProgress(control: TaskControl, fraction: number): Promise<void> {
  if (Math.abs(Date.now() - lastYieldTimeMs) >= TIME_SLICE_MS) {
    control.onProgress?.(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldTimeMs = Date.now();
  }
  throwIfCancelled(control);
}
