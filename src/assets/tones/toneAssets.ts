import type { Tone } from '@/platform/device';

/** Written by `dev/scripts/synthesizeTones.ts`. */
export const toneAssets: Record<Tone, number> = {
  accuracyLost: require('./accuracy-lost.wav'),
  accuracyRestored: require('./accuracy-restored.wav'),
  confirmation: require('./confirmation.wav'),
  refusal: require('./refusal.wav'),
  approach: require('./approach.wav'),
  arrival: require('./arrival.wav'),
  alarm: require('./alarm.wav'),
};
