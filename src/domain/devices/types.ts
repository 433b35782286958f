import { createGasScale } from '@/domain/gas/gasReadings';
import type { GasField, GasScale } from '@/domain/gas/types';

export const DEVICE_KINDS = ['gnss', 'rangefinder', 'detector', 'gasTracker'] as const;

export type DeviceKind = (typeof DEVICE_KINDS)[number];

/** `serialServer`: the instrument connects to the phone. `catalyst`: Trimble Mobile Manager. */
export type TransportKind = 'serial' | 'serialServer' | 'ble' | 'tcp' | 'catalyst';

export interface DeviceSettings {
  antennaHeightM: number;
  /** The receiver sends the height of the ground mark. */
  isAntennaHeightApplied: boolean;
  /** The receiver sends ITRF coordinates, as PPP services do. */
  isItrf: boolean;
  /** The rangefinder sends true azimuths. */
  isDeclinationApplied: boolean;
  /** The height of the rangefinder above the ground. */
  instrumentHeightM: number | null;
  /** These two are inferred from the sentences of the rangefinder. */
  hasCompass: boolean;
  reportsHundredths: boolean;
  gasField: GasField | null;
  gasScale: GasScale;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  antennaHeightM: 0,
  isAntennaHeightApplied: false,
  isItrf: false,
  isDeclinationApplied: false,
  instrumentHeightM: null,
  hasCompass: false,
  reportsHundredths: false,
  gasField: null,
  gasScale: createGasScale('ppm'),
};

export interface DeviceEndpoint {
  name: string;
  transport: TransportKind;
  /** A Bluetooth address or identifier, or `host:port`. Empty for `serialServer` and `catalyst`. */
  address: string;
}

export interface NewDevice extends DeviceEndpoint {
  kind: DeviceKind;
}

export interface Device extends NewDevice {
  id: string;
  /** False after the user disconnects it. An enabled device connects at launch. */
  isEnabled: boolean;
  lastConnectedAt: string | null;
  settings: DeviceSettings;
}

/** `listening` waits for the instrument to connect. `lost` is `connecting` after a connection. */
export type ConnectionState = 'disconnected' | 'connecting' | 'listening' | 'connected' | 'lost';

export interface ConnectionStatus {
  state: ConnectionState;
  /** The failure of the latest attempt, or `null`. */
  error: unknown;
  /** The time of the next attempt, after a failure or a loss. */
  retryAtMs: number | null;
}

export const DISCONNECTED_STATUS: ConnectionStatus = {
  state: 'disconnected',
  error: null,
  retryAtMs: null,
};

export interface KnownDevice extends Device {
  status: ConnectionStatus;
}
