import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NearbyDevicesSection } from '@/components/devices/NearbyDevicesSection';
import { OtherConnectionsSection } from '@/components/devices/OtherConnectionsSection';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { Section } from '@/components/shared/Section';
import { LOCATOR_ENDPOINT } from '@/domain/devices/endpoints';
import type { DeviceEndpoint, DeviceKind } from '@/domain/devices/types';
import { useHasSerialProfile } from '@/hooks/devices/useBluetoothState';
import { useConnectNewDevice } from '@/hooks/devices/useDevices';
import type { DiscoveredDevice } from '@/platform/transports';

export function AddDeviceScreen({ route }: StaticScreenProps<{ kind: DeviceKind }>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSerialProfile = useHasSerialProfile();
  const connection = useConnectNewDevice();

  function handleSelect(endpoint: DeviceEndpoint | DiscoveredDevice): void {
    connection.run({ ...endpoint, kind }, () => navigation.goBack());
  }

  return (
    <Screen title={t('devices.add.action')} subtitle={t(`devices.kinds.${kind}.name`)}>
      <ScrollBody>
        {kind === 'detector' && hasSerialProfile && (
          <Section title="Radiodetection" hint={t('devices.add.locatorHint')}>
            <ListCard>
              <ListRow
                icon="access-point"
                title={LOCATOR_ENDPOINT.name}
                subtitle={t('devices.add.locatorDescription')}
                control="chevron"
                onPress={() => handleSelect(LOCATOR_ENDPOINT)}
              />
            </ListCard>
          </Section>
        )}
        <NearbyDevicesSection
          kind={kind}
          isConnecting={connection.isPending}
          onSelect={handleSelect}
        />
        <OtherConnectionsSection kind={kind} onSelect={handleSelect} />
      </ScrollBody>
    </Screen>
  );
}
