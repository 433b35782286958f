import { type ReactElement, useState } from 'react';

import { Button } from '@/components/shared/Button';
import { FailurePage } from '@/components/shared/FailurePage';
import { Notice } from '@/components/shared/Notice';
import { useDatabaseSharing } from '@/hooks/useDatabaseSharing';
import { createI18n, resolveLanguage } from '@/i18n/createI18n';
import { describeError } from '@/i18n/describeError';
import type { Platform } from '@/platform/Platform';

interface RecoveryScreenProps {
  platform: Platform;
  error: unknown;
  onRetry: () => void;
}

/** Shown when the database cannot be opened. No service runs, so it uses the device's language. */
export function RecoveryScreen({ platform, error, onRetry }: RecoveryScreenProps): ReactElement {
  const [{ t }] = useState(() =>
    createI18n(resolveLanguage(null, platform.system.getLanguageTags())),
  );
  const sharing = useDatabaseSharing(platform);

  return (
    <FailurePage
      icon="database-alert-outline"
      title={t('storage.recovery.title')}
      message={describeError(t, error)}
    >
      <Notice intent="warning" message={t('storage.recovery.keepApp')} />
      {sharing.status === 'failed' && (
        <Notice intent="danger" message={t('storage.recovery.shareFailed')} />
      )}
      <Button variant="accent" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      <Button
        variant="outline"
        icon="export-variant"
        label={t('storage.recovery.share')}
        isBusy={sharing.status === 'pending'}
        onPress={sharing.shareDatabase}
      />
    </FailurePage>
  );
}
