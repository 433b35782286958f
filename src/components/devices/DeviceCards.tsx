import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NtripCard } from '@/components/ntrip/NtripCard';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { acceptsCorrections } from '@/domain/devices/ntrip';
import { DEVICE_KINDS, type KnownDevice } from '@/domain/devices/types';
import { usePreference } from '@/hooks/settings/usePreferences';
import { spacing } from '@/theme/metrics';

import { DeviceCard } from './DeviceCard';

interface DeviceCardsProps {
  devices: KnownDevice[];
}

export function DeviceCards({ devices }: DeviceCardsProps): ReactElement {
  const hasAccount = usePreference('ntripAccount') !== null;
  return (
    <ScrollBody hasFloatingAction>
      <View style={styles.cards}>
        {sortBy(devices, (device) => DEVICE_KINDS.indexOf(device.kind)).map((device) => (
          <DeviceCard key={device.id} device={device} />
        ))}
        {(hasAccount || devices.some(acceptsCorrections)) && <NtripCard />}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
