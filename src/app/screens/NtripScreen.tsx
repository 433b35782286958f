import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NtripEditor } from '@/components/ntrip/NtripEditor';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { useNtripPasswordQuery } from '@/hooks/devices/useNtrip';

export function NtripScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary query={useNtripPasswordQuery()} screenTitle={t('devices.ntrip.title')}>
      {(password) => <NtripEditor storedPassword={password} />}
    </QueryBoundary>
  );
}
