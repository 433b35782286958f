import { createFakeFeedback, type FakeFeedback } from '@dev/fakes/createFakeFeedback';
import { Asset } from 'expo-asset';

import { toneAssets } from '@/assets/tones/toneAssets';
import type { HapticEffect, Unsubscribe } from '@/platform/device';

export interface BrowserFeedback extends FakeFeedback {
  subscribeToHaptics(listener: (effect: HapticEffect) => void): Unsubscribe;
}

export function createBrowserFeedback(): BrowserFeedback {
  const hapticListeners = new Set<(effect: HapticEffect) => void>();
  const feedback = createFakeFeedback();
  return {
    ...feedback,
    subscribeToHaptics(listener) {
      hapticListeners.add(listener);
      return () => hapticListeners.delete(listener);
    },
    playHaptic(effect) {
      feedback.playHaptic(effect);
      hapticListeners.forEach((listener) => listener(effect));
    },
    playTone(tone) {
      feedback.playTone(tone);
      // A browser refuses to play a sound before the first click on the page.
      new Audio(Asset.fromModule(toneAssets[tone]).uri).play().catch(() => undefined);
    },
  };
}
