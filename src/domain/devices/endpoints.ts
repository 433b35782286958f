import type { DeviceEndpoint, TransportKind } from './types';

export interface TcpAddress {
  host: string;
  port: number;
}

export interface TypedTcpAddress {
  host: string;
  port: string;
}

export const CATALYST_ENDPOINT: DeviceEndpoint = {
  name: 'Trimble Catalyst',
  transport: 'catalyst',
  address: '',
};

export const LOCATOR_ENDPOINT: DeviceEndpoint = {
  name: 'RD8100',
  transport: 'serialServer',
  address: '',
};

export function isBluetoothTransport(transport: TransportKind): boolean {
  return transport === 'serial' || transport === 'serialServer' || transport === 'ble';
}

/** Accepts a host name or an IPv4 address. */
export function isValidHost(host: string): boolean {
  return /^[a-z\d]([\w.-]*[a-z\d])?$/i.test(host.trim());
}

export function isValidPort(portText: string): boolean {
  return /^\d+$/.test(portText.trim()) && Number(portText) >= 1 && Number(portText) <= 65_535;
}

/** Returns `null` when the host or the port is invalid. */
export function readTypedAddress({ host, port }: TypedTcpAddress): TcpAddress | null {
  return isValidHost(host) && isValidPort(port) ? { host: host.trim(), port: Number(port) } : null;
}

export function formatTcpAddress({ host, port }: TcpAddress): string {
  return `${host}:${port}`;
}

export function parseTcpAddress(address: string): TcpAddress {
  const separatorIndex = address.lastIndexOf(':');
  return {
    host: address.slice(0, separatorIndex),
    port: Number(address.slice(separatorIndex + 1)),
  };
}

export function isSameEndpoint(first: DeviceEndpoint, second: DeviceEndpoint): boolean {
  return first.transport === second.transport && first.address === second.address;
}
