import type { Tone } from '@/platform/device';
import type { ServiceContext } from '@/services/ServiceContext';

/** Plays `tone` unless the user has turned the sound off. */
export function playTone({ platform, preferences }: ServiceContext, tone: Tone): void {
  if (preferences.store.getState().isSoundEnabled) {
    platform.feedback.playTone(tone);
  }
}
