export const devicesTexts = {
  connect: 'Connect',
  disconnect: 'Disconnect',
  retryIn: 'Retry in {{seconds}} s',
  lastUsed: '{{kind}} · used {{time}}',
  empty: {
    title: 'No device yet',
    message:
      'Jalon uses the phone’s GPS. Add an RTK receiver for centimetres, or a rangefinder, a cable detector or a gas tracker.',
  },
  states: {
    disconnected: 'Disconnected',
    connecting: 'Connecting…',
    listening: 'Ready',
    connected: 'Connected',
    lost: 'Connection lost',
  },
  transports: {
    serial: 'Bluetooth',
    serialServer: 'Bluetooth, incoming',
    ble: 'Bluetooth LE',
    tcp: 'Network (TCP)',
    catalyst: 'Trimble Mobile Manager',
  },
  kinds: {
    gnss: {
      name: 'GNSS receiver',
      examples: 'RTK, DGNSS, Trimble Catalyst',
      hint: 'Set the receiver to send NMEA: GGA, GST, GSA, GSV and RMC.',
      iosHint: 'If your receiver is not listed, connect it over Wi-Fi with Network (TCP).',
    },
    rangefinder: {
      name: 'Rangefinder',
      examples: 'TruPulse 200 and 360',
      hint: 'Turn on Bluetooth in the TruPulse’s menu. Its pairing code is 1111.',
      iosHint:
        'Only the TruPulse 200i and 360i have it. With another model, type its readings or use an Android phone.',
    },
    detector: {
      name: 'Cable detector',
      examples: 'Radiodetection RD8100',
      hint: 'For a detector that waits for the phone to connect.',
      iosHint: 'The RD8100 cannot connect this way. Type its depths, or use an Android phone.',
    },
    gasTracker: {
      name: 'Gas tracker',
      examples: 'Any model that sends text',
      hint: 'Set the tracker to send one line of text for each reading.',
      iosHint: 'If your tracker is not listed, import its CSV file after the survey.',
    },
  },
  add: {
    action: 'Add device',
    chooseKind: 'Which type of device?',
    nearby: 'Nearby',
    scanning: 'Searching…',
    scanAgain: 'Search again',
    noneFound: 'No device found',
    noneFoundHint:
      'Check that the instrument is on and visible, and that the phone’s location is on.',
    needsPairing: '{{transport}} · tap to pair',
    alreadyAdded: '{{transport}} · already added',
    iosLimit: 'Bluetooth LE only on iPhone and iPad',
    otherConnections: 'Other connections',
    catalystHint: 'Connect it in Trimble Mobile Manager first',
    tcpHint: 'Over Wi-Fi, or through the maker’s app',
    locatorDescription: 'Connects to the phone for each reading',
    locatorHint:
      'Pair it first in the phone’s Bluetooth settings, with the code 1234. On the detector, choose ASCII version 2 or PPP under BT > PROT.',
  },
  address: {
    host: 'Address',
    port: 'Port',
    invalidHost: 'Enter a host name or an IP address, without “http://”.',
    invalidPort: '1 to 65535',
  },
  bluetooth: {
    off: {
      title: 'Bluetooth is off',
      message: 'Turn it on in the phone’s quick settings. The search then starts by itself.',
    },
    denied: {
      title: 'Bluetooth access needed',
      message:
        'In the settings, allow Jalon to use Bluetooth. On Android, allow Nearby devices and Location.',
    },
    unsupported: {
      title: 'Bluetooth is unavailable',
      message: 'This phone has no Bluetooth. Connect the instrument over the network.',
    },
  },
  banner: {
    title: 'Connection lost: {{names}}',
    paused: 'Recording is paused. Retrying every 5 s.',
    retrying: 'Retrying every 5 s.',
  },
  receiver: {
    title: 'Position',
    useAsSource: 'Record with this receiver',
    useAsSourceHint: 'In place of the phone’s GPS',
    heightApplied: 'Receiver subtracts the antenna height',
    heightAppliedHint: 'When the pole height is set in the maker’s app',
    itrf: 'Positions are in ITRF',
    itrfHint:
      'For PPP services: shifted to ETRF2000 in Europe. Leave off on a national RTK network.',
  },
  log: { title: 'Received data', empty: 'Nothing received yet.', share: 'Share the log' },
  forget: {
    action: 'Forget this device',
    title: 'Forget {{name}}?',
    message: 'Its settings are removed. What you recorded with it is kept.',
    sourceMessage:
      'Its settings are removed, and Jalon goes back to the phone’s GPS. What you recorded with it is kept.',
    confirm: 'Forget',
  },
  ntrip: {
    title: 'RTK corrections',
    setUp: 'Set up',
    notSetUp: 'NTRIP, with your own account',
    explanation:
      'Jalon passes corrections from your provider to the receiver, over the phone’s internet connection. Skip this if the receiver gets them itself.',
    enable: 'Receive corrections',
    off: 'Off',
    refused: 'Refused',
    standby: 'On standby',
    standbyHint: 'Corrections start once the receiver that you record with is connected.',
    status: 'Status',
    age: 'Age',
    received: 'Received',
    baseDistance: 'Base',
    caster: 'Caster',
    version: 'NTRIP {{version}}',
    useTls: 'Encrypted connection',
    useTlsHint: 'If your provider offers TLS, often on port 443',
    username: 'Username',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    stream: 'Stream',
    mountpoint: 'Mountpoint',
    mountpointRequired: 'Enter a mountpoint, or choose one from the list.',
    browse: 'Choose from the list',
    needsPosition: 'needs your position',
    sendPosition: 'Send my position to the caster',
    sendPositionHint: 'Network and nearest-base streams need it',
    save: 'Save and connect',
    remove: 'Remove this account',
    removeTitle: 'Remove the correction account?',
    removeMessage: 'Its address and password are erased from this phone.',
  },
  errors: {
    unreachable: 'No answer. Check that the instrument is on, nearby and not used by another app.',
    silent: 'The receiver sends nothing. Check that its position output is on.',
    notConnected: 'The instrument is not connected.',
    bluetoothOff: 'Bluetooth is off. Turn it on in the phone’s quick settings.',
    bluetoothDenied: 'Jalon may not use Bluetooth. Allow it in the phone’s settings.',
    bluetoothUnsupported: 'This phone cannot make this kind of Bluetooth connection.',
    scanFailed:
      'The search failed. Check that location is on and allowed for Jalon, then search again.',
    pairingFailed: 'Pairing failed. Check the instrument’s code and try again.',
    noSerialService:
      'This device has no data link that Jalon can read over Bluetooth LE. Try another way to connect it.',
    catalystUnreachable:
      'Trimble Mobile Manager does not answer. Open it and connect the receiver there.',
    catalystRegistration:
      'Trimble Mobile Manager did not accept Jalon. Sign in to it, then connect again here.',
    casterUnreachable:
      'The caster does not answer. Check the internet connection, the address, the port and whether it is encrypted.',
    casterSilent:
      'The caster sends no corrections. The base may be down, or the stream may need your position.',
    casterLogin: 'The caster refused the username or password.',
    casterMountpoint: 'The caster does not offer this mountpoint now. Choose one from its list.',
    casterRefused:
      'The caster refused the connection (code {{status}}). The account may be in use elsewhere.',
    casterInvalid:
      'This address does not answer as an NTRIP caster. Check the address and the port.',
  },
};
