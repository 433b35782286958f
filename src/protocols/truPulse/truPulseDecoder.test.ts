import { decodeMessages } from '@tests/support/byteStreams';

import { DEFAULT_DEVICE_SETTINGS } from '@/domain/devices/types';
import { formatSentence } from '@/protocols/nmea/sentences';

import { createTruPulseDecoder, inferModelTraits, interpretVector } from './truPulseDecoder';

function decodeShots(body: string, knownTraits = DEFAULT_DEVICE_SETTINGS) {
  return decodeMessages(createTruPulseDecoder, [formatSentence(body)]).map((vector) =>
    interpretVector(vector, inferModelTraits(vector, knownTraits)),
  );
}

test('reads the distance, the azimuth and the inclination', () => {
  expect(decodeShots('PLTIT,HV,6.30,M,156.50,D,-3.50,D,6.30,M')).toEqual([
    { horizontalDistanceM: 6.3, azimuthDeg: 156.5, inclinationDeg: -3.5, isLowQuality: false },
  ]);
});

test.each([
  ['F', 30.48],
  ['Y', 91.44],
])('converts 100 %s to metres', (unit, expectedM) => {
  const [shot] = decodeShots(`PLTIT,HV,100.00,${unit},10.00,D,0.00,D,100.00,${unit}`);

  expect(shot?.horizontalDistanceM).toBeCloseTo(expectedM, 9);
});

test('takes a second decimal of 1 as the low-quality flag', () => {
  expect(decodeShots('PLTIT,HV,5.01,M,112.70,D,-2.60,D,5.01,M')).toMatchObject([
    { horizontalDistanceM: 5, isLowQuality: true },
  ]);
});

test('keeps the hundredths of a model that reports them', () => {
  const traits = { ...DEFAULT_DEVICE_SETTINGS, reportsHundredths: true };

  expect(decodeShots('PLTIT,HV,8.91,M,,,1.00,D,8.91,M', traits)).toMatchObject([
    { horizontalDistanceM: 8.91, isLowQuality: false },
  ]);
});

test('reports a missing range as null', () => {
  expect(decodeShots('PLTIT,HV,,,153.50,D,-8.10,D,,')).toMatchObject([
    { horizontalDistanceM: null, azimuthDeg: 153.5 },
  ]);
});

test('does not take the placeholder azimuth of a model without a compass as north', () => {
  expect(decodeShots('PLTIT,HV,11.80,M,0.00,D,3.70,D,11.80,M')).toMatchObject([
    { azimuthDeg: null },
  ]);
});

test('takes azimuth 0 as north on a model with a compass', () => {
  const traits = { ...DEFAULT_DEVICE_SETTINGS, hasCompass: true };

  expect(decodeShots('PLTIT,HV,11.80,M,0.00,D,3.70,D,11.80,M', traits)).toMatchObject([
    { azimuthDeg: 0 },
  ]);
});

test.each(['PLTIT,ML,8.10,Y,316.90,D,3.20,D,8.10,Y', 'PLTIT,HT,22.10,F'])('skips %s', (body) => {
  expect(decodeShots(body)).toEqual([]);
});
