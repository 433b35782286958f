import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import type { GnssEpoch } from '@/domain/position/types';

import { createCatalystDecoder } from './catalystDecoder';

const MESSAGE = {
  latitude: 47,
  longitude: 2,
  altitude: 150,
  hrms: 0.012,
  vrms: 0.02,
  diffStatus: 4,
  satellites: 21,
  utcTimeStamp: '2027-01-08T09:41:12.5000000',
};

function decodeText(text: string, isItrf = false): GnssEpoch[] {
  const epochs: GnssEpoch[] = [];
  createCatalystDecoder(
    (epoch) => epochs.push(epoch),
    () => isItrf,
  ).pushBytes(Buffer.from(text));
  return epochs;
}

function decodeSample(changes: object, isItrf = false) {
  return decodeText(JSON.stringify({ ...MESSAGE, ...changes }), isItrf)[0]?.sample;
}

test('reads a position message, whose time is in UTC', () => {
  expect(decodeSample({})).toMatchObject({
    timeMs: Date.UTC(2027, 0, 8, 9, 41, 12, 500),
    latitudeDeg: 47,
    longitudeDeg: 2,
    ellipsoidalHeightM: 150,
    fixType: 'rtkFixed',
    horizontalAccuracyM: 0.012,
    satelliteCount: 21,
  });
});

test('prefers the sum of the sea-level height and the undulation to the altitude', () => {
  expect(decodeSample({ mslHeight: 100, undulation: 46.5 })?.ellipsoidalHeightM).toBe(146.5);
});

test('reads null coordinates as no fix', () => {
  expect(decodeSample({ latitude: null, longitude: null })).toBeNull();
});

test('shifts a position that is stated in ITRF by about 0.95 m in 2027', () => {
  const sample = decodeSample({ targetReferenceFrameName: 'ITRF2020' });

  const { distanceM } = solveGeodesicInverse(
    [2, 47],
    [sample?.longitudeDeg ?? 0, sample?.latitudeDeg ?? 0],
  );
  expect(distanceM).toBeCloseTo(0.95, 1);
});

test('does not shift a position that is stated in RGF93, whatever the device setting', () => {
  expect(decodeSample({ targetReferenceFrameName: 'RGF93v2b' }, true)?.latitudeDeg).toBe(47);
});

test.each(['{"type":"Event"}', '{"latitude":', 'null'])('skips the message %s', (text) => {
  expect(decodeText(text)).toEqual([]);
});
