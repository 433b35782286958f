import { useEffect, useState } from 'react';

import { useNotifications } from '@/hooks/useNotifications';
import { useServices } from '@/hooks/useServices';
import type { BluetoothState } from '@/platform/transports';

/** Asks for the permission, and returns `null` until the user and the system have answered. */
export function useBluetoothState(): BluetoothState | null {
  const { bluetooth } = useServices().platform;
  const { showError } = useNotifications();
  const [state, setState] = useState<BluetoothState | null>(null);
  const [isPromptPending, setIsPromptPending] = useState(true);

  useEffect(() => {
    if (isPromptPending) {
      void bluetooth
        .requestAccess()
        .catch(showError)
        .finally(() => setIsPromptPending(false));
      return undefined;
    }
    return bluetooth.subscribeToState(setState);
  }, [bluetooth, isPromptPending, showError]);

  return state;
}

/** iOS reserves Bluetooth Classic for accessories whose maker has authorized the app. */
export function useHasSerialProfile(): boolean {
  return useServices().platform.system.operatingSystem === 'android';
}
