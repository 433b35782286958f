import { parseTypedNumber } from './parseTypedNumber';

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['-0,25', -0.25],
  ['−3', -3],
  [',5', 0.5],
  ['0,500', 0.5],
  ['6 862 035,26', 6862035.26],
  ['6\u202f862\u00a0035.26', 6862035.26],
  ['1,500.25', 1500.25],
  ['1.500,25', 1500.25],
])('reads "%s" as %d', (text, expectedValue) => {
  expect(parseTypedNumber(text, 'en')).toEqual({ isValid: true, value: expectedValue });
});

test('reports "1,500" as ambiguous in English', () => {
  expect(parseTypedNumber('1,500', 'en')).toEqual({ isValid: false, problem: 'ambiguous' });
});

test('reads "1,500" as a decimal number in French', () => {
  expect(parseTypedNumber('1,500', 'fr')).toEqual({ isValid: true, value: 1.5 });
});

test.each(['abc', '1.2.3', '12 m', '-', '1e3', '0x10'])('rejects "%s"', (text) => {
  expect(parseTypedNumber(text, 'fr')).toEqual({ isValid: false, problem: 'invalid' });
});

test('rejects a space that does not separate thousands', () => {
  expect(parseTypedNumber('1 5', 'fr')).toEqual({ isValid: false, problem: 'invalid' });
});

test('rejects an integer that would lose its last digits', () => {
  expect(parseTypedNumber('12345678901234567891', 'fr').isValid).toBe(false);
});

test('reports blank text as empty', () => {
  expect(parseTypedNumber('  ', 'fr')).toEqual({ isValid: false, problem: 'empty' });
});
