import { encodeLocatorFrame, formatLocatorSentence } from '@dev/fakes/createSimulatedLocator';
import {
  chunkSizesArbitrary,
  decodeMessages,
  flipBit,
  splitIntoChunks,
} from '@tests/support/byteStreams';
import fc from 'fast-check';

import { createLineReader, listNumericFields, readGasValue } from '@/protocols/gas/gasSentences';
import { formatSentence } from '@/protocols/nmea/sentences';
import { createLocatorDecoder } from '@/protocols/radiodetection/locatorDecoder';
import { createTruPulseDecoder } from '@/protocols/truPulse/truPulseDecoder';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };
const noiseArbitrary = fc.uint8Array({ maxLength: 3000, size: 'max' });

describe.each([
  ['a TruPulse sentence', createTruPulseDecoder, '$PLTIT,HV,6.30,M,156.50,D,-3.50,D,6.30,M*4B\r'],
  ['a locator sentence', createLocatorDecoder, formatLocatorSentence(0.85)],
  ['a locator frame', createLocatorDecoder, encodeLocatorFrame(0.995)],
  ['a gas sentence with a checksum', createLineReader, `\n${formatSentence('PGAS,12.5')}`],
])('%s', (_name, createDecoder, message) => {
  const bytes = Buffer.from(message);
  const decodeChunks = (chunks: Uint8Array[]) => decodeMessages<unknown>(createDecoder, chunks);
  const [expected] = decodeChunks([bytes]);

  test('decodes the same in any chunking', () => {
    fc.assert(
      fc.property(chunkSizesArbitrary, (chunkSizes) => {
        const chunks = splitIntoChunks(Buffer.concat([bytes, bytes]), chunkSizes);
        expect(decodeChunks(chunks)).toEqual([expected, expected]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is decoded after any noise', () => {
    fc.assert(
      fc.property(noiseArbitrary, (noise) => {
        expect(decodeChunks([noise, bytes]).slice(-1)).toEqual([expected]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('noise yields no shot, locator reading or gas value', () => {
  const gasFields = listNumericFields('CH4;12.5').map(({ field }) => field);
  fc.assert(
    fc.property(noiseArbitrary, (noise) => {
      const gasValues = decodeMessages(createLineReader, [noise]).flatMap((line) =>
        gasFields.flatMap((field) => readGasValue(line, field, 'ppm') ?? []),
      );
      expect(decodeMessages(createTruPulseDecoder, [noise])).toEqual([]);
      expect(decodeMessages(createLocatorDecoder, [noise])).toEqual([]);
      expect(gasValues).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['shot', createTruPulseDecoder, '$PLTIT,HV,6.30,M,156.50,D,-3.50,D,6.30,M*4B\r'],
  ['locator sentence', createLocatorDecoder, formatLocatorSentence(0.85)],
  ['locator frame', createLocatorDecoder, encodeLocatorFrame(0.995)],
])('a flipped bit never changes the values of a %s', (_name, createDecoder, message) => {
  const expected = decodeMessages<unknown>(createDecoder, [message]);
  fc.assert(
    fc.property(fc.nat(), (bitIndex) => {
      const corruptBytes = flipBit(Buffer.from(message), bitIndex);
      expect([[], expected]).toContainEqual(decodeMessages<unknown>(createDecoder, [corruptBytes]));
    }),
    PROPERTY_OPTIONS,
  );
});
