import { buildVertex } from '@tests/support/builders';
import { convertFromGridOffset, expectGridOffset, LAMBERT_93 } from '@tests/support/lambertGrid';
import fc from 'fast-check';

import { convertToGeometry, createShape } from '@/domain/features/shape';
import { computeLengthM } from '@/domain/geometry/measures';

import { createContinuationDraft, reduceDraft } from './draft';
import { createExtendedVertex } from './extend';

const START = buildVertex(convertFromGridOffset(0, 0, 100));
const END = buildVertex(convertFromGridOffset(3, 4, 101));
const LINE = createShape('line', [START, END]);
const DRAFT = createContinuationDraft(LINE, 'end');

test('follows the grid bearing of the last segment', () => {
  expectGridOffset(createExtendedVertex(DRAFT, 10, LAMBERT_93).coordinate, 9, 12);
});

test('extends backwards from the start of a continued line', () => {
  const draft = createContinuationDraft(LINE, 'start');

  expectGridOffset(createExtendedVertex(draft, 5, LAMBERT_93).coordinate, -3, -4);
});

test('claims neither a height nor an accuracy', () => {
  const vertex = createExtendedVertex(DRAFT, 10, LAMBERT_93);

  expect(vertex.coordinate).toHaveLength(2);
  expect(vertex).toMatchObject({ origin: 'extended', measurement: null });
});

test.each([LAMBERT_93, 'EPSG:4326', 'EPSG:32631'])(
  'adds exactly N to the length in %s',
  (crsCode) => {
    const initialLengthM = computeLengthM(convertToGeometry(LINE), crsCode);
    fc.assert(
      fc.property(fc.double({ min: 0.01, max: 10_000, noNaN: true }), (distanceM) => {
        const vertex = createExtendedVertex(DRAFT, distanceM, crsCode);
        const { shape } = reduceDraft(DRAFT, { type: 'append', vertex });

        expect(computeLengthM(convertToGeometry(shape), crsCode)).toBeCloseTo(
          initialLengthM + distanceM,
          4,
        );
      }),
      { seed: 2154 },
    );
  },
);

test.each([0, -1, 10_000.01, NaN])('refuses a distance of %f m', (distanceM) => {
  expect(() => createExtendedVertex(DRAFT, distanceM, LAMBERT_93)).toThrow(RangeError);
});

test('refuses a line whose vertices give no direction', () => {
  const draft = createContinuationDraft(createShape('line', [START, START]), 'end');

  expect(() => createExtendedVertex(draft, 10, LAMBERT_93)).toThrow('no segment');
});
