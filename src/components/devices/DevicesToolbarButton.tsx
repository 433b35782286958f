import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapButton } from '@/components/map/MapButton';
import type { IconName } from '@/components/shared/Icon';
import type { ConnectionState } from '@/domain/devices/types';
import { useKnownDevices } from '@/hooks/devices/useDevices';
import { colors, lightPalette } from '@/theme/colors';

interface Appearance {
  state: ConnectionState;
  icon: IconName;
  color: string;
}

/** The first state that any device has is the one shown. */
const APPEARANCES: Appearance[] = [
  { state: 'lost', icon: 'bluetooth-off', color: colors.danger },
  { state: 'connected', icon: 'bluetooth-connect', color: colors.success },
  { state: 'connecting', icon: 'bluetooth-audio', color: lightPalette.intents.warning.foreground },
  { state: 'listening', icon: 'bluetooth-connect', color: colors.success },
];

export function DevicesToolbarButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const states = useKnownDevices().map((device) => device.status.state);
  const appearance = APPEARANCES.find(({ state }) => states.includes(state));
  return (
    <MapButton
      icon={appearance?.icon ?? 'bluetooth'}
      iconColor={appearance?.color}
      label={t('common.tabs.devices')}
      hint={appearance && t(`devices.states.${appearance.state}`)}
      onPress={() => navigation.navigate('Devices')}
    />
  );
}
