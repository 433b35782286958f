import { useCallback } from 'react';

import { formatLogLines } from '@/domain/devices/logText';
import { useServices } from '@/hooks/useServices';

import { usePolledValue } from './usePolledValue';

export function useLogLines(deviceId: string): string[] {
  const { devices } = useServices();
  return usePolledValue(
    useCallback(() => formatLogLines(devices.getLogBytes(deviceId)), [devices, deviceId]),
  );
}
