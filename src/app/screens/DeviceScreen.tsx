import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBadge } from '@/components/devices/ConnectionBadge';
import { ConnectionFailure } from '@/components/devices/ConnectionFailure';
import { DeviceActions } from '@/components/devices/DeviceActions';
import { DEVICE_ICONS } from '@/components/devices/deviceIcons';
import { DeviceLogSection } from '@/components/devices/DeviceLogSection';
import { ReceiverSettings } from '@/components/devices/ReceiverSettings';
import { GasTrackerSettings } from '@/components/gas/GasTrackerSettings';
import { RangefinderSettings } from '@/components/offset/RangefinderSettings';
import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { useKnownDevice, useSetDeviceEnabled } from '@/hooks/devices/useDevices';

export function DeviceScreen({
  route,
}: StaticScreenProps<{ deviceId: string }>): ReactElement | null {
  const { deviceId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useKnownDevice(deviceId);
  const enabling = useSetDeviceEnabled();

  useEffect(() => {
    if (!device) {
      navigation.goBack();
    }
  }, [device, navigation]);

  if (!device) {
    return null;
  }
  const isActive = device.status.state !== 'disconnected';
  return (
    <Screen
      title={device.name}
      subtitle={t(`devices.kinds.${device.kind}.name`)}
      footer={
        <Button
          variant={isActive ? 'outline' : 'primary'}
          label={t(isActive ? 'devices.disconnect' : 'devices.connect')}
          onPress={() => enabling.run({ deviceId, isEnabled: !isActive })}
        />
      }
    >
      <ScrollBody>
        <ListCard>
          <ListRow
            icon={DEVICE_ICONS[device.kind]}
            title={t(`devices.transports.${device.transport}`)}
            subtitle={device.transport === 'tcp' ? device.address : undefined}
            badge={<ConnectionBadge status={device.status} />}
          />
        </ListCard>
        <ConnectionFailure error={device.status.error} />
        {device.kind === 'gnss' && <ReceiverSettings receiver={device} />}
        {device.kind === 'rangefinder' && <RangefinderSettings rangefinder={device} />}
        {device.kind === 'detector' && <Notice intent="info" message={t('detector.usage')} />}
        {device.kind === 'gasTracker' && <GasTrackerSettings tracker={device} />}
        <DeviceLogSection deviceId={deviceId} />
        <DeviceActions device={device} />
      </ScrollBody>
    </Screen>
  );
}
