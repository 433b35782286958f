import { formatFeatureCollection, readWithReader } from '@tests/support/formatFiles';
import fc from 'fast-check';
import chunk from 'lodash/chunk';

import { createFeatureSplitter } from './featureSplitter';

const POINT = { type: 'Point', coordinates: [1, 2] };
const readGeoJson = (text: string) => readWithReader({ 'layer.geojson': text });

test('splits the same features out of a document wherever its chunks end', () => {
  const features = [
    { properties: { text: '"features":[{\\"}\\', features: [{}] }, geometry: POINT },
    { properties: { text: '}],' }, geometry: null },
  ];
  const members = { name: 'features', metadata: { features: [{}] } };
  const text = JSON.stringify({ ...members, features, links: [{}] }, null, 1);

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 80 }), (chunkLength) => {
      const splitter = createFeatureSplitter('layer.geojson');
      const elements = chunk(text, chunkLength).flatMap((characters) =>
        JSON.parse(`[${splitter.pushText(characters.join(''))}]`),
      );

      expect(elements).toEqual(features);
      expect(JSON.parse(splitter.getRemainingText())).toEqual({
        ...members,
        features: [],
        links: [{}],
      });
    }),
    { seed: 1 },
  );
});

test('finds a crs member that follows the features of a large file', async () => {
  const features = Array(10_000).fill({ geometry: POINT });
  const crs = { type: 'EPSG', properties: { code: 2154 } };

  const { layers } = await readGeoJson(JSON.stringify({ features, crs }));

  expect(layers[0].declaredCrs).toBe('EPSG:2154');
});

test('counts the features that have no usable geometry', async () => {
  const geometries = [null, POINT, { type: 'LineString', coordinates: [[1, 2]] }];

  const { warnings } = await readGeoJson(
    formatFeatureCollection(geometries.map((geometry) => ({ geometry }))),
  );

  expect(warnings).toEqual([
    { code: 'noGeometry', count: 1, items: [{ featureNumber: 1 }] },
    { code: 'invalidGeometry', count: 1, items: [{ featureNumber: 3 }] },
  ]);
});

test('gives each member of a geometry collection the attributes of its feature', async () => {
  const geometry = { type: 'GeometryCollection', geometries: [POINT, POINT] };

  const { features } = await readGeoJson(
    formatFeatureCollection([{ geometry, properties: { a: 1 } }]),
  );

  expect(features).toEqual(Array(2).fill({ geometry: POINT, attributes: { a: 1 } }));
});

test('reads coordinates that are numbers in quotes', async () => {
  const { features } = await readGeoJson('{"type":"Point","coordinates":["1","2"]}');

  expect(features[0].geometry).toEqual(POINT);
});

test('keeps a nested property as its JSON text', async () => {
  const { features } = await readGeoJson(
    formatFeatureCollection([{ geometry: POINT, properties: { owner: { id: 1 } } }]),
  );

  expect(features[0].attributes.owner).toBe('{"id":1}');
});

test('refuses a file that ends after a complete feature', async () => {
  const text = formatFeatureCollection([{ geometry: POINT }]).slice(0, -2);

  await expect(readGeoJson(text)).rejects.toMatchObject({ code: 'formats.errors.damaged' });
});

test.each(['[', '{"a":'])('refuses %s nested beyond 64 levels', async (opening) => {
  await expect(readGeoJson(opening.repeat(100_000))).rejects.toMatchObject({
    code: 'formats.errors.tooDeep',
  });
});

test('refuses JSON that is not GeoJSON', async () => {
  await expect(readGeoJson('{"name":"a"}')).rejects.toMatchObject({
    code: 'formats.errors.notGeoJson',
  });
});

test('keeps every digit of a 64-bit identifier', async () => {
  const properties = { cell: 'DIGITS', volume: 1e17, note: 'see:617700169958293503,' };
  const text = formatFeatureCollection([{ geometry: POINT, properties }]);

  const { features } = await readGeoJson(text.replace('"DIGITS"', '617700169958293503'));

  expect(features[0].attributes).toEqual({ ...properties, cell: '617700169958293503' });
});

test('refuses the JSON of ArcGIS as not GeoJSON', async () => {
  const text = '{"spatialReference":{"wkid":2154},"features":[{"geometry":{"x":1,"y":2}}]}';

  await expect(readGeoJson(text)).rejects.toMatchObject({ code: 'formats.errors.notGeoJson' });
});
