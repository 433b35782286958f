// Stands in for the native side of the transport libraries, whose JavaScript stays real. They read
// `NativeModules` when they load, so a test imports this file before the code that it tests.
import { NativeModules, PermissionsAndroid } from 'react-native';

export const ADDRESS = '02:00:00:00:00:01';

const eventMethods = {
  addListener: jest.fn(),
  removeListener: jest.fn(),
  removeListeners: jest.fn(),
};

function createMethods<Name extends string>(...names: Name[]): Record<Name, jest.Mock> {
  return Object.fromEntries(names.map((name) => [name, jest.fn()])) as Record<Name, jest.Mock>;
}

export const classicModule = createMethods(
  'cancelDiscovery',
  'getBondedDevices',
  'pairDevice',
  'startDiscovery',
);

export const bleModule = createMethods(
  'cancelDeviceConnection',
  'cancelTransaction',
  'characteristicsForDevice',
  'connectToDevice',
  'createClient',
  'discoverAllServicesAndCharacteristicsForDevice',
  'isDeviceConnected',
  'monitorCharacteristic',
  'requestMTUForDevice',
  'servicesForDevice',
  'startDeviceScan',
  'state',
  'stopDeviceScan',
  'writeCharacteristic',
);

export const tcpModule = createMethods('connect', 'destroy', 'end', 'startTLS', 'write');

export const androidSocketsModule = createMethods(
  'acceptSerial',
  'closeSocket',
  'connectSerial',
  'connectTcp',
  'listenSerial',
  'readBytes',
  'writeBytes',
);

Object.assign(globalThis.expo.modules, { AndroidSockets: androidSocketsModule });

Object.assign(NativeModules, {
  RNBluetoothClassic: { ...eventMethods, ...classicModule },
  TcpSockets: { ...eventMethods, ...tcpModule },
  BlePlx: {
    ...eventMethods,
    ...bleModule,
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
  },
});

beforeEach(() => {
  [classicModule, bleModule, tcpModule, androidSocketsModule]
    .flatMap(Object.values)
    .forEach((method) => method.mockReset().mockResolvedValue(undefined));
  androidSocketsModule.readBytes.mockReturnValue(new Promise(() => undefined));
  bleModule.state.mockResolvedValue('PoweredOn');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
