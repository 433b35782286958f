import { encodeLocatorFrame, formatLocatorSentence } from '@dev/fakes/createSimulatedLocator';
import { bundleForHermes, CAN_RUN_HERMES, runOnHermes } from '@dev/hermes/runOnHermes';
import { buildProjectSettings } from '@tests/support/builders';
import { CAPABILITIES_XML } from '@tests/support/wmsCapabilities';

import { formatSentence } from '@/protocols/nmea/sentences';

import type { OperationName } from './coreProgram';
import { createSuiteDirectory } from './createSuiteDirectory';

const TIME = '2027-01-08T09:41:12.000Z';
const GRID_FEATURE = {
  geometry: { type: 'Point', coordinates: [652_469.021, 6_862_035.259, 35.18] },
  attributes: { label: 'Cœur d’îlot n° 3' },
};
const WGS84_FEATURE = {
  ...GRID_FEATURE,
  geometry: { type: 'Point', coordinates: [2.352_222_19, 48.856_614_01, 35.18] },
};

function encodeText(text: string): number[] {
  return [...Buffer.from(text)];
}

const describeWithHermes = CAN_RUN_HERMES ? describe : describe.skip;

describeWithHermes('the core on the Hermes VM', () => {
  const outputDirectory = createSuiteDirectory();
  let scriptPath: string;

  function runOperation(name: OperationName, argument: unknown): unknown {
    return runOnHermes(scriptPath, [name, argument]);
  }

  beforeAll(() => {
    scriptPath = bundleForHermes('tests/native/coreProgram.ts', outputDirectory);
  });

  test('projects the origin of Lambert 93 to its false easting and northing', () => {
    expect(runOperation('projectToLambert93', [3, 46.5])).toEqual([
      expect.closeTo(700_000, 3),
      expect.closeTo(6_600_000, 3),
    ]);
  });

  test('decodes a GGA sentence', () => {
    const sentence = '$GPGGA,123519,4807.038,N,01131.000,E,1,08,0.9,545.4,M,46.9,M,,*47\r\n';

    expect(runOperation('decodeNmea', sentence)).toMatchObject([
      { sample: { latitudeDeg: expect.closeTo(48.1173, 9), fixType: 'autonomous' } },
    ]);
  });

  test.each([
    ['Windows-1252', [0x9c, 0xe9, 0x80]],
    ['UTF-8', encodeText('œé€')],
    ['UTF-16', [...Buffer.from('\uFEFFœé€', 'utf16le')]],
  ])('decodes %s text', (_encoding, bytes) => {
    expect(runOperation('decodeText', bytes)).toBe('œé€');
  });

  test('ignores accents and case in a search', () => {
    expect(runOperation('normalizeSearchText', 'Réseau')).toBe('reseau');
  });

  test.each(['geojson', 'shp', 'csv'])('writes a %s file and reads it back', (formatId) => {
    expect(runOperation('writeAndRead', [formatId, GRID_FEATURE])).toMatchObject([GRID_FEATURE]);
  });

  test('writes a dxf file and reads its point back', () => {
    expect(runOperation('writeAndRead', ['dxf', GRID_FEATURE])).toMatchObject([
      { geometry: GRID_FEATURE.geometry },
    ]);
  });

  test('writes a kml file and reads it back', () => {
    expect(runOperation('writeAndRead', ['kml', WGS84_FEATURE])).toMatchObject([WGS84_FEATURE]);
  });

  test('writes a gpx file and reads its point back', () => {
    expect(runOperation('writeAndRead', ['gpx', WGS84_FEATURE])).toMatchObject([
      { geometry: WGS84_FEATURE.geometry },
    ]);
  });

  test('validates the manifest of an archive', () => {
    const manifest = {
      createdAt: TIME,
      featureCount: 0,
      project: {
        ...buildProjectSettings(),
        id: 'project',
        activeLayerId: null,
        stakeToleranceM: 0.05,
        jobDetails: null,
        lastBackupAt: null,
        createdAt: TIME,
        updatedAt: TIME,
      },
      layers: [],
      templates: [],
    };

    expect(runOperation('parseManifest', manifest)).toEqual(manifest);
  });

  test('validates a feature of an archive', () => {
    const feature = {
      id: 1,
      geometry: WGS84_FEATURE.geometry,
      properties: WGS84_FEATURE.attributes,
      jalon: {
        status: 'saved',
        meanAccuracyM: 0.014,
        fixType: 'rtkFixed',
        color: null,
        createdAt: TIME,
        updatedAt: TIME,
        related: {},
      },
    };

    expect(runOperation('parseArchiveFeature', feature)).toMatchObject(WGS84_FEATURE);
  });

  test('reads WMS capabilities', () => {
    expect(runOperation('readCapabilities', encodeText(CAPABILITIES_XML))).toMatchObject({
      layers: [{ name: 'city:water', title: "Réseau d'eau" }, { name: '007' }],
    });
  });

  test('derives the name-based UUID of RFC 9562, appendix A.4', () => {
    expect(runOperation('createDomainUuid', 'www.example.com')).toBe(
      '2ed6657d-e927-568b-95e1-2665a8aea6a2',
    );
  });

  test('encodes the UTF-8 credentials of RFC 7617', () => {
    const login = { username: 'test', password: '123£' };

    expect(runOperation('formatBasicAuthorization', login)).toBe('Basic dGVzdDoxMjPCow==');
  });

  test('decodes an NTRIP source table', () => {
    const reply = 'SOURCETABLE 200 OK\r\n\r\nSTR;BASE;Town;RTCM 3.2;;2;GPS;;FRA;47.00;2.00;1\r\n';

    expect(runOperation('decodeSourceTable', encodeText(reply))).toMatchObject([
      { name: 'BASE', coordinate: [2, 47] },
    ]);
  });

  test('decodes a Catalyst message whose time has seven decimals', () => {
    const message = {
      latitude: 47,
      longitude: 2,
      diffStatus: 4,
      utcTimeStamp: '2027-01-08T09:41:12.5000000',
    };

    expect(runOperation('decodeCatalyst', encodeText(JSON.stringify(message)))).toMatchObject([
      { sample: { timeMs: Date.UTC(2027, 0, 8, 9, 41, 12, 500), fixType: 'rtkFixed' } },
    ]);
  });

  test('decodes a TruPulse shot', () => {
    const sentence = formatSentence('PLTIT,HV,18.00,M,185.20,D,6.90,D,18.10,M');

    expect(runOperation('decodeTruPulse', encodeText(sentence))).toMatchObject([
      { range: { distance: 18 }, azimuthDeg: 185.2, inclinationDeg: 6.9 },
    ]);
  });

  test.each([
    ['sentence', encodeText(formatLocatorSentence(1.25))],
    ['frame', [...encodeLocatorFrame(1.25)]],
  ])('decodes a locator %s', (_protocol, bytes) => {
    expect(runOperation('decodeLocator', bytes)).toMatchObject([{ depthM: 1.25 }]);
  });

  test('finds the value in the line of a gas detector', () => {
    expect(runOperation('listNumericFields', 'GAS,12.5,ppm')).toMatchObject([{ text: '12.5' }]);
  });
});
