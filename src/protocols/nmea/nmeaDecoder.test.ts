import { chunkSizesArbitrary, decodeNmeaChunks, splitIntoChunks } from '@tests/support/byteStreams';
import fc from 'fast-check';
import compact from 'lodash/compact';

import { formatSentence } from './sentences';

const RMC = 'GNRMC,120000.00,A,4530.00,N,00115.00,W,1.0,87.5,080127,,,R';

function buildGga({
  time = '120000.00',
  quality = 4,
  position = '4530.00,N,00115.00,W',
  heights = '100.0,M,48.5,M',
} = {}): string {
  return `GNGGA,${time},${position},${quality},12,0.8,${heights},1.0,0412`;
}

function buildGst(time = '120000.00'): string {
  return `GNGST,${time},,,,,0.030,0.040,0.070`;
}

function encodeSentences(bodies: string[]): Uint8Array {
  return Buffer.from(bodies.map(formatSentence).join(''));
}

function decodeEpochs(...bodies: string[]) {
  return decodeNmeaChunks([encodeSentences(bodies)]);
}

function decodeSamples(...bodies: string[]) {
  return compact(decodeEpochs(...bodies).map((epoch) => epoch.sample));
}

describe('GGA', () => {
  test('is read from a published sentence with its own checksum', () => {
    const sentence = '$GPGGA,123519,4807.038,N,01131.000,E,1,08,0.9,545.4,M,46.9,M,,*47';

    const [epoch] = decodeNmeaChunks([Buffer.from(sentence)]);

    expect(epoch?.sample).toMatchObject({
      latitudeDeg: 48.1173,
      ellipsoidalHeightM: 592.3,
      satelliteCount: 8,
    });
  });

  test('gives negative degrees in the south and the west', () => {
    const [sample] = decodeSamples(buildGga({ position: '4530.00,S,00115.00,W' }));

    expect(sample).toMatchObject({ latitudeDeg: -45.5, longitudeDeg: -1.25 });
  });

  test.each([
    [1, 'autonomous', 3.76],
    [2, 'dgnss', 1.2],
    [5, 'rtkFloat', 0.56],
    [4, 'rtkFixed', 0.04],
  ])('of quality %i is %s, with an accuracy estimated from HDOP', (quality, fixType, accuracyM) => {
    expect(decodeSamples(buildGga({ quality }))).toMatchObject([
      { fixType, horizontalAccuracyM: expect.closeTo(accuracyM, 6), isAccuracyEstimated: true },
    ]);
  });

  test.each([0, 6, 7, 8])('of quality %i is an epoch without a fix', (quality) => {
    expect(decodeEpochs(buildGga({ quality }))).toMatchObject([{ sample: null }]);
  });

  test.each([',,,', '4561.00,N,00115.00,W', '9130.00,N,00115.00,W', '4530.00,,00115.00,W'])(
    'with the position "%s" gives no sample',
    (position) => {
      expect(decodeSamples(buildGga({ position }))).toEqual([]);
    },
  );

  test.each([',M,,M', '100.0,M,,M'])('with the heights "%s" gives no height', (heights) => {
    expect(decodeSamples(buildGga({ heights }))).toMatchObject([{ ellipsoidalHeightM: null }]);
  });

  test('that repeats a time gives one sample', () => {
    expect(decodeSamples(RMC, buildGga(), buildGst(), buildGga())).toHaveLength(1);
  });
});

describe('GST', () => {
  test.each([
    ['after', [buildGga(), buildGst()]],
    ['before', [buildGst(), buildGga()]],
  ])('%s its GGA gives the accuracy', (_order, bodies) => {
    expect(decodeSamples(...bodies)).toMatchObject([
      { horizontalAccuracyM: 0.05, verticalAccuracyM: 0.07, isAccuracyEstimated: false },
    ]);
  });

  test('is reused for 2 s and no longer', () => {
    const samples = decodeSamples(
      buildGga(),
      buildGst(),
      buildGga({ time: '120002.00' }),
      buildGga({ time: '120003.00' }),
    );

    expect(samples.map((sample) => sample.isAccuracyEstimated)).toEqual([false, false, true]);
  });

  test('is not reused after the fix type changes', () => {
    const samples = decodeSamples(
      buildGga(),
      buildGst(),
      buildGga({ time: '120001.00', quality: 1 }),
    );

    expect(samples[1]?.isAccuracyEstimated).toBe(true);
  });

  test('with zero deviations is not a perfect accuracy', () => {
    const [sample] = decodeSamples(buildGga(), 'GNGST,120000.00,0,0,0,0,0.0,0.0,0.0');

    expect(sample?.isAccuracyEstimated).toBe(true);
  });
});

test('the date from RMC advances at midnight', () => {
  const samples = decodeSamples(
    RMC.replace('120000', '235959'),
    buildGga({ time: '235959.00' }),
    buildGga({ time: '000000.00' }),
  );

  expect(samples.map((sample) => new Date(sample.timeMs).toISOString())).toEqual([
    '2027-01-08T23:59:59.000Z',
    '2027-01-09T00:00:00.000Z',
  ]);
});

describe('the satellite list', () => {
  test('tells apart satellites of two constellations that share an id', () => {
    const [epoch] = decodeEpochs(
      buildGga(),
      'GNGSA,A,3,05,,,,,,,,,,,,1.9,0.8,1.7,3',
      'GPGSV,1,1,01,05,40,083,46,1',
      'GAGSV,1,1,01,05,10,200,30,7',
    );

    expect(epoch?.signal?.satellites).toEqual([
      {
        constellation: 'GPS',
        id: 5,
        elevationDeg: 40,
        azimuthDeg: 83,
        signalDbHz: 46,
        isUsed: false,
      },
      {
        constellation: 'Galileo',
        id: 5,
        elevationDeg: 10,
        azimuthDeg: 200,
        signalDbHz: 30,
        isUsed: true,
      },
    ]);
  });

  test('keeps the strongest signal of a multi-band satellite', () => {
    const [epoch] = decodeEpochs(
      buildGga(),
      'GPGSV,1,1,01,05,40,083,46,1',
      'GPGSV,1,1,01,05,40,083,31,6',
    );

    expect(epoch?.signal?.satellites).toMatchObject([{ signalDbHz: 46 }]);
  });

  test('drops a satellite that is no longer reported', () => {
    const epochs = decodeEpochs(
      buildGga(),
      'GPGSV,1,1,01,05,40,083,46',
      buildGga({ time: '120011.00' }),
    );

    expect(epochs[1]?.signal?.satellites).toEqual([]);
  });
});

describe('a byte stream', () => {
  const bodies = [
    RMC,
    ...['120000.00', '120000.05', '120000.10'].flatMap((time) => [
      buildGga({ time }),
      buildGst(time),
    ]),
  ];
  const bytes = encodeSentences(bodies);
  const expectedEpoch = {
    sample: { latitudeDeg: 45.5, longitudeDeg: -1.25, ellipsoidalHeightM: 148.5 },
  };
  const expectedEpochs = [expectedEpoch, expectedEpoch, expectedEpoch];

  test('decodes in any chunking', () => {
    fc.assert(
      fc.property(chunkSizesArbitrary, (chunkSizes) => {
        expect(decodeNmeaChunks(splitIntoChunks(bytes, chunkSizes))).toMatchObject(expectedEpochs);
      }),
      { seed: 183 },
    );
  });

  test('decodes with any binary noise between sentences', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 2000, size: 'max' }), (noise) => {
        const chunks = bodies.flatMap((body) => [noise, encodeSentences([body])]);

        expect(decodeNmeaChunks(chunks)).toMatchObject(expectedEpochs);
      }),
      { seed: 183 },
    );
  });

  test('gives no false position when any byte is corrupted', () => {
    fc.assert(
      fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, value) => {
        const corruptedBytes = Uint8Array.from(bytes).fill(value, index, index + 1);

        const epochs = decodeNmeaChunks([corruptedBytes]);

        expect(epochs).toMatchObject(expectedEpochs.slice(0, Math.max(2, epochs.length)));
      }),
      { seed: 183, numRuns: 1000 },
    );
  });
});
