import { playTone } from '@/services/feedback/playTone';
import type { ServiceContext } from '@/services/ServiceContext';

const MIN_TONE_INTERVAL_MS = 2000;

/**
 * Returns a function that takes the filter's result for each sample, and plays a tone when it
 * changes. A change that comes too soon after a tone is announced by a later sample, if it lasts.
 */
export function createAccuracyAlert(context: ServiceContext): (isAccepted: boolean) => void {
  let wasAccepted = true;
  let lastToneAtMs = -Infinity;

  return (isAccepted) => {
    if (isAccepted !== wasAccepted && Date.now() - lastToneAtMs >= MIN_TONE_INTERVAL_MS) {
      wasAccepted = isAccepted;
      lastToneAtMs = Date.now();
      playTone(context, isAccepted ? 'accuracyRestored' : 'accuracyLost');
    }
  };
}
