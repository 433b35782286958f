import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Notice } from '@/components/shared/Notice';
import { OpenSettingsButton } from '@/components/shared/OpenSettingsButton';
import { Section } from '@/components/shared/Section';
import type { DeviceKind } from '@/domain/devices/types';
import { useBluetoothState, useHasSerialProfile } from '@/hooks/devices/useBluetoothState';
import type { DiscoveredDevice } from '@/platform/transports';
import { colors } from '@/theme/colors';

import { ScanResults } from './ScanResults';

interface NearbyDevicesSectionProps {
  kind: DeviceKind;
  isConnecting: boolean;
  onSelect: (device: DiscoveredDevice) => void;
}

export function NearbyDevicesSection({
  kind,
  isConnecting,
  onSelect,
}: NearbyDevicesSectionProps): ReactElement {
  const { t } = useTranslation();
  const bluetoothState = useBluetoothState();
  const hasSerialProfile = useHasSerialProfile();
  return (
    <Section
      title={t('devices.add.nearby')}
      hint={hasSerialProfile ? t(`devices.kinds.${kind}.hint`) : undefined}
    >
      {!hasSerialProfile && (
        <Notice
          intent="info"
          title={t('devices.add.iosLimit')}
          message={t(`devices.kinds.${kind}.iosHint`)}
        />
      )}
      {bluetoothState === null && <ActivityIndicator color={colors.action} />}
      {bluetoothState === 'on' && <ScanResults isConnecting={isConnecting} onSelect={onSelect} />}
      {bluetoothState !== null && bluetoothState !== 'on' && (
        <Notice
          intent="warning"
          icon="bluetooth-off"
          title={t(`devices.bluetooth.${bluetoothState}.title`)}
          message={t(`devices.bluetooth.${bluetoothState}.message`)}
        >
          {bluetoothState === 'denied' && <OpenSettingsButton />}
        </Notice>
      )}
    </Section>
  );
}
