import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { OpenSettingsButton } from '@/components/shared/OpenSettingsButton';
import { hasErrorCode } from '@/domain/errors/AppError';
import { describeError } from '@/i18n/describeError';

interface ConnectionFailureProps {
  error: unknown;
}

/** Says why the latest attempt failed and what to do. It is empty when `error` is `null`. */
export function ConnectionFailure({ error }: ConnectionFailureProps): ReactElement | null {
  const { t } = useTranslation();
  if (error === null) {
    return null;
  }
  const isDenied = hasErrorCode(error, 'devices.errors.bluetoothDenied');
  return (
    <Notice intent="warning" message={describeError(t, error)}>
      {isDenied && <OpenSettingsButton />}
    </Notice>
  );
}
