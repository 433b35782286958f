export const offsetTexts = {
  title: 'Offset',
  methods: { single: 'Single', double: 'Double' },
  type: 'Type',
  removeShot: 'Remove the last shot',
  averageStation: 'Average the station',
  averageHint: 'Stay where you took the shot',
  steps: {
    single: 'Shoot the target',
    first: 'Shoot from the first station',
    second: 'Walk aside and shoot again',
  },
  shootHint: 'Hold {{name}} against the pole and press Fire.',
  noRangefinder: 'No rangefinder is connected. Type the values, or connect one in Devices.',
  accuracy: 'Accuracy',
  ellipsoidalZ: 'Z (ellipsoidal)',
  missingZ: 'No Z without an inclination and an instrument height.',
  misclosure: 'Misclosure: {{first}} on shot 1, {{second}} on shot 2',
  largeMisclosure: 'Did both shots hit the same target?',
  side: { label: 'Side of the target, from 1 facing 2', left: 'Left', right: 'Right' },
  shot: {
    values: '{{distance}} · Az {{azimuth}} · Inc {{inclination}}',
    declination: 'Declination {{declination}}, true azimuth {{azimuth}}',
    trueAzimuth: 'True azimuth: no declination added',
    noAzimuth: 'Distance only',
    lowQuality: 'Weak return',
  },
  problems: {
    missingRange:
      'The rangefinder measured no distance. Aim at a larger or lighter surface and shoot again.',
    missingAzimuth:
      'This shot has no azimuth. Choose Double, and shoot again from a second station.',
    nearParallel: 'The two shots are almost in line. Walk further aside and shoot again.',
    behindStation: 'The rays cross behind a station. Shoot the same target from both.',
    distancesDoNotMeet: 'The two distances do not meet. Shoot the same target from both stations.',
  },
  fields: {
    horizontalDistanceM: 'Horizontal distance',
    azimuthDeg: 'Azimuth',
    inclinationDeg: 'Inclination',
    instrumentHeightM: 'Instrument height',
  },
  typed: {
    title: 'Type the shot',
    message: 'It starts from where you stand now.',
    magneticNorth: 'Magnetic north',
    trueNorth: 'True north',
    outOfRange: 'Enter a value from {{minimum}} to {{maximum}}.',
  },
  settings: {
    hint: 'To use it, record a point, a line or a surface and tap Offset.',
    noCompassHint:
      'No azimuth received yet. A model without a compass records double offsets from two distances.',
    declinationApplied: 'Declination set in the rangefinder',
    declinationAppliedHint: 'Jalon then adds none of its own',
    heightLabel: 'Height above the ground',
    noHeight: 'Not set: offsets have no Z',
  },
};
