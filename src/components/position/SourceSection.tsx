import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEVICE_ICONS } from '@/components/devices/deviceIcons';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { PHONE_SOURCE_ID } from '@/domain/position/types';
import { useKnownDevices } from '@/hooks/devices/useDevices';
import { usePositionState } from '@/hooks/position/usePosition';
import { useSelectSource } from '@/hooks/position/usePositionMutations';

export function SourceSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sourceSelection = useSelectSource();
  const selectedSourceId = usePositionState((state) => state.source.id);
  const receivers = useKnownDevices().filter((device) => device.kind === 'gnss');
  return (
    <Section title={t('position.detail.source')}>
      <ListCard>
        <ListRow
          icon="cellphone"
          title={t('position.source.phone')}
          control="radio"
          isChecked={selectedSourceId === PHONE_SOURCE_ID}
          onPress={() => sourceSelection.run(PHONE_SOURCE_ID)}
        />
        {receivers.map(({ id, name, status }) => (
          <ListRow
            key={id}
            icon={DEVICE_ICONS.gnss}
            title={name}
            subtitle={t(`devices.states.${status.state}`)}
            control="radio"
            isChecked={selectedSourceId === id}
            onPress={() => sourceSelection.run(id)}
          />
        ))}
        <ListRow
          icon="plus"
          title={t('position.detail.addReceiver')}
          control="chevron"
          onPress={() => navigation.navigate('AddDevice', { kind: 'gnss' })}
        />
      </ListCard>
    </Section>
  );
}
