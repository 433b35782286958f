import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useDiscardQuestion } from './useDiscardConfirmation';
import { useNotifications } from './useNotifications';

interface LeaveGuardOptions {
  hasUnsavedChanges: boolean;
  /** Replace the generic question. */
  title?: string;
  message?: string;
  /** Runs after the user confirms. The screen stays open when it fails. */
  onDiscard?: () => Promise<void>;
}

/**
 * Asks before any way out of the screen: a button, Android Back or the back gesture. Call
 * `allowLeaving` after a successful save, before navigating.
 */
export function useLeaveGuard(options: LeaveGuardOptions): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const askToDiscard = useDiscardQuestion();
  const { showError } = useNotifications();
  const isLeavingAllowedRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    const isConfirmed = await askToDiscard(options);
    if (isConfirmed) {
      await options.onDiscard?.();
    }
    return isConfirmed;
  }

  usePreventRemove(options.hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    confirmDiscard()
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action))
      .catch(showError);
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
  return { allowLeaving };
}
