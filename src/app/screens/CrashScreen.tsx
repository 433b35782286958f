import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { FailurePage } from '@/components/shared/FailurePage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FailurePage
      icon="alert-outline"
      title={t('storage.crash.title')}
      message={t('storage.crash.message')}
    >
      <Button variant="accent" label={t('storage.crash.restart')} onPress={resetErrorBoundary} />
    </FailurePage>
  );
}
