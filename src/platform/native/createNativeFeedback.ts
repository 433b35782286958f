import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import memoize from 'lodash/memoize';

import { toneAssets } from '@/assets/tones/toneAssets';
import type { Feedback, HapticEffect, Tone } from '@/platform/device';

const HAPTIC_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  refusal: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createNativeFeedback(): Feedback {
  const getPlayer = memoize((tone: Tone) => createAudioPlayer(toneAssets[tone]));

  async function startTone(tone: Tone): Promise<void> {
    // The app has its own sound setting, and a tone must not pause the user's music or call.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    const player = getPlayer(tone);
    // A player stays at the end of its file after playing.
    await player.seekTo(0);
    player.play();
  }

  return {
    playTone(tone) {
      startTone(tone).catch((error) => console.warn(`Cannot play tone=${tone}`, error));
    },
    playHaptic(effect) {
      HAPTIC_PLAYERS[effect]().catch((error) =>
        console.warn(`Cannot play effect=${effect}`, error),
      );
    },
  };
}
