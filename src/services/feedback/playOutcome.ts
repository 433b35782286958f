import type { ServiceContext } from '@/services/ServiceContext';

import { playTone } from './playTone';

/** Tells a user who is not looking at the screen that a measurement is stored. */
export function playConfirmation(context: ServiceContext): void {
  context.platform.feedback.playHaptic('success');
  playTone(context, 'confirmation');
}

export function playRefusal(context: ServiceContext): void {
  context.platform.feedback.playHaptic('refusal');
  playTone(context, 'refusal');
}
