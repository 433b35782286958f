import { useMutation } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { useCallback, useRef } from 'react';

import type { Services } from '@/services/Services';
import { isCancellation } from '@/services/tasks/taskControl';

import { useNotifications } from './useNotifications';
import { useServices } from './useServices';

export interface ServiceMutation<Input, Result = void> {
  /** Ignores a call whose input equals that of the pending call, as after a double tap. */
  run: (input: Input, onSuccess?: (result: Result) => void) => void;
  isPending: boolean;
  /** The failure of the latest call. A cancellation is not a failure. */
  error: Error | null;
}

export interface ServiceMutationOptions {
  /** Set it to false when the screen shows `error` itself. */
  showsErrorToast?: boolean;
}

export function useServiceMutation<Input = void, Result = void>(
  callService: (services: Services, input: Input) => Promise<Result>,
  { showsErrorToast = true }: ServiceMutationOptions = {},
): ServiceMutation<Input, Result> {
  const services = useServices();
  const { showError } = useNotifications();
  const pendingCallRef = useRef<{ input: Input } | null>(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => callService(services, input),
    onError(callError) {
      if (showsErrorToast && !isCancellation(callError)) {
        showError(callError);
      }
    },
    onSettled() {
      pendingCallRef.current = null;
    },
  });

  const run = useCallback(
    (input: Input, onSuccess?: (result: Result) => void) => {
      if (!isEqual(pendingCallRef.current, { input })) {
        pendingCallRef.current = { input };
        mutate(input, { onSuccess: (result) => onSuccess?.(result) });
      }
    },
    [mutate],
  );

  return { run, isPending, error: isCancellation(error) ? null : error };
}
