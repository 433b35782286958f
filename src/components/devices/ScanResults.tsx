import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { isSameEndpoint } from '@/domain/devices/endpoints';
import { useKnownDevices } from '@/hooks/devices/useDevices';
import { useDeviceScan } from '@/hooks/devices/useDeviceScan';
import type { DiscoveredDevice } from '@/platform/transports';
import { colors } from '@/theme/colors';

import { ConnectionFailure } from './ConnectionFailure';

interface ScanResultsProps {
  isConnecting: boolean;
  onSelect: (device: DiscoveredDevice) => void;
}

/** Scans while it is mounted. */
export function ScanResults({ isConnecting, onSelect }: ScanResultsProps): ReactElement {
  const { t } = useTranslation();
  const { discoveredDevices, isScanning, error, setIsScanning } = useDeviceScan();
  const knownDevices = useKnownDevices();

  function describeDevice(device: DiscoveredDevice): string {
    const transport = t(`devices.transports.${device.transport}`);
    if (knownDevices.some((known) => isSameEndpoint(known, device))) {
      return t('devices.add.alreadyAdded', { transport });
    }
    return device.needsPairing ? t('devices.add.needsPairing', { transport }) : transport;
  }

  function handleSelect(device: DiscoveredDevice): void {
    // On Android, a running discovery slows down pairing and connecting.
    setIsScanning(false);
    onSelect(device);
  }

  return (
    <>
      <ConnectionFailure error={error} />
      {!isScanning && error === null && discoveredDevices.length === 0 && (
        <Notice
          intent="info"
          title={t('devices.add.noneFound')}
          message={t('devices.add.noneFoundHint')}
        />
      )}
      <ListCard>
        {discoveredDevices.map((device) => (
          <ListRow
            key={device.transport + device.address}
            icon="bluetooth"
            title={device.name}
            subtitle={describeDevice(device)}
            control="chevron"
            isDisabled={isConnecting}
            onPress={() => handleSelect(device)}
          />
        ))}
        {isScanning || isConnecting ? (
          <ListRow
            leading={<ActivityIndicator size={24} color={colors.action} />}
            title={t(isConnecting ? 'devices.states.connecting' : 'devices.add.scanning')}
          />
        ) : (
          <ListRow
            icon="refresh"
            title={t('devices.add.scanAgain')}
            onPress={() => setIsScanning(true)}
          />
        )}
      </ListCard>
    </>
  );
}
