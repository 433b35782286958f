import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Confirmation } from '@/contexts/NotificationContext';

import { useNotifications } from './useNotifications';

/** Returns a function that asks whether to discard unsaved changes. */
export function useDiscardQuestion(): (
  texts?: Partial<Pick<Confirmation, 'title' | 'message' | 'cancelLabel'>>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation, cancelConfirmation } = useNotifications();
  const isAskingRef = useRef(false);

  // A pending save can close the editor under the question, which would then discard saved data.
  useEffect(
    () => () => {
      if (isAskingRef.current) {
        cancelConfirmation();
      }
    },
    [cancelConfirmation],
  );

  return async ({ title, message, cancelLabel } = {}) => {
    isAskingRef.current = true;
    const isConfirmed = await requestConfirmation({
      title: title ?? t('common.discardChanges.title'),
      message: message ?? t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: cancelLabel ?? t('common.discardChanges.keepEditing'),
      isDestructive: true,
    });
    isAskingRef.current = false;
    return isConfirmed;
  };
}

/** Returns a function that closes an editor inside a screen, and asks first when it has changes. */
export function useDiscardConfirmation(): (hasChanges: boolean, onClose: () => void) => void {
  const askToDiscard = useDiscardQuestion();

  return async (hasChanges, onClose) => {
    if (!hasChanges || (await askToDiscard())) {
      onClose();
    }
  };
}
