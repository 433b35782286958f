import { useCallback } from 'react';

import { useNotifications } from '@/hooks/useNotifications';
import { useServices } from '@/hooks/useServices';
import { playRefusal } from '@/services/feedback/playOutcome';

/**
 * Returns a function that reports the refusal of a tool's operation with a message, a tone and a
 * haptic. The tool's service queues its operations, so none is dropped while another is pending.
 */
export function useToolRunner(): (operation: Promise<unknown>) => void {
  const services = useServices();
  const { showError } = useNotifications();
  return useCallback(
    (operation) =>
      void operation.catch((error: unknown) => {
        playRefusal(services);
        showError(error);
      }),
    [services, showError],
  );
}
