import { useEffect, useState } from 'react';

import type { Project } from '@/domain/projects/types';
import type { StakeGoal } from '@/domain/stakeOut/goals';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useServices } from '@/hooks/useServices';
import { markStaked, type StakeResult } from '@/services/stakeOut/markStaked';

interface StakeMeasurement {
  /** `null` until the measurement is committed. */
  result: StakeResult | null;
  /** After a failed save the average remains, and `acceptAverage` stores the same position. */
  error: Error | null;
  acceptAverage: () => void;
}

/** Averages the position for as long as its caller is mounted, or until it is accepted. */
export function useStakeMeasurement(project: Project, goal: StakeGoal): StakeMeasurement {
  const { averaging } = useServices();
  const [result, setResult] = useState<StakeResult | null>(null);
  const { run, error } = useServiceMutation(markStaked, { showsErrorToast: false });
  const { crsCode, avgMinSamples, avgMaxSeconds } = project;

  useEffect(() => {
    averaging.startAverage({ crsCode, avgMinSamples, avgMaxSeconds });
    return averaging.clearAverage;
  }, [averaging, crsCode, avgMinSamples, avgMaxSeconds]);

  function acceptAverage(): void {
    const vertex = averaging.acceptAverage();
    if (vertex) {
      run({ project, goal, vertex }, setResult);
    }
  }

  return { result, error, acceptAverage };
}
