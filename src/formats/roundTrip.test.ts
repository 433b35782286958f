import { ACCENTED_TEXT, readWithReader, writeWithWriter } from '@tests/support/formatFiles';
import fc from 'fast-check';
import omitBy from 'lodash/omitBy';

import { AppError } from '@/domain/errors/AppError';
import type { AttributeColumn } from '@/domain/features/types';

import { COMMA_DIALECT, SEMICOLON_DIALECT } from './csv/csvText';
import { FORMAT_WRITERS } from './registry';
import type { FileFeature } from './types';

const COLUMNS: AttributeColumn[] = [
  { name: 'name', type: 'text' },
  { name: 'count', type: 'integer' },
  { name: 'depth', type: 'real' },
  { name: 'is_open', type: 'boolean' },
  { name: 'laid_on', type: 'date' },
];

const millimetres = fc.integer({ min: -1e9, max: 2e9 }).map((value) => value / 1000);
const attributes = fc.record(
  {
    name: fc.option(
      fc
        .array(fc.constantFrom(ACCENTED_TEXT, '007', '😀', '\\', ...'a ,;"\'\n\t{}[]=+-@'), {
          maxLength: 8,
        })
        .map((parts) => parts.join('').trim() || 'a'),
    ),
    count: fc.option(fc.integer()),
    depth: fc.option(millimetres),
    is_open: fc.option(fc.boolean()),
    laid_on: fc.option(fc.constantFrom('1999-12-31', '2024-02-29')),
  },
  { noNullPrototype: true },
);

/** Returns a square with a square hole, wound as the format writes it. */
function buildRings([x, y, ...z]: number[], isClockwise: boolean) {
  const outer = [
    [0, 0],
    [9, 0],
    [9, 9],
    [0, 9],
    [0, 0],
  ];
  const hole = [
    [2, 2],
    [2, 4],
    [4, 4],
    [4, 2],
    [2, 2],
  ];
  return [outer, hole].map((ring) =>
    (isClockwise ? [...ring].reverse() : ring).map(([deltaX, deltaY]) => [
      x + deltaX,
      y + deltaY,
      ...z,
    ]),
  );
}

function buildLayerArbitrary(isClockwise: boolean) {
  const geometries = [2, 3].flatMap((dimension) => {
    const point = fc.array(millimetres, { minLength: dimension, maxLength: dimension });
    const line = fc.array(point, { minLength: 2, maxLength: 6 });
    return Object.entries({
      Point: point,
      MultiPoint: line,
      LineString: line,
      MultiLineString: fc.array(line, { minLength: 2, maxLength: 3 }),
      Polygon: point.map((origin) => buildRings(origin, isClockwise)),
      MultiPolygon: point.map(([x, ...rest]) =>
        [x, x + 20].map((originX) => buildRings([originX, ...rest], isClockwise)),
      ),
    }).map(([type, arbitrary]) =>
      (arbitrary as fc.Arbitrary<unknown>).map((coordinates) => ({ type, coordinates })),
    );
  });
  return fc.oneof(
    ...geometries.map((geometry) =>
      fc.array(fc.record({ geometry, attributes }), { minLength: 1, maxLength: 6 }),
    ),
  ) as fc.Arbitrary<FileFeature[]>;
}

function omitNulls({ geometry, attributes }: FileFeature) {
  return { geometry, attributes: omitBy(attributes, (value) => value === null) };
}

describe.each([
  { label: 'GeoJSON', writer: FORMAT_WRITERS.geojson, csvDialect: COMMA_DIALECT },
  { label: 'GeoPackage', writer: FORMAT_WRITERS.gpkg, csvDialect: COMMA_DIALECT },
  { label: 'KML', writer: FORMAT_WRITERS.kml, csvDialect: COMMA_DIALECT },
  { label: 'SHP', writer: FORMAT_WRITERS.shp, csvDialect: COMMA_DIALECT },
  { label: 'CSV with commas', writer: FORMAT_WRITERS.csv, csvDialect: COMMA_DIALECT },
  { label: 'CSV with semicolons', writer: FORMAT_WRITERS.csv, csvDialect: SEMICOLON_DIALECT },
])('$label', ({ writer, csvDialect }) => {
  const layerArbitrary = buildLayerArbitrary(writer === FORMAT_WRITERS.shp);
  const writeFeatures = (features: FileFeature[]) =>
    writeWithWriter(writer, features, COLUMNS, { options: { csvDialect } });

  test('reads back exactly the features that it wrote', async () => {
    await fc.assert(
      fc.asyncProperty(layerArbitrary, async (features) => {
        const { contents } = await writeFeatures(features);

        const { features: readFeatures } = await readWithReader(contents);
        expect(readFeatures.map(omitNulls)).toEqual(features.map(omitNulls));
      }),
      { seed: 3, numRuns: 50 },
    );
  });

  test('reads a corrupted or truncated copy, or refuses it with a named error', async () => {
    const damage = fc.record({
      fileIndex: fc.nat(2),
      position: fc.nat(),
      byte: fc.option(fc.nat(255), { freq: 3 }),
    });
    await fc.assert(
      fc.asyncProperty(layerArbitrary, damage, async (features, { fileIndex, position, byte }) => {
        const { contents } = await writeFeatures(features);
        const names = Object.keys(contents);
        const name = names[fileIndex % names.length];
        const byteOffset = position % contents[name].length;
        if (byte === null) contents[name] = contents[name].subarray(0, byteOffset);
        else contents[name][byteOffset] = byte;

        await readWithReader(contents).catch((error) => expect(error).toBeInstanceOf(AppError));
      }),
      { seed: 4, numRuns: 60 },
    );
  });
});
