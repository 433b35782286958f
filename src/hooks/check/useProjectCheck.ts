import { useCallback, useEffect, useState } from 'react';

import type { CheckResult } from '@/domain/check/types';
import { useLongTask } from '@/hooks/useLongTask';
import { checkProject } from '@/services/check/checkProject';

interface ProjectCheck {
  result: CheckResult | null;
  error: Error | null;
  progressFraction: number;
  startCheck: () => void;
}

/** Starts the check when its screen opens, and cancels it when the screen closes. */
export function useProjectCheck(projectId: string): ProjectCheck {
  const [result, setResult] = useState<CheckResult | null>(null);
  const { run, error, progressFraction } = useLongTask(checkProject, { showsErrorToast: false });
  const startCheck = useCallback(() => run(projectId, setResult), [run, projectId]);
  useEffect(startCheck, [startCheck]);
  return { result, error, progressFraction, startCheck };
}
