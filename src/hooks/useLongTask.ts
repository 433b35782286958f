import { useCallback, useEffect, useRef, useState } from 'react';

import type { Services } from '@/services/Services';
import type { TaskControl } from '@/services/tasks/taskControl';

import {
  type ServiceMutation,
  type ServiceMutationOptions,
  useServiceMutation,
} from './useServiceMutation';

export interface LongTask<Input, Result = void> extends ServiceMutation<Input, Result> {
  progressFraction: number;
  cancel: () => void;
}

/** A mutation with progress. It keeps the screen on, and is cancelled when its screen closes. */
export function useLongTask<Input = void, Result = void>(
  callService: (services: Services, input: Input, control: TaskControl) => Promise<Result>,
  options?: ServiceMutationOptions,
): LongTask<Input, Result> {
  const [progressFraction, setProgressFraction] = useState(0);
  const abortControllerRef = useRef<AbortController | null>(null);

  const mutation = useServiceMutation(async (services, input: Input) => {
    const abortController = new AbortController();
    abortControllerRef.current?.abort();
    abortControllerRef.current = abortController;
    setProgressFraction(0);
    // Android suspends the timers between two chunks once the screen turns off.
    const releaseScreen = services.platform.system.keepScreenAwake();
    try {
      const control = { signal: abortController.signal, onProgress: setProgressFraction };
      return await callService(services, input, control);
    } finally {
      releaseScreen();
    }
  }, options);

  const cancel = useCallback(() => abortControllerRef.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  return { ...mutation, progressFraction, cancel };
}
