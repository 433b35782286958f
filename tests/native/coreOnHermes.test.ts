import { bundleForHermes, CAN_RUN_HERMES, runOnHermes } from '@dev/hermes/runOnHermes';

import type { OperationName } from './coreProgram';
import { createSuiteDirectory } from './createSuiteDirectory';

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
    ['UTF-8', [...Buffer.from('œé€')]],
    ['UTF-16', [...Buffer.from('\uFEFFœé€', 'utf16le')]],
  ])('decodes %s text', (_encoding, bytes) => {
    expect(runOperation('decodeText', bytes)).toBe('œé€');
  });

  test('ignores accents and case in a search', () => {
    expect(runOperation('normalizeSearchText', 'Réseau')).toBe('reseau');
  });

  test.each(['geojson', 'shp', 'csv'])('writes a %s file and reads it back', (formatId) => {
    const feature = {
      geometry: { type: 'Point', coordinates: [652_469.021, 6_862_035.259, 35.18] },
      attributes: { label: 'Cœur d’îlot n° 3' },
    };

    expect(runOperation('writeAndRead', [formatId, feature])).toMatchObject([feature]);
  });
});
