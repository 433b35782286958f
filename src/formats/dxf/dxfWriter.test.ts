import { ACCENTED_TEXT, readWithReader, writeWithWriter } from '@tests/support/formatFiles';
import fc from 'fast-check';

import { dxfWriter } from './dxfWriter';

const POINT = { type: 'Point', coordinates: [652469.023, 6862035.259, 35.18] };

async function roundTrip(features) {
  const { contents } = await writeWithWriter(dxfWriter, features, [{ name: 'name', type: 'text' }]);
  return (await readWithReader(contents)).features;
}

function buildGeometryArbitrary(dimension) {
  const point = fc.array(
    fc.integer({ min: 1, max: 2e9 }).map((value) => value / 1000),
    { minLength: dimension, maxLength: dimension },
  );
  const buildList = (item, minLength) => fc.array(item, { minLength, maxLength: 4 });
  const line = buildList(point, 3);
  const rings = buildList(
    line.map((points) => [...points, points[0]]),
    1,
  );
  const coordinatesByType = {
    Point: point,
    MultiPoint: line,
    LineString: line,
    MultiLineString: buildList(line, 1),
    Polygon: rings,
    MultiPolygon: buildList(rings, 1),
  };
  return fc.oneof(
    ...Object.entries(coordinatesByType).map(([type, arbitrary]) =>
      arbitrary.map((coordinates) => ({ type, coordinates })),
    ),
  );
}

test.each([2, 3])(
  'reads back the %iD geometries that it wrote, with parts and holes',
  async (dimension) => {
    await fc.assert(
      fc.asyncProperty(fc.array(buildGeometryArbitrary(dimension)), async (geometries) => {
        const features = await roundTrip(
          geometries.map((geometry) => ({ geometry, attributes: { name: 'a' } })),
        );

        expect(features.map((feature) => feature.geometry)).toEqual(geometries);
      }),
      { seed: 1, numRuns: 40 },
    );
  },
);

test('reads back any text as that text', async () => {
  const fragments = fc.constantFrom(
    ACCENTED_TEXT,
    '\n0\nEOF\n',
    '\r',
    '^J',
    '^',
    '%%d',
    '\\U+0041',
    '😀',
    'Ł',
    ' ',
    '}',
  );

  await fc.assert(
    fc.asyncProperty(fc.array(fragments, { maxLength: 80, size: 'max' }), async (parts) => {
      const [feature] = await roundTrip([
        { geometry: POINT, attributes: { name: parts.join('') } },
      ]);

      expect(feature.attributes.name).toBe(parts.join(''));
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('keeps the type of numbers and booleans', async () => {
  const attributes = { depth: -1.25, isOpen: false, code: '007' };

  const [feature] = await roundTrip([{ geometry: POINT, attributes }]);

  expect(feature.attributes).toEqual({ Layer: 'layer', ...attributes });
});

test('lists a point without Z as a loss', async () => {
  const { losses } = await writeWithWriter(dxfWriter, [
    { geometry: { type: 'Point', coordinates: [1, 2] }, attributes: {} },
  ]);

  expect(losses).toMatchObject([{ code: 'missingZ', count: 1 }]);
});

test('lists a text that exceeds the XDATA limit as a loss', async () => {
  const { losses } = await writeWithWriter(dxfWriter, [
    { geometry: POINT, attributes: { note: 'a'.repeat(20_000) } },
  ]);

  expect(losses).toEqual([{ code: 'attributeOmitted', count: 1, items: [{ text: 'note' }] }]);
});
