import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NearbyDevicesSection } from '@/components/devices/NearbyDevicesSection';
import { OtherConnectionsSection } from '@/components/devices/OtherConnectionsSection';
import { AntennaHeightDialog } from '@/components/position/AntennaHeightDialog';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { Section } from '@/components/shared/Section';
import { LOCATOR_ENDPOINT } from '@/domain/devices/endpoints';
import type { Device, DeviceEndpoint, DeviceKind } from '@/domain/devices/types';
import { useHasSerialProfile } from '@/hooks/devices/useBluetoothState';
import { useConnectNewDevice } from '@/hooks/devices/useDevices';
import type { DiscoveredDevice } from '@/platform/transports';

export function AddDeviceScreen({ route }: StaticScreenProps<{ kind: DeviceKind }>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSerialProfile = useHasSerialProfile();
  const connection = useConnectNewDevice();
  const [addedReceiver, setAddedReceiver] = useState<Device | null>(null);

  /** A receiver needs its antenna height before the first point, and a gas tracker its field. */
  function handleAdded(device: Device): void {
    if (device.kind === 'gnss' && !device.settings.isAntennaHeightApplied) {
      setAddedReceiver(device);
    } else if (device.kind === 'gasTracker') {
      navigation.dispatch(StackActions.replace('Device', { deviceId: device.id }));
    } else {
      navigation.goBack();
    }
  }

  function handleSelect(endpoint: DeviceEndpoint | DiscoveredDevice): void {
    connection.run({ ...endpoint, kind }, handleAdded);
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
      {addedReceiver && (
        <AntennaHeightDialog
          sourceId={addedReceiver.id}
          antennaHeightM={addedReceiver.settings.antennaHeightM}
          onClose={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
