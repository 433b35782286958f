import type { Feedback, HapticEffect, Tone } from '@/platform/device';

export interface FakeFeedback extends Feedback {
  playedTones: Tone[];
  playedHaptics: HapticEffect[];
}

export function createFakeFeedback(): FakeFeedback {
  const playedTones: Tone[] = [];
  const playedHaptics: HapticEffect[] = [];
  return {
    playedTones,
    playedHaptics,
    playTone: (tone) => playedTones.push(tone),
    playHaptic: (effect) => playedHaptics.push(effect),
  };
}
