import { useStore } from 'zustand';

import type { Device, KnownDevice } from '@/domain/devices/types';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { useServices } from '@/hooks/useServices';
import { connectNewDevice, type DeviceChoice } from '@/services/devices/connectNewDevice';
import { setDeviceEnabled } from '@/services/devices/setDeviceEnabled';
import { shareDeviceLog } from '@/services/devices/shareDeviceLog';
import type { DeviceChanges } from '@/storage/devices/deviceRepository';

export function useKnownDevices(): KnownDevice[] {
  return useStore(useServices().devices.store, (state) => state.devices);
}

export function useKnownDevice(deviceId: string): KnownDevice | undefined {
  return useKnownDevices().find((device) => device.id === deviceId);
}

export function useConnectNewDevice(): ServiceMutation<DeviceChoice, Device> {
  return useServiceMutation(connectNewDevice);
}

export function useSetDeviceEnabled(): ServiceMutation<{ deviceId: string; isEnabled: boolean }> {
  return useServiceMutation(setDeviceEnabled);
}

export function useUpdateDevice(deviceId: string): ServiceMutation<DeviceChanges> {
  return useServiceMutation(({ devices }, changes) => devices.updateDevice(deviceId, changes));
}

export function useForgetDevice(): ServiceMutation<string> {
  return useServiceMutation(({ devices }, deviceId) => devices.forgetDevice(deviceId));
}

export function useShareDeviceLog(): ServiceMutation<string> {
  return useServiceMutation(shareDeviceLog);
}
