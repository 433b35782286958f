import { createNodePlatform } from '@dev/fakes/createNodePlatform';
import { createTemporaryDirectory } from '@tests/support/cleanup';
import { readWithReader, storeFiles, writeWithWriter } from '@tests/support/formatFiles';

import { decodeGeometryBlob } from './geometryBlob';
import { gpkgWriter } from './gpkgWriter';

// GDAL encoded the WKT of each comment.
// COMPOUNDCURVE ((-9 0,-5 0),CIRCULARSTRING (-5 0,3 4,5 0))
const COMPOUND_CURVE =
  'R1AAAQAAAAABCQAAAAIAAAABAgAAAAIAAAAAAAAAAAAiwAAAAAAAAAAAAAAAAAAAFMAAAAAAAAAAAAEIAAAAAwAAAAAAAAAAABTAAAAAAAAAAAAAAAAAAAAIQAAAAAAAABBAAAAAAAAAFEAAAAAAAAAAAA==';
// MULTISURFACE (CURVEPOLYGON ((0 0,1 0,0 1,0 0)))
const MULTI_SURFACE =
  'R1AAAQAAAAABDAAAAAEAAAABCgAAAAEAAAABAgAAAAQAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA8D8AAAAAAAAAAAAAAAAAAAAAAAAAAAAA8D8AAAAAAAAAAAAAAAAAAAAA';

const decodeBlob = (base64: string) => decodeGeometryBlob(Buffer.from(base64, 'base64'))[0];

test('samples an arc on its circle, on the side of its middle point', () => {
  const arc = decodeBlob(COMPOUND_CURVE).coordinates.slice(1);

  expect(arc.length).toBeGreaterThan(20);
  expect(arc).toEqual(arc.map(([x]) => [x, expect.closeTo(Math.sqrt(25 - x * x), 6)]));
});

test('reads a MultiSurface of straight segments as a MultiPolygon', () => {
  const { type, coordinates } = decodeBlob(MULTI_SURFACE);

  expect([type, JSON.stringify(coordinates)]).toEqual([
    'MultiPolygon',
    '[[[[0,0],[1,0],[0,1],[0,0]]]]',
  ]);
});

test("keeps a primary key that is the user's identifier", async () => {
  const { files, sql } = createNodePlatform(createTemporaryDirectory());
  const point = { geometry: { type: 'Point', coordinates: [1, 2] }, attributes: {} };
  await storeFiles(files, (await writeWithWriter(gpkgWriter, [point])).contents);
  const connection = await sql.openDatabase('layer.gpkg');
  await connection.execute('ALTER TABLE layer RENAME fid TO id; UPDATE layer SET id = 4012');
  await connection.close();

  const { features } = await readWithReader({ 'layer.gpkg': await files.readBytes('layer.gpkg') });

  expect(features[0].attributes).toEqual({ id: 4012 });
});
