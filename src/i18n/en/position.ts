export const positionTexts = {
  source: { phone: 'Phone GPS', mocked: 'Mock location' },
  fixType: {
    none: 'No fix',
    autonomous: 'Autonomous',
    dgnss: 'DGNSS',
    rtkFloat: 'RTK float',
    rtkFixed: 'RTK fixed',
  },
  allowLocation: 'Allow location',
  openReceiver: 'Receiver',
  usePhone: 'Use phone GPS',
  bar: {
    mocked: 'Mock',
    hint: 'Shows the GNSS details',
    rejectedHint: 'Not accurate enough to record. Shows the GNSS details',
  },
  axes: { latitude: 'Lat', longitude: 'Lon', ellipsoidal: 'ellips.' },
  problems: {
    permissionNeeded: {
      status: 'No location access',
      hint: 'Recording is off. Tap to fix it.',
      title: 'Location permission needed',
      message: 'Jalon records from your position, which stays on this device.',
    },
    locationDenied: {
      status: 'No location access',
      hint: 'Recording is off. Tap to fix it.',
      title: 'Location permission needed',
      message:
        'To record from the phone’s GPS, allow location for Jalon in the settings. You can still view the map and digitize.',
    },
    locationApproximate: {
      status: 'Approximate location',
      hint: 'Recording is off. Tap to fix it.',
      title: 'Precise location needed',
      message:
        'An approximate location can be kilometres off. Turn on precise location for Jalon in the settings.',
    },
    locationServicesOff: {
      status: 'Location off',
      hint: 'Recording is off. Tap to fix it.',
      title: 'Location is turned off',
      message: 'Turn on location in the phone’s settings. You can still view the map and digitize.',
    },
    noFix: {
      status: 'No fix',
      hint: 'Searching for satellites…',
      title: 'Waiting for a position',
      message: 'Move to open sky, away from buildings and trees.',
    },
    stale: {
      status: 'Position out of date',
      hint: 'Waiting for a new position…',
      title: 'The position has stopped updating',
      message: 'Recording resumes with the next position. Check that the sky is clear above you.',
    },
    receiverConnecting: {
      status: 'Connecting…',
      hint: 'Waiting for the receiver…',
      title: 'Connecting to the receiver',
      message: 'Check that {{name}} is on and nearby.',
    },
    receiverDisconnected: {
      status: 'Disconnected',
      hint: 'Recording is off. Tap to fix it.',
      title: 'The receiver is disconnected',
      message: 'Connect {{name}}, or switch to the phone’s GPS.',
    },
    receiverLost: {
      status: 'Receiver lost',
      hint: 'Reconnecting…',
      title: 'Recording paused',
      message: 'It resumes when {{name}} is back. Nothing is lost.',
    },
  },
  rejection: {
    title: 'Not accurate enough to record',
    accuracyAboveThreshold: '{{accuracy}} now; this project needs {{threshold}}.',
    accuracyUnknown: 'The receiver reports no accuracy. Turn on its GST sentence.',
    rtkFixedRequired: 'This project records only with RTK fixed.',
  },
  outsideArea: {
    title: 'Outside the area of {{crs}}',
    message:
      'Coordinates, lengths and areas are distorted here. Choose another coordinate system in the project’s settings.',
  },
  antenna: {
    label: 'Antenna height',
    field: 'Height above the ground',
    explanation:
      'Measure from the tip of the pole to the antenna’s phase centre. It applies to what you record from now on.',
    setInReceiver: 'Set in the receiver',
    outOfRange: 'Enter a height from 0 to {{max}}.',
  },
  detail: {
    title: 'GNSS details',
    fix: 'Fix',
    fixSummary: '{{fix}} · {{satellites}} sats',
    satellites: 'Satellites',
    skyPlot_one: 'Sky plot: {{count}} satellite in view',
    skyPlot_other: 'Sky plot: {{count}} satellites in view',
    corrections: 'Corrections',
    correctionAge: '{{age}} s old',
    correctionAgeAndBase: '{{age}} s old · base {{distance}} km',
    accuracy: 'Accuracy',
    horizontal: 'Horizontal',
    vertical: 'Vertical',
    baseStation: 'Base station',
    latitudeLongitude: 'Lat · Lon',
    ellipsoidalHeight: 'Ellipsoidal height',
    source: 'Position source',
    addReceiver: 'Add a receiver',
    estimatedAccuracy:
      '“≈” marks an accuracy estimated from HDOP. Turn on the receiver’s GST sentence to get its own figure.',
    mockedLocation:
      'Another app supplies this position. Its fix type is unknown, and its height is read as ellipsoidal.',
  },
};
