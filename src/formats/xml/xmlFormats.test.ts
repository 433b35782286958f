import { readWithReader, writeWithWriter } from '@tests/support/formatFiles';
import { strFromU8, strToU8, zipSync } from 'fflate';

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

async function readPlacemarkAttributes(content: string) {
  const placemark = PLACEMARK.replace('<Point>', `${content}<Point>`);
  return (await readWithReader({ 'a.kml': `<kml>${placemark}</kml>` })).features[0].attributes;
}

test('KML keeps both the name of a placemark and a data field called name', async () => {
  const data = '<ExtendedData><Data name="name"><value>Valve</value></Data></ExtendedData>';

  expect(await readPlacemarkAttributes(`<name>V-1</name>${data}`)).toEqual({
    name: 'V-1',
    name_2: 'Valve',
  });
});

test('KML keeps the words of unescaped HTML in a description', async () => {
  expect(await readPlacemarkAttributes('<description>Do <b>not</b> dig</description>')).toEqual({
    description: 'Do not dig',
  });
});

test('KML writes a yes as 1, which GDAL reads', async () => {
  const feature = { ...POINT, attributes: { alarm: true } };

  const { contents } = await writeWithWriter(
    kmlWriter,
    [feature],
    [{ name: 'alarm', type: 'boolean' }],
  );

  expect(strFromU8(Object.values(contents)[0])).toContain('<SimpleData name="alarm">1<');
});

test('KML keeps the time of a placemark', async () => {
  expect(await readPlacemarkAttributes('<TimeStamp><when>2027-01-05</when></TimeStamp>')).toEqual({
    when: '2027-01-05',
  });
});

test.each(['src', 'ele', 'link', 'constructor'])(
  'GPX keeps an attribute named %s',
  async (name) => {
    const feature = { ...POINT, attributes: { [name]: 'mine' } };
    const { contents } = await writeWithWriter(gpxWriter, [feature], [{ name, type: 'text' }]);

    expect((await readWithReader(contents)).features[0].attributes[name]).toBe('mine');
  },
);

test('KMZ lists the photos that it skips', async () => {
  const archive = zipSync({
    'doc.kml': strToU8(`<kml>${PLACEMARK}</kml>`),
    'files/a.JPG': strToU8(''),
  });

  expect((await readWithReader({ 'a.kmz': archive })).warnings).toEqual([
    { code: 'photoSkipped', count: 1, items: [{ text: 'files/a.JPG' }] },
  ]);
});
