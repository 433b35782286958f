import { createFormatters } from './formatters';

const english = createFormatters({ language: 'en', lengthUnit: 'metres', angleUnit: 'degrees' });
const french = createFormatters({ language: 'fr', lengthUnit: 'metres', angleUnit: 'grads' });
const imperial = createFormatters({ language: 'en', lengthUnit: 'feet', angleUnit: 'degrees' });

test('separates thousands with no-break spaces', () => {
  expect(english.formatNumber(6862035.264, 2)).toBe('6\u00a0862\u00a0035.26');
});

test('uses a decimal comma in French', () => {
  expect(french.formatNumber(-1.5, 2)).toBe('-1,50');
});

test('shows no sign on a negative value that rounds to zero', () => {
  expect(english.formatNumber(-0.001, 2)).toBe('0.00');
});

test('shows an unknown length as a dash without a unit', () => {
  expect(english.formatLength(null)).toBe('–');
});

test('converts a length to feet', () => {
  expect(imperial.describeLength(3.048)).toEqual({ value: '10.00', unit: 'ft' });
});

test('converts an area to square feet', () => {
  expect(imperial.describeArea(9.290304)).toEqual({ value: '100.00', unit: 'ft²' });
});

test('converts an angle to grads', () => {
  expect(french.formatAngle(90)).toBe('100\u00a0gon');
});

test('shows millimetres for an accuracy under one metre', () => {
  expect(english.describeAccuracy(0.0142).value).toBe('0.014');
});

test('formats a calendar date without shifting it by the time zone', () => {
  expect(english.formatDate('2019-03-14')).toBe('14 Mar 2019');
});

test('formats a size with French byte units', () => {
  expect(french.formatBytes(2_500_000)).toBe('2,5\u00a0Mo');
});
