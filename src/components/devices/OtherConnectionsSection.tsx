import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { CATALYST_ENDPOINT } from '@/domain/devices/endpoints';
import type { DeviceEndpoint, DeviceKind } from '@/domain/devices/types';

import { TcpAddressDialog } from './TcpAddressDialog';

interface OtherConnectionsSectionProps {
  kind: DeviceKind;
  onSelect: (endpoint: DeviceEndpoint) => void;
}

export function OtherConnectionsSection({
  kind,
  onSelect,
}: OtherConnectionsSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isTypingAddress, setIsTypingAddress] = useState(false);
  return (
    <Section title={t('devices.add.otherConnections')}>
      <ListCard>
        {kind === 'gnss' && (
          <ListRow
            icon="cellphone-link"
            title={CATALYST_ENDPOINT.name}
            subtitle={t('devices.add.catalystHint')}
            control="chevron"
            onPress={() => onSelect(CATALYST_ENDPOINT)}
          />
        )}
        <ListRow
          icon="wifi"
          title={t('devices.transports.tcp')}
          subtitle={t('devices.add.tcpHint')}
          control="chevron"
          onPress={() => setIsTypingAddress(true)}
        />
      </ListCard>
      {isTypingAddress && (
        <TcpAddressDialog onSubmit={onSelect} onCancel={() => setIsTypingAddress(false)} />
      )}
    </Section>
  );
}
