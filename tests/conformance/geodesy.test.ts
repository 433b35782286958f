import { createNodeGeoidAssets } from '@dev/fakes/createNodeGeoidAssets';
import { decodeMessages } from '@tests/support/byteStreams';
import Papa from 'papaparse';

import { createUnmeasuredVertex } from '@/domain/features/vertices';
import { computeDeclinationDeg } from '@/domain/geodesy/declination';
import { solveGeodesicDirect } from '@/domain/geodesy/geodesic';
import { BUNDLED_GEOIDS } from '@/domain/geodesy/geoidCatalogue';
import { computeGroundHeight } from '@/domain/geodesy/heights';
import { transformItrfToEtrf } from '@/domain/geodesy/referenceFrames';
import { getCrsTransform } from '@/domain/geodesy/transform';
import { computeConvergenceDeg } from '@/domain/geodesy/workingPlane';
import type { Coordinate } from '@/domain/geometry/types';
import { solveSingleOffset } from '@/domain/offset/solveOffset';
import { readPackedGrid } from '@/formats/geoid/packedGrid';
import { formatSentence } from '@/protocols/nmea/sentences';
import { createTruPulseDecoder, interpretVector } from '@/protocols/truPulse/truPulseDecoder';

import { listDataFiles, readDataText } from './support/conformanceData';

type Row = Record<string, string>;

const TOLERANCE_M = 0.001;
const METRES_PER_DEGREE = 111_320;

function readRows(path: string): Row[] {
  return Papa.parse<Row>(readDataText(path), { header: true, skipEmptyLines: true }).data;
}

function readCoordinate(row: Row, ...columns: string[]): Coordinate {
  return columns.map((column) => Number(row[column])) as Coordinate;
}

/** Returns `NaN` when any row does, and infinity when there is no row, so that both fail a test. */
function computeMaxError(rows: Row[], computeError: (row: Row) => number): number {
  return rows.length === 0 ? Infinity : Math.max(...rows.map((row) => Math.abs(computeError(row))));
}

function computeDistance(first: Coordinate, second: Coordinate): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

function convertDecimalYearToMs(decimalYear: number): number {
  const year = Math.floor(decimalYear);
  return Date.UTC(year, 0) + (decimalYear - year) * (Date.UTC(year + 1, 0) - Date.UTC(year, 0));
}

describe.each(listDataFiles('geodesy/vectors', /projection_/))('%s', (path) => {
  const rows = readRows(path);
  const transform = getCrsTransform(`EPSG:${rows[0]?.epsg}`);
  const readPosition = (row: Row): Coordinate => readCoordinate(row, 'lon_deg', 'lat_deg');
  const readGridPoint = (row: Row): Coordinate => readCoordinate(row, 'easting_m', 'northing_m');

  test('projects within 1 mm', () => {
    const errorM = computeMaxError(rows, (row) =>
      computeDistance(transform.fromWgs84(readPosition(row)), readGridPoint(row)),
    );

    expect(errorM).toBeLessThan(TOLERANCE_M);
  });

  test('unprojects to the original position', () => {
    const errorDeg = computeMaxError(rows, (row) =>
      computeDistance(transform.toWgs84(readGridPoint(row)), readPosition(row)),
    );

    // The NTF vectors use IGN's geocentric grid, which is up to 1 mm from its NTv2 grid.
    expect(errorDeg).toBeLessThan(path.includes('27572') ? 1.5e-8 : 1e-8);
  });

  test('gives the grid convergence', () => {
    const errorDeg = computeMaxError(
      rows,
      (row) => computeConvergenceDeg(transform, readPosition(row)) - Number(row.convergence_deg),
    );

    // The NTF vectors count from the NTF meridian, and the app from the WGS84 meridian.
    expect(errorDeg).toBeLessThan(path.includes('27572') ? 0.005 : 1e-5);
  });
});

describe.each(BUNDLED_GEOIDS)('geoid $id', ({ id }) => {
  const rows = listDataFiles('geodesy/vectors', /geoid_/)
    .flatMap(readRows)
    .filter((row) => row.grid?.toUpperCase().includes(`_${id}`));
  let computeHeight: (row: Row) => ReturnType<typeof computeGroundHeight>;

  beforeAll(async () => {
    const geoid = { id, ...readPackedGrid(await createNodeGeoidAssets().readBytes(id)) };
    computeHeight = (row) =>
      computeGroundHeight(
        readCoordinate(row, 'lon_deg', 'lat_deg'),
        Number(row.ellipsoidal_height_m),
        0,
        geoid,
      );
  });

  test('gives altitudes within 1 mm', () => {
    const errorM = computeMaxError(
      rows.filter((row) => row.status === 'ok'),
      (row) => Number(computeHeight(row).coordinate[2]) - Number(row.altitude_m),
    );

    expect(errorM).toBeLessThan(TOLERANCE_M);
  });

  test('keeps heights ellipsoidal outside the grid', () => {
    const outsideRows = rows.filter((row) => row.status === 'outside');

    expect(outsideRows.filter((row) => computeHeight(row).heightReference !== 'ellipsoid')).toEqual(
      [],
    );
  });
});

test('converts ITRF2020 to ETRF2000 within 1 mm', () => {
  const errorM = computeMaxError(readRows('geodesy/vectors/itrf2020_to_etrf2000.csv'), (row) => {
    const actual = transformItrfToEtrf(
      readCoordinate(row, 'itrf_lon_deg', 'itrf_lat_deg', 'itrf_height_m'),
      convertDecimalYearToMs(Number(row.epoch)),
    );
    const errorDeg = computeDistance(actual, readCoordinate(row, 'etrf_lon_deg', 'etrf_lat_deg'));
    return Math.hypot(errorDeg * METRES_PER_DEGREE, Number(actual[2]) - Number(row.etrf_height_m));
  });

  expect(errorM).toBeLessThan(TOLERANCE_M);
});

test('gives the WMM2025 declination within 0.01°', () => {
  const errorDeg = computeMaxError(readRows('geodesy/vectors/magnetic_declination.csv'), (row) => {
    const position = readCoordinate(row, 'lon_deg', 'lat_deg', 'ellipsoidal_height_m');
    const timeMs = convertDecimalYearToMs(Number(row.decimal_year));
    return computeDeclinationDeg(position, timeMs) - Number(row.declination_deg);
  });

  expect(errorDeg).toBeLessThan(0.01);
});

test('solves the direct geodesic problem within 1 mm', () => {
  const errorDeg = computeMaxError(readRows('geodesy/vectors/laser_single_offset.csv'), (row) => {
    const station = readCoordinate(row, 'station_lon_deg', 'station_lat_deg');
    const target = solveGeodesicDirect(
      station,
      Number(row.true_azimuth_deg),
      Number(row.horizontal_distance_m),
    );
    return computeDistance(target, readCoordinate(row, 'target_lon_deg', 'target_lat_deg'));
  });

  expect(errorDeg * METRES_PER_DEGREE).toBeLessThan(TOLERANCE_M);
});

test('places a single offset from a TruPulse sentence within 2 mm', () => {
  const errorM = computeMaxError(readRows('geodesy/vectors/laser_single_offset.csv'), (row) => {
    const station = readCoordinate(row, 'station_lon_deg', 'station_lat_deg');
    const timeMs = convertDecimalYearToMs(Number(row.decimal_year));
    const body = `PLTIT,HV,${row.horizontal_distance_m},M,${row.magnetic_azimuth_deg},D,0.00,D,,`;
    const [result] = decodeMessages(createTruPulseDecoder, [formatSentence(body)]).map((vector) =>
      solveSingleOffset({
        station: createUnmeasuredVertex(station, 'gnss'),
        declinationDeg: computeDeclinationDeg(station, timeMs),
        geoid: null,
        shot: {
          ...interpretVector(vector, { hasCompass: true, reportsHundredths: true }),
          isAzimuthTrue: false,
          instrumentHeightM: null,
          instrumentName: null,
        },
      }),
    );
    const target = result?.solution?.vertex.coordinate ?? station;
    return computeDistance(
      getCrsTransform(`EPSG:${row.epsg}`).fromWgs84(target),
      readCoordinate(row, 'target_easting_m', 'target_northing_m'),
    );
  });

  expect(errorM).toBeLessThan(0.002);
});
