/** Bluetooth LE has no standard serial port: each maker defines a service for it. */
export interface BleSerialProfile {
  serviceUuid: string;
  notifyUuid: string;
  /** `null` when the profile is only read. */
  writeUuid: string | null;
}

export const BLE_SERIAL_PROFILES: Record<string, BleSerialProfile> = {
  nordicUart: {
    serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    notifyUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    writeUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  },
  hm10: {
    serviceUuid: '0000ffe0-0000-1000-8000-00805f9b34fb',
    notifyUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
    writeUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
  },
  lairdVsp: {
    serviceUuid: '569a1101-b87f-490c-92cb-11ba5ea5167c',
    notifyUuid: '569a2000-b87f-490c-92cb-11ba5ea5167c',
    writeUuid: '569a2001-b87f-490c-92cb-11ba5ea5167c',
  },
  microchipUart: {
    serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    notifyUuid: '49535343-1e4d-4bd9-ba61-23c647249616',
    writeUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
  },
  // Used without its optional credit-based flow control.
  ubloxSps: {
    serviceUuid: '2456e1b9-26e2-8f83-e744-f34f01e9d701',
    notifyUuid: '2456e1b9-26e2-8f83-e744-f34f01e9d703',
    writeUuid: '2456e1b9-26e2-8f83-e744-f34f01e9d703',
  },
  truPulse: {
    serviceUuid: '86210100-f831-4395-b29d-e70977d5bf94',
    notifyUuid: '86210102-f831-4395-b29d-e70977d5bf94',
    writeUuid: null,
  },
};
