import type { IconName } from '@/components/shared/Icon';
import type { DeviceKind } from '@/domain/devices/types';

export const DEVICE_ICONS: Record<DeviceKind, IconName> = {
  gnss: 'satellite-uplink',
  rangefinder: 'target',
  detector: 'pipe',
  gasTracker: 'gas-cylinder',
};
