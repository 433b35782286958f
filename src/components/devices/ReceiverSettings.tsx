import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AntennaHeightRow } from '@/components/position/AntennaHeightRow';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import type { Device } from '@/domain/devices/types';
import { PHONE_SOURCE_ID } from '@/domain/position/types';
import { useUpdateDevice } from '@/hooks/devices/useDevices';
import { usePositionState } from '@/hooks/position/usePosition';
import { useSelectSource } from '@/hooks/position/usePositionMutations';

interface ReceiverSettingsProps {
  receiver: Device;
}

export function ReceiverSettings({ receiver }: ReceiverSettingsProps): ReactElement {
  const { t } = useTranslation();
  const deviceUpdate = useUpdateDevice(receiver.id);
  const sourceSelection = useSelectSource();
  const isSource = usePositionState((state) => state.source.id === receiver.id);
  const { antennaHeightM, isAntennaHeightApplied, isItrf } = receiver.settings;
  return (
    <Section title={t('devices.receiver.title')}>
      <ListCard>
        <ListRow
          icon="crosshairs-gps"
          title={t('devices.receiver.useAsSource')}
          subtitle={t('devices.receiver.useAsSourceHint')}
          control="switch"
          isChecked={isSource}
          onPress={() => sourceSelection.run(isSource ? PHONE_SOURCE_ID : receiver.id)}
        />
        {!isAntennaHeightApplied && (
          <AntennaHeightRow sourceId={receiver.id} antennaHeightM={antennaHeightM} />
        )}
        <ListRow
          icon="arrow-collapse-down"
          title={t('devices.receiver.heightApplied')}
          subtitle={t('devices.receiver.heightAppliedHint')}
          control="switch"
          isChecked={isAntennaHeightApplied}
          onPress={() =>
            deviceUpdate.run({ settings: { isAntennaHeightApplied: !isAntennaHeightApplied } })
          }
        />
        <ListRow
          icon="earth"
          title={t('devices.receiver.itrf')}
          subtitle={t('devices.receiver.itrfHint')}
          control="switch"
          isChecked={isItrf}
          onPress={() => deviceUpdate.run({ settings: { isItrf: !isItrf } })}
        />
      </ListCard>
    </Section>
  );
}
