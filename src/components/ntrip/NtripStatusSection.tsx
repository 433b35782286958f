import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionFailure } from '@/components/devices/ConnectionFailure';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import type { NtripAccount } from '@/domain/devices/ntrip';
import { useCorrectionState } from '@/hooks/devices/useNtrip';
import { useUpdatePreferences } from '@/hooks/settings/usePreferences';

import { CorrectionFigures } from './CorrectionFigures';
import { NtripBadge } from './NtripBadge';

interface NtripStatusSectionProps {
  account: NtripAccount;
}

export function NtripStatusSection({ account }: NtripStatusSectionProps): ReactElement {
  const { t } = useTranslation();
  const preferenceUpdate = useUpdatePreferences();
  const { state, error } = useCorrectionState(({ status }) => status);
  const { isEnabled } = account;
  return (
    <>
      <ListCard>
        <ListRow
          title={t('devices.ntrip.enable')}
          control="switch"
          isChecked={isEnabled}
          onPress={() =>
            preferenceUpdate.run({ ntripAccount: { ...account, isEnabled: !isEnabled } })
          }
        />
        <ListRow title={t('devices.ntrip.status')} badge={<NtripBadge isEnabled={isEnabled} />} />
      </ListCard>
      <ConnectionFailure error={error} />
      {isEnabled && state === 'disconnected' && error === null && (
        <Notice intent="info" message={t('devices.ntrip.standbyHint')} />
      )}
      <CorrectionFigures />
    </>
  );
}
