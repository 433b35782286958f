import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEVICE_ICONS } from '@/components/devices/deviceIcons';
import { ChipButton } from '@/components/map/ChipButton';
import { Badge } from '@/components/shared/Badge';
import type { Device } from '@/domain/devices/types';
import { isGasAlarm } from '@/domain/gas/gasReadings';
import { useGasTracker } from '@/hooks/gas/useGasTracker';
import { useFormatters } from '@/hooks/useFormatters';
import { UNKNOWN_VALUE } from '@/i18n/formatters';

interface GasChipProps {
  tracker: Device;
}

/** The live value of a tracker. It opens the tracker's settings. */
export function GasChip({ tracker }: GasChipProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInputNumber } = useFormatters();
  const { value, problem } = useGasTracker(tracker.id);
  const { gasField, gasScale } = tracker.settings;
  const isAlarm = value !== undefined && isGasAlarm(value, gasScale);
  const valueLabel = t(isAlarm ? 'gas.live.alarm' : 'gas.live.value', {
    value: value === undefined ? UNKNOWN_VALUE : formatInputNumber(value),
    unit: t(`gas.units.${gasScale.unit}`),
  });
  const label = gasField ? valueLabel : t('gas.live.setUp');
  return (
    <>
      <ChipButton
        intent={isAlarm ? 'danger' : 'info'}
        icon={isAlarm ? 'alarm-light' : DEVICE_ICONS.gasTracker}
        label={label}
        onPress={() => navigation.navigate('Device', { deviceId: tracker.id })}
      />
      {problem && <Badge isFloating intent="warning" label={t(`gas.live.${problem}`)} />}
    </>
  );
}
