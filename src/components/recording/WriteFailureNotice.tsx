import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { describeError } from '@/i18n/describeError';

interface WriteFailureNoticeProps {
  error: unknown;
  onRetry: () => void;
}

export function WriteFailureNotice({ error, onRetry }: WriteFailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      intent="danger"
      title={t('recording.writeFailure.title')}
      message={`${describeError(t, error)} ${t('recording.writeFailure.kept')}`}
    >
      <Button variant="danger" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}
