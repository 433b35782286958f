import { useState } from 'react';

import type { Platform } from '@/platform/Platform';
import { shareDatabaseFiles } from '@/services/recovery/databaseFiles';

interface DatabaseSharing {
  status: 'idle' | 'pending' | 'failed';
  shareDatabase: () => void;
}

/** For the Recovery screen, which has neither services nor a query client. */
export function useDatabaseSharing(platform: Platform): DatabaseSharing {
  const [status, setStatus] = useState<DatabaseSharing['status']>('idle');

  function shareDatabase(): void {
    setStatus('pending');
    shareDatabaseFiles(platform).then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  return { status, shareDatabase };
}
