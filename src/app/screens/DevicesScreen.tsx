import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceCards } from '@/components/devices/DeviceCards';
import { DEVICE_ICONS } from '@/components/devices/deviceIcons';
import { DeviceKindSheet } from '@/components/devices/DeviceKindSheet';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import type { DeviceKind } from '@/domain/devices/types';
import { useKnownDevices } from '@/hooks/devices/useDevices';

/** A home tab, and also a stack screen that the map opens. */
export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = useRoute().name === 'DevicesTab';
  const devices = useKnownDevices();
  const [isChoosingKind, setIsChoosingKind] = useState(false);

  function handleSelectKind(kind: DeviceKind): void {
    setIsChoosingKind(false);
    navigation.navigate('AddDevice', { kind });
  }

  const addButton = (
    <Button
      variant="accent"
      icon="plus"
      label={t('devices.add.action')}
      onPress={() => setIsChoosingKind(true)}
    />
  );

  return (
    <Screen
      title={t('common.tabs.devices')}
      background="brand"
      exitButton={isTab ? 'none' : 'back'}
      floatingAction={devices.length > 0 && addButton}
    >
      {devices.length > 0 ? (
        <DeviceCards devices={devices} />
      ) : (
        <EmptyState
          icon={DEVICE_ICONS.gnss}
          title={t('devices.empty.title')}
          message={t('devices.empty.message')}
        >
          {addButton}
        </EmptyState>
      )}
      {isChoosingKind && (
        <DeviceKindSheet onSelect={handleSelectKind} onClose={() => setIsChoosingKind(false)} />
      )}
    </Screen>
  );
}
