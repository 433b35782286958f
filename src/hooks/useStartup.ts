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
    servicesPromise.then(
      (services) => setStartup({ status: 'ready', services }),
      (error: unknown) =>
        setStartup({ status: 'failed', error, retry: () => setAttemptCount(attemptCount + 1) }),
    );
    return () => {
      void servicesPromise.then(
        (services) => services.dispose(),
        () => undefined,
      );
    };
  }, [platform, attemptCount]);

  return startup;
}
