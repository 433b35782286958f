import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollBody } from '@/components/shared/ScrollBody';
import { DEVICE_KINDS, type KnownDevice } from '@/domain/devices/types';
import { spacing } from '@/theme/metrics';

import { DeviceCard } from './DeviceCard';

interface DeviceCardsProps {
  devices: KnownDevice[];
}

export function DeviceCards({ devices }: DeviceCardsProps): ReactElement {
  return (
    <ScrollBody hasFloatingAction>
      <View style={styles.cards}>
        {sortBy(devices, (device) => DEVICE_KINDS.indexOf(device.kind)).map((device) => (
          <DeviceCard key={device.id} device={device} />
        ))}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
