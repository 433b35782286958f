import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Confirmation,
  NotificationContext,
  type NotificationStore,
  type Toast,
} from '@/contexts/NotificationContext';
import { AppError } from '@/domain/errors/AppError';
import { describeError } from '@/i18n/describeError';

interface Notifications {
  showToast: (message: string, intent?: Toast['intent']) => void;
  showError: (error: unknown) => void;
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** Closes the open question, which resolves to false. */
  cancelConfirmation: () => void;
}

export function useNotificationStore(): NotificationStore {
  const store = useContext(NotificationContext);
  if (!store) {
    throw new Error('useNotificationStore requires a NotificationContext provider');
  }
  return store;
}

export function useNotifications(): Notifications {
  const store = useNotificationStore();
  const { t } = useTranslation();
  return useMemo<Notifications>(
    () => ({
      showToast: (message, intent = 'success') => store.setState({ toast: { message, intent } }),
      showError(error) {
        if (!(error instanceof AppError)) {
          console.warn('Unexpected error', error);
        }
        store.setState({ toast: { message: describeError(t, error), intent: 'danger' } });
      },
      requestConfirmation(confirmation) {
        store.getState().confirmation?.resolve(false);
        return new Promise((resolve) =>
          store.setState({ confirmation: { ...confirmation, resolve } }),
        );
      },
      cancelConfirmation() {
        store.getState().confirmation?.resolve(false);
        store.setState({ confirmation: null });
      },
    }),
    [store, t],
  );
}
