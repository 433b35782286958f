import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useNotificationStore } from '@/hooks/useNotifications';

import { Button } from './Button';
import { Dialog } from './Dialog';

/** Shows the question of `requestConfirmation`. */
export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const store = useNotificationStore();
  const confirmation = useStore(store, (state) => state.confirmation);
  if (!confirmation) {
    return null;
  }

  function handleAnswer(isConfirmed: boolean): void {
    store.setState({ confirmation: null });
    confirmation?.resolve(isConfirmed);
  }

  return (
    <Dialog
      title={confirmation.title}
      message={confirmation.message}
      onDismiss={() => handleAnswer(false)}
      actions={
        <>
          <Button
            variant="outline"
            isWide
            label={confirmation.cancelLabel ?? t('common.cancel')}
            onPress={() => handleAnswer(false)}
          />
          <Button
            variant={confirmation.isDestructive ? 'danger' : 'primary'}
            isWide
            label={confirmation.confirmLabel}
            onPress={() => handleAnswer(true)}
          />
        </>
      }
    />
  );
}
