import type { Geometry } from './types';
import { createWkbCursor, encodeWkbList, readWkb } from './wkb';

function decodeHex(hex: string) {
  return readWkb(createWkbCursor(Buffer.from(hex, 'hex')));
}

// Every hexadecimal text comes from GDAL's ExportToIsoWkb.
const POINT_HEX = '0101000000000000000000f03f0000000000000040';

// prettier-ignore
describe.each<[Geometry, string]>([
  [{ type: 'Point', coordinates: [1, 2] }, POINT_HEX],
  [{ type: 'MultiPoint', coordinates: [[1, 2]] }, `010400000001000000${POINT_HEX}`],
  [
    { type: 'LineString', coordinates: [[1, 2, 3], [4, 5, 6]] },
    '01ea03000002000000000000000000f03f00000000000000400000000000000840000000000000104000000000000014400000000000001840',
  ],
])('%j', (geometry, hex) => {
  test('encodes as GDAL does', () => {
    expect(Buffer.from(encodeWkbList([geometry])[0]).toString('hex')).toBe(hex);
  });

  test('decodes what GDAL encodes', () => {
    expect(decodeHex(hex)).toEqual(geometry);
  });
});

test('reads a big-endian point and drops its M value', () => {
  const hex = '0000000bb93ff0000000000000400000000000000040080000000000004010000000000000';

  expect(decodeHex(hex)).toEqual({ type: 'Point', coordinates: [1, 2, 3] });
});

test('keeps a missing Z absent beside a Z of 0', () => {
  // prettier-ignore
  const line: Geometry = { type: 'LineString', coordinates: [[1, 2], [4, 5, 0]] };

  expect(readWkb(createWkbCursor(encodeWkbList([line])[0]))).toStrictEqual(line);
});

test('throws when the bytes end early', () => {
  expect(() => decodeHex(POINT_HEX.slice(0, -2))).toThrow(/outside the bounds/);
});
