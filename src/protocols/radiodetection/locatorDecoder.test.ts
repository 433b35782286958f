import { encodeLocatorFrame, formatLocatorSentence } from '@dev/fakes/createSimulatedLocator';
import { decodeMessages } from '@tests/support/byteStreams';

import { formatSentence } from '@/protocols/nmea/sentences';

import { createLocatorDecoder } from './locatorDecoder';

function decodeDepth(depthFields: string) {
  const sentence = formatSentence(`RDMRX,2,3,F03,0001,ACTIVE,512Hz,60,---,L,P,${depthFields},mA,8`);
  return decodeMessages(createLocatorDecoder, [sentence]).map((reading) => reading.depthM);
}

test.each([
  ['sentence', formatLocatorSentence(0.85)],
  ['frame', encodeLocatorFrame(0.85)],
])('reads the depth, the current and the frequency of a %s', (_name, message) => {
  expect(decodeMessages(createLocatorDecoder, [message])).toMatchObject([
    { depthM: 0.85, currentMA: 12, frequencyHz: 8192 },
  ]);
});

test('converts inches to metres', () => {
  expect(decodeDepth('inches,40')).toEqual([1.016]);
});

test('takes depth 0 as not measured', () => {
  expect(decodeDepth('cm,0')).toEqual([null]);
});

test('skips a sentence whose depth unit is unknown', () => {
  expect(decodeDepth('ft,3')).toEqual([]);
});
