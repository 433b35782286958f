import noop from 'lodash/noop';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type ConnectionStatus,
  type Device,
  type DeviceKind,
  DISCONNECTED_STATUS,
  type KnownDevice,
  type NewDevice,
} from '@/domain/devices/types';
import { AppError } from '@/domain/errors/AppError';
import type { Unsubscribe } from '@/platform/device';
import type { Transports } from '@/platform/transports';
import type { ServiceContext } from '@/services/ServiceContext';
import {
  deleteDeviceRow,
  type DeviceChanges,
  listDevices,
  updateDeviceRow,
  upsertDevice,
} from '@/storage/devices/deviceRepository';

import { createDeviceLog, type DeviceLog } from './deviceLog';
import {
  type ConnectionOptions,
  createRetryingConnection,
  type RetryingConnection,
  TIMEOUT_CHECK_INTERVAL_MS,
} from './retryingConnection';

/** A receiver sends at least once a second. Other instruments are silent between readings. */
const RECEIVER_SILENCE = { timeoutMs: 5000, errorCode: 'devices.errors.silent' } as const;

export interface DeviceListener {
  /** Several devices of one kind can be connected: keep one parser for each `device.id`. */
  onData(device: Device, bytes: Uint8Array): void;
  /** The connection ended, for any reason. */
  onEnd(device: Device): void;
}

export interface DeviceService {
  store: StoreApi<{ devices: KnownDevice[] }>;
  findDevice(deviceId: string): KnownDevice | undefined;
  /** Stores the device and starts to connect it. */
  addDevice(newDevice: NewDevice): Promise<Device>;
  /** A change of `isEnabled` connects or disconnects the device. */
  updateDevice(deviceId: string, changes: DeviceChanges): Promise<void>;
  forgetDevice(deviceId: string): Promise<void>;
  subscribeToKind(kind: DeviceKind, listener: DeviceListener): Unsubscribe;
  writeToDevice(deviceId: string, bytes: Uint8Array): Promise<void>;
  /** Returns the latest bytes that the device sent since launch. */
  getLogBytes(deviceId: string): Uint8Array;
  /** Android suspends timers in the background, so call it on any event that arrives there. */
  checkTimeouts(): void;
  dispose(): void;
}

interface DeviceEntry {
  device: KnownDevice;
  connection: RetryingConnection;
  log: DeviceLog;
}

function getConnectionOptions(
  transports: Transports,
  { kind, transport, address }: Device,
): ConnectionOptions {
  return {
    connect: (listener, signal) => transports[transport].connect(address, listener, signal),
    isServer: transport === 'serialServer',
    silence: kind === 'gnss' ? RECEIVER_SILENCE : null,
    // Each registration switches to another app, so it must not repeat every 5 s.
    fatalErrorCode: 'devices.errors.catalystRegistration',
  };
}

export async function createDeviceService({
  platform,
  database,
}: ServiceContext): Promise<DeviceService> {
  const store = createStore(() => ({ devices: [] as KnownDevice[] }));
  const entries = new Map<string, DeviceEntry>();
  const kindByListener = new Map<DeviceListener, DeviceKind>();
  let timer: ReturnType<typeof setInterval> | undefined;

  function checkTimeouts(): void {
    entries.forEach((entry) => entry.connection.checkTimeouts());
  }

  function publishDevices(): void {
    store.setState({ devices: Array.from(entries.values(), (entry) => entry.device) });
  }

  function notifyListeners(device: Device, notify: (listener: DeviceListener) => void): void {
    kindByListener.forEach((kind, listener) => {
      if (kind === device.kind) {
        notify(listener);
      }
    });
  }

  function handleStatus(entry: DeviceEntry, status: ConnectionStatus): void {
    entry.device = { ...entry.device, status };
    publishDevices();
    if (status.state === 'connected') {
      // The date is only informative, so a failed write must not disturb the connection.
      const lastConnectedAt = new Date().toISOString();
      updateDevice(entry.device.id, { lastConnectedAt }).catch(noop);
    }
  }

  function registerDevice(device: Device): void {
    const entry: DeviceEntry = {
      device: { ...device, status: DISCONNECTED_STATUS },
      log: createDeviceLog(),
      connection: createRetryingConnection(getConnectionOptions(platform.transports, device), {
        onData(bytes) {
          entry.log.appendBytes(bytes);
          notifyListeners(entry.device, (listener) => listener.onData(entry.device, bytes));
          checkTimeouts();
        },
        onEnd: () => notifyListeners(entry.device, (listener) => listener.onEnd(entry.device)),
        onStatus: (status) => handleStatus(entry, status),
      }),
    };
    entries.get(device.id)?.connection.stop();
    entries.set(device.id, entry);
    timer ??= setInterval(checkTimeouts, TIMEOUT_CHECK_INTERVAL_MS);
  }

  function applyDevice(device: Device, changes: DeviceChanges): void {
    const entry = entries.get(device.id);
    if (!entry) {
      return;
    }
    entry.device = { ...device, status: entry.device.status };
    if (changes.isEnabled === true) {
      entry.connection.start();
    } else if (changes.isEnabled === false) {
      entry.connection.stop();
    }
    publishDevices();
  }

  async function updateDevice(deviceId: string, changes: DeviceChanges): Promise<void> {
    const device = await database.write((transaction) =>
      updateDeviceRow(transaction, deviceId, changes),
    );
    applyDevice(device, changes);
  }

  for (const device of await database.read(listDevices)) {
    registerDevice(device);
    applyDevice(device, { isEnabled: device.isEnabled });
  }

  return {
    store,
    checkTimeouts,
    updateDevice,
    findDevice: (deviceId) => entries.get(deviceId)?.device,
    getLogBytes: (deviceId) => entries.get(deviceId)?.log.getBytes() ?? new Uint8Array(),
    async addDevice(newDevice) {
      // The antenna height of a Catalyst is set in Trimble Mobile Manager, which subtracts it.
      const settings = { isAntennaHeightApplied: newDevice.transport === 'catalyst' };
      const device = await database.write((transaction) =>
        upsertDevice(transaction, newDevice, settings),
      );
      if (entries.get(device.id)?.device.kind !== device.kind) {
        registerDevice(device);
      }
      applyDevice(device, { isEnabled: true });
      return device;
    },
    async forgetDevice(deviceId) {
      await database.write((transaction) => deleteDeviceRow(transaction, deviceId));
      entries.get(deviceId)?.connection.stop();
      entries.delete(deviceId);
      publishDevices();
    },
    subscribeToKind(kind, listener) {
      kindByListener.set(listener, kind);
      return () => kindByListener.delete(listener);
    },
    async writeToDevice(deviceId, bytes) {
      const entry = entries.get(deviceId);
      if (!entry) {
        throw new AppError('common.errors.notFound', `No device has deviceId=${deviceId}`);
      }
      await entry.connection.write(bytes);
    },
    dispose() {
      clearInterval(timer);
      kindByListener.clear();
      entries.forEach((entry) => entry.connection.stop());
      entries.clear();
    },
  };
}
