import { useTranslation } from 'react-i18next';

import { useNotifications } from './useNotifications';

/** Returns a function that closes an editor inside a screen, and asks first when it has changes. */
export function useDiscardConfirmation(): (hasChanges: boolean, close: () => void) => void {
  const { t } = useTranslation();
  const { requestConfirmation } = useNotifications();

  return async (hasChanges, close) => {
    const question = {
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.discardChanges.keepEditing'),
      isDestructive: true,
    };
    if (!hasChanges || (await requestConfirmation(question))) {
      close();
    }
  };
}
