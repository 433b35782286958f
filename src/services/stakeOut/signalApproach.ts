import { createApproachDetector } from '@/domain/stakeOut/approachDetector';
import { createGuide, type GuidanceSettings, type StakeDesign } from '@/domain/stakeOut/guidance';
import type { Unsubscribe } from '@/platform/device';
import { playTone } from '@/services/feedback/playTone';
import type { Services } from '@/services/Services';

/** Marks the entry into the bullseye and into the tolerance with a tone and a haptic. */
export function signalApproach(
  services: Services,
  design: StakeDesign,
  settings: GuidanceSettings,
): Unsubscribe {
  const computeGuidance = createGuide(design, settings);
  const detectEntry = createApproachDetector(settings.stakeToleranceM);

  return services.positioning.subscribeToPositions((position) => {
    const guidance = computeGuidance(position);
    const zone = guidance && detectEntry(guidance.distanceM, position.validation.isAccepted);
    if (zone) {
      playTone(services, zone === 'withinTolerance' ? 'arrival' : 'approach');
      services.platform.feedback.playHaptic(zone === 'withinTolerance' ? 'success' : 'selection');
    }
  });
}
