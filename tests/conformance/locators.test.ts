import { readDataBytes } from '@tests/conformance/support/conformanceData';
import { decodeMessages, splitIntoChunks } from '@tests/support/byteStreams';

import { createLocatorDecoder } from '@/protocols/radiodetection/locatorDecoder';

function decodeCapture(path: string) {
  return decodeMessages(createLocatorDecoder, splitIntoChunks(readDataBytes(path), [20]));
}

test('the RD8200 capture gives the depths that its author published', () => {
  const expectedDepthsM = [
    1.0785714, 1.0863135, 1.0549054, 1.0617288, 1.0914825, 1.0813512, 1.0368634, 1.0422623,
    0.9846948, 1.092199, 1.0370827, 1.1010072,
  ];

  expect(decodeCapture('captures/good_in_a_line.ppp.bin')).toMatchObject(
    expectedDepthsM.map((depthM) => ({
      depthM: expect.closeTo(depthM, 5),
      currentMA: 0,
      frequencyHz: 8192,
    })),
  );
});

test('every frame of the RD8200 capture that starts without a fix is decoded', () => {
  expect(decodeCapture('captures/good_front_of_building.ppp.bin')).toHaveLength(12);
});

test('the RD8100 capture gives 19 readings, of which three have a depth', () => {
  const readings = decodeCapture('captures/gpl/rd8100_pxlm_fw1003_ascii2.txt');

  expect(readings).toHaveLength(19);
  expect(readings.filter(({ depthM }) => depthM !== null)).toMatchObject([
    { depthM: 0.29, currentMA: 0, frequencyHz: 32_768 },
    { depthM: 0.11, currentMA: 8, frequencyHz: 83_077 },
    { depthM: 0.04, currentMA: 0, frequencyHz: 512 },
  ]);
});
