import {
  buildGroundPosition,
  convertFromGridOffset,
  expectGridOffset,
  LAMBERT_93,
} from '@tests/support/lambertGrid';

import { averagePositions } from './averagePositions';

const ORIGIN = convertFromGridOffset(0, 0);

/** The corners of a 6 cm by 8 cm rectangle are each 5 cm from its centre. */
const CORNER_POSITIONS = [
  convertFromGridOffset(0, 0, 10),
  convertFromGridOffset(0.06, 0, 10.02),
  convertFromGridOffset(0.06, 0.08, 10.04),
  convertFromGridOffset(0, 0.08, 10.06),
].map((coordinate) => buildGroundPosition(coordinate));

test('averages X, Y and Z in the project CRS', () => {
  const { coordinate } = averagePositions(CORNER_POSITIONS, LAMBERT_93);

  expectGridOffset(coordinate, 0.03, 0.04);
  expect(coordinate[2]).toBeCloseTo(10.03, 9);
});

test('divides the squared distances by n for the standard deviation', () => {
  expect(averagePositions(CORNER_POSITIONS, LAMBERT_93).measurement?.stdDevM).toBeCloseTo(0.05, 6);
});

test('gives the standard deviation in metres in a WGS84 project', () => {
  expect(averagePositions(CORNER_POSITIONS, 'EPSG:4326').measurement?.stdDevM).toBeCloseTo(0.05, 3);
});

test('averages across the antimeridian', () => {
  const positions = [
    buildGroundPosition([179.999999, -16]),
    buildGroundPosition([-179.999999, -16]),
  ];

  expect(Math.abs(averagePositions(positions, 'EPSG:4326').coordinate[0])).toBeCloseTo(180, 8);
});

test('leaves Z absent when no sample has a height', () => {
  expect(averagePositions([buildGroundPosition(ORIGIN)], LAMBERT_93).coordinate).toHaveLength(2);
});

test('does not count a missing height as 0', () => {
  const positions = [ORIGIN, convertFromGridOffset(0, 0, 10)].map((coordinate) =>
    buildGroundPosition(coordinate),
  );

  const { coordinate, heightReference } = averagePositions(positions, LAMBERT_93);

  expect([coordinate[2], heightReference]).toEqual([10, 'RAF20']);
});

test('keeps the worst fix type and the mean accuracy', () => {
  const positions = [
    buildGroundPosition(ORIGIN, {}, { fixType: 'rtkFloat', horizontalAccuracyM: 0.75 }),
    buildGroundPosition(ORIGIN, {}, { fixType: 'rtkFixed', horizontalAccuracyM: 0.25 }),
  ];

  expect(averagePositions(positions, LAMBERT_93).measurement).toMatchObject({
    fixType: 'rtkFloat',
    horizontalAccuracyM: 0.5,
    sampleCount: 2,
  });
});

test('keeps an unknown satellite count unknown', () => {
  const position = buildGroundPosition(ORIGIN, {}, { satelliteCount: null });

  expect(averagePositions([position], LAMBERT_93).measurement?.satelliteCount).toBeNull();
});
