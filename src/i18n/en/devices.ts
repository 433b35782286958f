export const devicesTexts = {
  errors: {
    unreachable: 'No answer. Check that the instrument is on, nearby and not used by another app.',
    silent: 'The receiver sends nothing. Turn on its NMEA output.',
    notConnected: 'The instrument is not connected.',
    bluetoothOff: 'Bluetooth is off. Turn it on in the phone’s quick settings.',
    bluetoothDenied: 'Jalon may not use Bluetooth. Allow it in the phone’s settings.',
    bluetoothUnsupported: 'This phone cannot make this kind of Bluetooth connection.',
  },
};
