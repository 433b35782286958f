import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardHeading } from '@/components/devices/CardHeading';
import { ConnectionFailure } from '@/components/devices/ConnectionFailure';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { useCorrectionState } from '@/hooks/devices/useNtrip';
import { usePreference } from '@/hooks/settings/usePreferences';

import { NtripBadge } from './NtripBadge';

export function NtripCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = usePreference('ntripAccount');
  const error = useCorrectionState((state) => state.status.error);
  const handleOpen = (): void => navigation.navigate('Ntrip');
  return (
    <Card>
      <CardHeading
        icon="radio-tower"
        title={t('devices.ntrip.title')}
        subtitle={account ? `NTRIP · ${account.mountpoint}` : t('devices.ntrip.notSetUp')}
        onPress={handleOpen}
        trailing={
          account ? (
            <NtripBadge isEnabled={account.isEnabled} />
          ) : (
            <Button variant="text" label={t('devices.ntrip.setUp')} onPress={handleOpen} />
          )
        }
      />
      <ConnectionFailure error={error} />
    </Card>
  );
}
