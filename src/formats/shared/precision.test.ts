import { formatOrdinate } from './precision';

test.each([
  [6520500.1234, '6520500.1234'],
  [9311403.00705001, '9311403.0071'],
  [842000.5, '842000.5'],
  [841999.99996, '842000'],
  [-1500.25, '-1500.25'],
  [45.1234567891, '45.123456789'],
  [-0.00001, '-0.00001'],
  [-1e-12, '0'],
  [160.05, '160.05'],
])('formats the ordinate %p as %p', (value, expectedText) => {
  expect(formatOrdinate(value)).toBe(expectedText);
});
