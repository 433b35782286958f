import compact from 'lodash/compact';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionFailure } from '@/components/devices/ConnectionFailure';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { PickerSheet } from '@/components/shared/PickerSheet';
import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import type { RankedMountpoint } from '@/domain/devices/ntrip';
import { useListMountpoints } from '@/hooks/devices/useNtrip';
import type { NtripFormState } from '@/hooks/devices/useNtripForm';
import { useFormatters } from '@/hooks/useFormatters';

interface MountpointSectionProps {
  form: NtripFormState;
}

export function MountpointSection({
  form: { values, errorScope, changeValues, validateLogin },
}: MountpointSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const listing = useListMountpoints();
  const [mountpoints, setMountpoints] = useState<RankedMountpoint[] | null>(null);

  function describeMountpoint({
    distanceM,
    description,
    format,
    needsPosition,
  }: RankedMountpoint): string {
    return compact([
      distanceM !== null && `${formatNumber(distanceM / 1000, 1)} km`,
      description,
      format,
      needsPosition && t('devices.ntrip.needsPosition'),
    ]).join(' · ');
  }

  function handleBrowse(): void {
    const login = validateLogin();
    if (login) {
      listing.run(login, setMountpoints);
    }
  }

  function handleSelect(mountpoint: string): void {
    const needsPosition = mountpoints?.find(({ name }) => name === mountpoint)?.needsPosition;
    changeValues({ mountpoint, sendsPosition: needsPosition ?? true });
    setMountpoints(null);
  }

  return (
    <Section title={t('devices.ntrip.stream')}>
      <Card>
        <TextField
          label={t('devices.ntrip.mountpoint')}
          value={values.mountpoint}
          error={
            errorScope === 'account' && values.mountpoint.trim() === ''
              ? t('devices.ntrip.mountpointRequired')
              : undefined
          }
          onChangeText={(mountpoint) => changeValues({ mountpoint })}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button
          variant="outline"
          icon="format-list-bulleted"
          label={t('devices.ntrip.browse')}
          isBusy={listing.isPending}
          onPress={handleBrowse}
        />
        <ConnectionFailure error={listing.error} />
      </Card>
      <ListCard>
        <ListRow
          title={t('devices.ntrip.sendPosition')}
          subtitle={t('devices.ntrip.sendPositionHint')}
          control="switch"
          isChecked={values.sendsPosition}
          onPress={() => changeValues({ sendsPosition: !values.sendsPosition })}
        />
      </ListCard>
      {mountpoints && (
        <PickerSheet
          title={t('devices.ntrip.mountpoint')}
          choices={mountpoints.map((mountpoint) => ({
            value: mountpoint.name,
            label: mountpoint.name,
            description: describeMountpoint(mountpoint),
          }))}
          selectedValues={[values.mountpoint]}
          onSelect={handleSelect}
          onClose={() => setMountpoints(null)}
        />
      )}
    </Section>
  );
}
