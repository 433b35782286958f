import fc from 'fast-check';

import { formatPlainNumber } from './precision';

test('formats any number as String does', () => {
  const fourDecimals = fc.integer({ min: -1e12, max: 1e12 }).map((units) => units / 10_000);

  fc.assert(
    fc.property(fc.oneof(fourDecimals, fc.double()), (value) => {
      expect(formatPlainNumber(value)).toBe(String(value));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
