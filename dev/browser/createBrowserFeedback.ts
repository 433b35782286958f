import { createFakeFeedback, type FakeFeedback } from '@dev/fakes/createFakeFeedback';
import { Asset } from 'expo-asset';

import { toneAssets } from '@/assets/tones/toneAssets';

export function createBrowserFeedback(): FakeFeedback {
  const feedback = createFakeFeedback();
  return {
    ...feedback,
    playTone(tone) {
      feedback.playTone(tone);
      // A browser refuses to play a sound before the first click on the page.
      new Audio(Asset.fromModule(toneAssets[tone]).uri).play().catch(() => undefined);
    },
  };
}
