import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiverSummary } from '@/components/position/ReceiverSummary';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import type { KnownDevice } from '@/domain/devices/types';
import { useSetDeviceEnabled } from '@/hooks/devices/useDevices';
import { usePositionState } from '@/hooks/position/usePosition';
import { useFormatters } from '@/hooks/useFormatters';

import { CardHeading } from './CardHeading';
import { ConnectionBadge } from './ConnectionBadge';
import { ConnectionFailure } from './ConnectionFailure';
import { DEVICE_ICONS } from './deviceIcons';
import { LastSentence } from './LastSentence';
import { ReceiverSignals } from './ReceiverSignals';

interface DeviceCardProps {
  device: KnownDevice;
}

export function DeviceCard({ device }: DeviceCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormatters();
  const enabling = useSetDeviceEnabled();
  const { id: deviceId, status, lastConnectedAt } = device;
  const isSource = usePositionState((state) => state.source.id === deviceId);
  const isDisconnected = status.state === 'disconnected';
  const kind = t(`devices.kinds.${device.kind}.name`);

  return (
    <Card>
      <CardHeading
        icon={DEVICE_ICONS[device.kind]}
        title={device.name}
        subtitle={
          isDisconnected && lastConnectedAt
            ? t('devices.lastUsed', { kind, time: formatRelativeTime(lastConnectedAt) })
            : kind
        }
        onPress={() => navigation.navigate('Device', { deviceId })}
        trailing={
          isDisconnected ? (
            <Button
              variant="text"
              label={t('devices.connect')}
              accessibilityLabel={`${t('devices.connect')} ${device.name}`}
              onPress={() => enabling.run({ deviceId, isEnabled: true })}
            />
          ) : (
            <ConnectionBadge status={status} />
          )
        }
      />
      {isSource && status.state === 'connected' && (
        <>
          <ReceiverSummary receiver={device} />
          <ReceiverSignals />
        </>
      )}
      <ConnectionFailure error={status.error} />
      {(status.state === 'connected' || status.state === 'listening') && (
        <LastSentence deviceId={deviceId} />
      )}
    </Card>
  );
}
