import { replayCapture, type ReplayedEpoch } from '@dev/cli/replayCapture';
import { chunkSizesArbitrary, decodeNmeaChunks, splitIntoChunks } from '@tests/support/byteStreams';
import fc from 'fast-check';
import countBy from 'lodash/countBy';
import proj4 from 'proj4';

import { createBasePositionReader } from '@/protocols/ntrip/basePositionReader';
import { parseSourceTable } from '@/protocols/ntrip/sourceTable';

import { listDataFiles, readDataBytes, readDataText } from './support/conformanceData';

interface GpsdPosition {
  time?: string;
  lat?: number;
  lon?: number;
  altHAE?: number;
}

const NMEA_CAPTURES = listDataFiles('captures', /\.(log|txt)$/).filter((path) =>
  /\$..GGA,/.test(readDataText(path)),
);
const GPSD_OUTPUTS = listDataFiles('captures', /(?<!rtcm3\.log)\.chk$/);

/** gpsd reports no position for this first epoch of ublox-zed-f9r.log, whose GGA is valid. */
const TIME_OMITTED_BY_GPSD = '2025-04-11T23:14:08.000Z';

function replayFile(path: string) {
  return replayCapture(readDataBytes(path), {
    crsCode: 'EPSG:4326',
    geoidId: null,
    antennaHeightM: 0,
  });
}

function readGpsdRecords<Record>(path: string, className: string): Record[] {
  const lines = readDataText(path).match(new RegExp(`{"class":"${className}".*`, 'g')) ?? [];
  return lines.map((line) => JSON.parse(line));
}

/** gpsd prints nine decimals of a degree and four of a metre, and no time before it knows the date. */
function agreesWithGpsd(
  epoch: ReplayedEpoch,
  { time, lat = NaN, lon = NaN, altHAE = NaN }: GpsdPosition,
): boolean {
  return (
    (time === undefined || time.slice(11) === epoch.timeUtc.slice(11)) &&
    Math.abs(lat - epoch.latitudeDeg) < 1e-9 &&
    Math.abs(lon - epoch.longitudeDeg) < 1e-9 &&
    (epoch.z === null || Math.abs(altHAE - epoch.z) < 1e-4)
  );
}

test.each(GPSD_OUTPUTS)('every replayed position is in %s', async (checkPath) => {
  const gpsdPositions = readGpsdRecords<GpsdPosition>(checkPath, 'TPV');

  const epochs = await replayFile(checkPath.replace(/(\.log|\.tpv-gst)\.chk$/, '.log'));

  expect(
    epochs
      .filter((epoch) => epoch.timeUtc !== TIME_OMITTED_BY_GPSD)
      .filter((epoch) => !gpsdPositions.some((position) => agreesWithGpsd(epoch, position))),
  ).toEqual([]);
});

// The counts are those of the GGA qualities that SOURCES.md states.
test.each([
  ['nmea-rtk.log', { dgnss: 104, rtkFixed: 18 }],
  ['ublox-zed-f9p-nmea.log', { autonomous: 29 }],
  ['ublox-zed-f9r.log', { rtkFloat: 30 }],
  ['skytraq-fix.log', { autonomous: 7, dgnss: 4 }],
  ['skytraq-PX1172RH_DS.log', { rtkFloat: 9 }],
  ['garmin-10x.log', { autonomous: 9 }],
  ['GPSmap-76S.log', {}],
  ['ublox-lea-5q.log', {}],
  ['TrimbleR2SampleData.txt', { rtkFloat: 9, dgnss: 25 }],
  ['gpl/happyMonch2WithIMU.txt', { rtkFixed: 13 }],
  ['gpl/happyWithIMU.txt', { rtkFloat: 16 }],
])('%s yields one epoch for each GGA with a fix', async (fileName, expectedCounts) => {
  expect(countBy(await replayFile(`captures/${fileName}`), 'fixType')).toEqual(expectedCounts);
});

test.each(NMEA_CAPTURES)('%s decodes the same in any chunking', (path) => {
  const bytes = readDataBytes(path);
  const expectedEpochs = decodeNmeaChunks([bytes]);

  fc.assert(
    fc.property(chunkSizesArbitrary, (chunkSizes) => {
      expect(decodeNmeaChunks(splitIntoChunks(bytes, chunkSizes))).toEqual(expectedEpochs);
    }),
    { seed: 183, numRuns: 3 },
  );
});

test('the satellite count of a u-blox receiver is not capped at the 12 of its GGA', () => {
  const [epoch] = decodeNmeaChunks([readDataBytes('captures/ublox-zed-f9p-nmea.log')]);

  expect(epoch?.sample?.satelliteCount).toBe(20);
});

test('the base position of an RTCM capture is the one that gpsd decodes', () => {
  const [expected] = readGpsdRecords<{ type: number; x: number; y: number; z: number }>(
    'captures/ublox-zed-f9t-rtcm3.log.chk',
    'RTCM3',
  ).filter(({ type }) => type === 1005);
  const handleBasePosition = jest.fn();

  createBasePositionReader(handleBasePosition)(readDataBytes('captures/ublox-zed-f9t-rtcm3.log'));

  const [x, y, z] = proj4('+proj=geocent +datum=WGS84').forward<number[]>(
    handleBasePosition.mock.calls[0][0],
  );
  expect(Math.hypot(x - expected.x, y - expected.y, z - expected.z)).toBeLessThan(0.001);
});

test('the source table of the SAPOS caster is read', () => {
  const [firstMountpoint] = parseSourceTable(readDataText('captures/ntrip_sourcetable.log'));

  expect(firstMountpoint).toEqual({
    name: 'VRS_3_2G',
    description: 'SAPOS_VRS_3',
    format: 'RTCM3.1',
    coordinate: [13.3, 52.48],
    needsPosition: true,
  });
});
