import { windows1252fromString } from '@exodus/bytes/single-byte.js';
import { ACCENTED_TEXT, readWithReader } from '@tests/support/formatFiles';
import times from 'lodash/times';

const CLEAN_TEXT = `name,X,Y,Z\n007,652469.02,6862035.26,35.18\n${ACCENTED_TEXT},652470,6862036.5,-1.5\n`;
const CLEAN_ROWS = [
  ['007', 652469.02, 6862035.26, 35.18],
  [ACCENTED_TEXT, 652470, 6862036.5, -1.5],
];
const FRENCH_TEXT = CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ',');

const encodeUtf16 = (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le');
const readCsv = (content: string | Uint8Array) => readWithReader({ 'points.csv': content });

test.each([
  ['commas', CLEAN_TEXT],
  ['semicolons and decimal commas', FRENCH_TEXT],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['quoted decimal commas', CLEAN_TEXT.replace(/(-?\d+)\.(\d+)/g, '"$1,$2"')],
  ['spaces between thousands', FRENCH_TEXT.replaceAll('6862', '6\u202f862\u202f')],
  ['commas between thousands', CLEAN_TEXT.replace(/652(4[\d.]+)/g, '"652,$1"')],
  ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
  ['UTF-16', encodeUtf16(CLEAN_TEXT)],
  ['Windows-1252', windows1252fromString(CLEAN_TEXT)],
  ['CRLF line endings', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['CR line endings', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['mixed line endings', CLEAN_TEXT.replace('\n', '\r\n')],
  ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n\n,,,\n')],
  ['a title above the header', `Levé du 3 mars, rue des Lilas;;;\n\n${FRENCH_TEXT}`],
  ['another column order', CLEAN_TEXT.replace(/(.*),(.*),(.*),(.*)/g, '$4,$3,$1,$2')],
  ['French headers', CLEAN_TEXT.replace('name,X,Y,Z', 'MATRICULE,Est,Nord,Altitude')],
  ['headers with units', CLEAN_TEXT.replace('name,X,Y,Z', 'N°,Easting (m),northing [m],Z_NGF')],
  ['QGIS headers', CLEAN_TEXT.replace('X,Y,Z', 'xcoord,ycoord,zcoord')],
  ['headers with a joined CRS name', CLEAN_TEXT.replace('X,Y,Z', 'XL93,YL93,Z en mètres')],
  ["Excel's separator line", `sep=;\n${FRENCH_TEXT}`],
  ['lon and lat headers', CLEAN_TEXT.replace('name,X,Y', 'Nom,lon,LAT')],
])('reads a file with %s as the clean file', async (_, content) => {
  const { features, warnings } = await readCsv(content);

  const rows = features.map((feature) => [
    ...Object.values(feature.attributes),
    ...feature.geometry.coordinates,
  ]);
  expect({ rows, warnings }).toEqual({ rows: CLEAN_ROWS, warnings: [] });
});

test('lists a failed row with its line number and cause', async () => {
  const { warnings } = await readCsv('Title\nname,X,Y\n"two\nlines",1,2\n\nB,3,4x\n');

  expect(warnings).toEqual([
    { code: 'invalidY', count: 1, items: [{ lineNumber: 6, text: '4x' }] },
  ]);
});

test('skips a row whose unquoted decimal commas shift its cells', async () => {
  const { warnings } = await readCsv('name,X,Y\nA,1.5,2.5\nB,1,5,2,5\n');

  expect(warnings).toMatchObject([{ code: 'extraCells', items: [{ lineNumber: 3 }] }]);
});

test.each(['', '-', '#N/A', 'NULL'])('leaves the Z "%s" absent', async (zText) => {
  const { features } = await readCsv(`X,Y,Z\n1,2,${zText}\n`);

  expect(features[0].geometry.coordinates).toEqual([1, 2]);
});

test('keeps a code as text when it follows many numbers in its column', async () => {
  const { features, layers } = await readCsv(`X,Y,zone\n${'1,2,12\n'.repeat(300)}1,2,007\n`);

  expect(features.at(-1)?.attributes.zone).toBe('007');
  expect(layers[0].columns).toEqual([{ name: 'zone', type: 'text' }]);
});

test('asks about the columns when two pairs could hold the coordinates', async () => {
  const { questions } = await readCsv('x,y,long,lat\n700000,6600000,3,46.5\n');

  expect(questions.csvLayout?.isAmbiguous).toBe(true);
});

test('reads the columns that the user maps', async () => {
  const { features } = await readWithReader(
    { 'points.csv': 'a;b;c\nP;1;2\n' },
    { csvMapping: { x: 2, y: 1 } },
  );

  expect(features).toEqual([
    { geometry: { type: 'Point', coordinates: [2, 1] }, attributes: { a: 'P' } },
  ]);
});

test.each([
  ['point z(1 2 3)', { type: 'Point', coordinates: [1, 2, 3] }],
  ['POINT M (1 2 3)', { type: 'Point', coordinates: [1, 2] }],
  ['SRID=2154;POINT ZM (1 2 3 4)', { type: 'Point', coordinates: [1, 2, 3] }],
  [
    'MULTIPOINT (1 2, 3 4)',
    {
      type: 'MultiPoint',
      coordinates: [
        [1, 2],
        [3, 4],
      ],
    },
  ],
])('reads the WKT %s', async (wkt, expectedGeometry) => {
  const { features } = await readCsv(`id,geom\n1,"${wkt}"\n`);

  expect(features[0].geometry).toEqual(expectedGeometry);
});

test.each([
  ['UTF-8', (text: string) => text],
  ['UTF-16', encodeUtf16],
])('keeps multi-line cells and %s characters whole across chunks', async (_, encodeText) => {
  const note = `😀é€\n${'é'.repeat(200)}`;
  const text = `X,Y,note\r\n${times(2000, (index) => `${index},2,"${note}"\r\n`).join('')}`;

  const { features } = await readCsv(encodeText(text));

  expect(features.map((feature) => feature.attributes.note)).toEqual(times(2000, () => note));
});

test.each(['A,652469.02,6862035.26\n', 'A,652469.02,6862035.26,b,c,d,e,f\n'])(
  'refuses %j, which has no header',
  async (text) => {
    await expect(readCsv(text)).rejects.toMatchObject({
      code: 'formats.errors.csvNoHeader',
    });
  },
);

test('names the line of a quote that is never closed', async () => {
  await expect(readCsv('name,X,Y\nA,1,2\n"B,3,4\nC,5,6\n')).rejects.toMatchObject({
    code: 'formats.errors.csvUnclosedQuote',
    values: { lineNumber: 3 },
  });
});

test.each([
  ['columns aligned with spaces', 'Nom X Y Z\n P1  652469.02  6862035.26  35.18\n', 35.18],
  ['a decimal comma among decimal points', 'X;Y;Z\n652469.02;6862035.26;35,180\n', 35.18],
  ['commas between thousands', 'X,Y,Z\n652469.02,6862035.26,"1,035"\n', 1035],
  ['points between thousands', 'X;Y;Z\n652.469,02;6.862.035,26;1.035\n', 1035],
  ['an altitude in feet', 'X,Y,Altitude (ft)\n652469,6862035,115\n', undefined],
])('reads the Z of a file with %s', async (_, text, expectedZ) => {
  const { features } = await readCsv(text);

  expect(features[0].geometry.coordinates[2]).toBe(expectedZ);
});

test('lists a row whose comma could mark decimals or thousands', async () => {
  const { warnings } = await readCsv('X,Y,Z\n652469,6862035,"1,035"\n');

  expect(warnings).toMatchObject([{ code: 'ambiguousNumber', items: [{ text: '1,035' }] }]);
});

test.each([
  `48°51'36.0"N;1°21'00"W`,
  '48° 51′ 36,0″ N;1° 21′ O',
  'N48 51.600;W001 21.000',
  '48.86°;-1.35°',
])('reads the angles %s', async (row) => {
  const { features } = await readCsv(`Latitude;Longitude\n${row}\n`);

  expect(features[0].geometry.coordinates).toEqual([
    expect.closeTo(-1.35, 10),
    expect.closeTo(48.86, 10),
  ]);
});

test('declares no CRS when longitude and latitude columns hold grid coordinates', async () => {
  const { layers } = await readCsv('Longitude,Latitude\n652469.02,6862035.26\n');

  expect(layers[0].declaredCrs).toBeNull();
});

test('reads the longitude and latitude when the grid columns are empty', async () => {
  const { features } = await readCsv('Easting,Northing,Longitude,Latitude\n,,2.35,48.85\n');

  expect(features[0].geometry.coordinates).toEqual([2.35, 48.85]);
});

test('skips the row in which a spreadsheet sums the coordinates', async () => {
  const { warnings } = await readCsv(`${CLEAN_TEXT}Total,1304939.02,13724071.76,33.68\n`);

  expect(warnings).toEqual([{ code: 'totalRow', count: 1, items: [{ lineNumber: 4 }] }]);
});

test('keeps a point that is named Total', async () => {
  const { features } = await readCsv(`${CLEAN_TEXT}Total,652471,6862037,35\n`);

  expect(features).toHaveLength(3);
});

test('keeps a late row that has a remark in a column without a header', async () => {
  const { features } = await readCsv(`X;Y;\n${'1;2;\n'.repeat(150)}3;4;to check\n`);

  expect(features).toHaveLength(151);
});

test('keeps the values of a column named __proto__', async () => {
  const { features } = await readCsv('X,Y,__proto__\n1,2,valve\n');

  expect(Object.values(features[0].attributes)).toEqual(['valve']);
});

test('keeps a list of parcel numbers as text in a file with decimal commas', async () => {
  const { features } = await readCsv('X;Y;depth;parcels\n652469;6862035;1,250;101,102,103\n');

  expect(features[0].attributes).toEqual({ depth: 1.25, parcels: '101,102,103' });
});
