import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';

import { ConfirmationHost } from '@/components/shared/ConfirmationHost';
import { OverlayHost } from '@/components/shared/OverlayHost';
import { ToastHost } from '@/components/shared/ToastHost';
import { createNotificationStore, NotificationContext } from '@/contexts/NotificationContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { createQueryClient } from '@/hooks/useServiceQuery';
import type { Services } from '@/services/Services';

import { CrashScreen } from './screens/CrashScreen';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(() => createQueryClient(services.database));
  const [notificationStore] = useState(createNotificationStore);

  /** A question of a crashed screen must not reappear over the project list. */
  function handleReset(): void {
    notificationStore.setState(notificationStore.getInitialState());
  }

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <QueryClientProvider client={queryClient}>
          <NotificationContext value={notificationStore}>
            <ErrorBoundary FallbackComponent={CrashScreen} onReset={handleReset}>
              <OverlayHost>
                {children}
                <ConfirmationHost />
              </OverlayHost>
              <ToastHost />
            </ErrorBoundary>
          </NotificationContext>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
