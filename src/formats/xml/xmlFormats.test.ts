import { readWithReader, writeWithWriter } from '@tests/support/formatFiles';
import { strToU8, zipSync } from 'fflate';

import { gpxWriter } from '@/formats/gpx/gpxWriter';
import { kmlWriter } from '@/formats/kml/kmlWriter';
import type { FileFeature } from '@/formats/types';

const MARKUP = '</name><b a="1">&amp;]]>';
const PLACEMARK = '<Placemark><Point><coordinates>3, 46.5,0</coordinates></Point></Placemark>';
const POINT: FileFeature = {
  geometry: { type: 'Point', coordinates: [1e-7, 46.5, 12] },
  attributes: { name: MARKUP },
};

test.each([kmlWriter, gpxWriter])('$name keeps markup in an attribute as text', async (writer) => {
  const { contents } = await writeWithWriter(writer, [POINT], [{ name: 'name', type: 'text' }]);

  expect((await readWithReader(contents)).features).toMatchObject([POINT]);
});

test('GPX puts waypoints before tracks, and reports a surface that became a track', async () => {
  const surface: FileFeature = {
    geometry: {
      type: 'Polygon',
      coordinates: [
        [
          [0, 0],
          [1, 0],
          [0, 1],
          [0, 0],
        ],
      ],
    },
    attributes: {},
  };

  const { contents, losses } = await writeWithWriter(gpxWriter, [surface, POINT]);

  expect(Buffer.from(contents['layer.gpx']).toString()).toMatch(/<wpt[^]*<trk>/);
  expect(losses).toMatchObject([{ code: 'surfaceAsLine', count: 1 }]);
});

test('a KML altitude of 0 on the ground is not a Z', async () => {
  const { features } = await readWithReader({ 'a.kml': `<kml>${PLACEMARK}</kml>` });

  expect(features[0].geometry.coordinates).toEqual([3, 46.5]);
});

test('each folder of a KMZ is a layer', async () => {
  const folders = ['Gas', 'Water'].map(
    (name) => `<Folder><name>${name}</name>${PLACEMARK}</Folder>`,
  );

  const { layers } = await readWithReader({
    'a.kmz': zipSync({ 'doc.kml': strToU8(`<kml>${folders.join('')}</kml>`) }),
  });

  expect(layers.map((layer) => layer.name)).toEqual(expect.arrayContaining(['Gas', 'Water']));
});

test('a KML network link is counted and not followed', async () => {
  const { warnings } = await readWithReader({ 'a.kml': '<kml><NetworkLink/></kml>' });

  expect(warnings).toEqual([
    { code: 'unsupportedType', count: 1, items: [{ text: 'NetworkLink' }] },
  ]);
});

test('an entity that the document declares is never expanded', async () => {
  const text = '<!DOCTYPE kml [<!ENTITY a "aaaa">]><kml><name>&a;</name></kml>';

  await expect(readWithReader({ 'a.kml': text })).rejects.toMatchObject({
    code: 'formats.errors.damaged',
  });
});

test('elements nested beyond 64 levels are refused', async () => {
  await expect(readWithReader({ 'a.gpx': `<gpx>${'<a>'.repeat(64)}` })).rejects.toMatchObject({
    code: 'formats.errors.tooDeep',
  });
});
