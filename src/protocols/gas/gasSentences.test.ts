import { decodeMessages } from '@tests/support/byteStreams';

import { formatSentence } from '@/protocols/nmea/sentences';

import { createLineReader, listNumericFields, readGasValue } from './gasSentences';

function readValues(exampleLine: string, line = exampleLine) {
  return listNumericFields(exampleLine).map(({ field }) => readGasValue(line, field, 'ppm'));
}

test.each([
  ['$PGAS,12.5,ppm,3*4A', [12.5, 3]],
  ['10:15:02;12,5;OK', [12.5]],
  ['CH4=12.5ppm T=21', [12.5, 21]],
  ['12.5', [12.5]],
])('finds the numbers of %s', (line, expectedValues) => {
  expect(readValues(line)).toEqual(expectedValues);
});

test.each([
  ['CH4=12 ppm;OK', 'CH4=2.5 % vol;OK', 25_000],
  ['GAS,12,ppm', 'GAS,10,%LEL', 5000],
])('keeps the unit of %s after a switch to %s', (exampleLine, line, expectedPpm) => {
  expect(readValues(exampleLine, line)).toEqual([expectedPpm]);
});

test('skips a sentence of another type', () => {
  expect(readValues('GAS,12.5', 'BAT,87')).toEqual([null]);
});

test('skips a sentence that is cut before its checksum', () => {
  expect(readValues('$PGAS,125*4A', '$PGAS,12')).toEqual([null]);
});

test('skips a line whose checksum is wrong', () => {
  const corruptSentence = formatSentence('PGAS,12.5').replace('12', '92');

  expect(decodeMessages(createLineReader, [corruptSentence])).toEqual([]);
});
