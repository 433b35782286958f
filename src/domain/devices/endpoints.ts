import type { TransportKind } from './types';

export interface TcpAddress {
  host: string;
  port: number;
}

export function isBluetoothTransport(transport: TransportKind): boolean {
  return transport === 'serial' || transport === 'serialServer' || transport === 'ble';
}

/** Accepts a host name or an IPv4 address. */
export function isValidHost(host: string): boolean {
  return /^[a-z\d]([\w.-]*[a-z\d])?$/i.test(host);
}

export function isValidPort(portText: string): boolean {
  return /^\d+$/.test(portText) && Number(portText) >= 1 && Number(portText) <= 65_535;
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
