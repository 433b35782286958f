import { readWithReader, writeWithWriter } from '@tests/support/formatFiles';

import type { Attributes } from '@/domain/features/types';
import type { Coordinate } from '@/domain/geometry/types';
import { groupRings } from '@/formats/shared/rings';
import type { FileFeature } from '@/formats/types';

import { shpWriter } from './shpWriter';

function buildPoint(coordinates: Coordinate, attributes: Attributes = {}): FileFeature {
  return { geometry: { type: 'Point', coordinates }, attributes };
}

function writeTexts(attributes: Attributes) {
  const columns = Object.keys(attributes).map((name) => ({ name, type: 'text' as const }));
  return writeWithWriter(shpWriter, [buildPoint([1, 2], attributes)], columns);
}

const writeTwoPoints = () =>
  writeWithWriter(shpWriter, [buildPoint([1, 2]), buildPoint([3, 4, 5])]);

test('shortens field names to ten unique bytes, and lists them', async () => {
  const { losses } = await writeTexts({ 'diamètre intérieur': 'a', 'diamètre inconnu': 'b' });

  expect(losses[0].items).toEqual([
    { text: 'diamètre intérieur → diametre_i' },
    { text: 'diamètre inconnu → diametre_2' },
  ]);
});

test('cuts a text over 254 bytes between two characters, and lists it', async () => {
  const { contents, losses } = await writeTexts({ comment: '€'.repeat(100) });

  expect((await readWithReader(contents)).features[0].attributes.comment).toBe('€'.repeat(84));
  expect(losses).toEqual([{ code: 'textTruncated', count: 1, items: [{ text: 'comment' }] }]);
});

test('keeps the Z of a later batch when the first has none, and lists the missing Z', async () => {
  const { contents, losses } = await writeTwoPoints();

  expect((await readWithReader(contents)).features[1].geometry.coordinates).toEqual([3, 4, 5]);
  expect(losses).toMatchObject([{ code: 'missingZ', count: 1 }]);
});

test('skips and counts a record that is marked as deleted', async () => {
  const { contents } = await writeTwoPoints();
  const firstRecordOffset = 32 + 32 + 1;
  contents['layer.dbf'][firstRecordOffset] = '*'.charCodeAt(0);

  const { features, warnings } = await readWithReader(contents);

  expect(features.map((feature) => feature.geometry.coordinates)).toEqual([[3, 4, 5]]);
  expect(warnings).toMatchObject([{ code: 'deletedRecord', count: 1 }]);
});

test('finds sidecar files whatever the case of their names', async () => {
  const { contents } = await writeTexts({ name: 'a' });

  const { features } = await readWithReader({
    'Layer.shp': contents['layer.shp'],
    'LAYER.DBF': contents['layer.dbf'],
  });

  expect(features[0].attributes).toEqual({ name: 'a' });
});

test.each(['layer.shp', 'layer.dbf'])('names %s when it is truncated', async (fileName) => {
  const { contents } = await writeTwoPoints();
  contents[fileName] = contents[fileName].slice(0, -4);

  await expect(readWithReader(contents)).rejects.toMatchObject({
    code: 'formats.errors.damaged',
    values: { fileName },
  });
});

test('makes an island inside a hole a polygon of its own, whatever the winding', () => {
  const buildSquare = (radius: number): Coordinate[] => [
    [-radius, -radius],
    [radius, -radius],
    [radius, radius],
    [-radius, radius],
    [-radius, -radius],
  ];
  const [island, outer, hole] = [1, 3, 2].map(buildSquare);

  expect(groupRings([island, outer, hole])).toEqual([[island], [outer, hole]]);
});

test('reads text in the DOS code page that the .cpg file names', async () => {
  const { contents } = await writeTexts({ name: 'R~seau' });
  contents['layer.dbf'][contents['layer.dbf'].lastIndexOf('~'.charCodeAt(0))] = 0x82;

  const { features } = await readWithReader({ ...contents, 'layer.cpg': 'CP850' });

  expect(features[0].attributes.name).toBe('Réseau');
});
