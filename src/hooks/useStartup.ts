import noop from 'lodash/noop';
import once from 'lodash/once';
import { useEffect, useState } from 'react';

import type { Platform } from '@/platform/Platform';
import { createServices, type Services } from '@/services/Services';

type Startup =
  | { status: 'starting' }
  | { status: 'ready'; services: Services }
  | { status: 'failed'; error: unknown; retry: () => void };

/** Opens the database and starts the services, which run until the app unmounts. */
export function useStartup(platform: Platform): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const servicesPromise = createServices(platform);
    const disposeServices = once(() =>
      servicesPromise.then((services) => services.dispose(), noop),
    );

    function showRecovery(error: unknown): void {
      setStartup({ status: 'failed', error, retry: () => setAttemptCount(attemptCount + 1) });
    }

    servicesPromise.then((services) => {
      // Only once a launch: after Retry, the user can back up the projects that are still readable.
      if (attemptCount === 1) {
        services.database.subscribeToCorruption((error) => {
          void disposeServices().finally(() => showRecovery(error));
        });
      }
      setStartup({ status: 'ready', services });
    }, showRecovery);
    return () => void disposeServices();
  }, [platform, attemptCount]);

  return startup;
}
