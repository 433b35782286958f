import { readWithReader } from '@tests/support/formatFiles';
import fc from 'fast-check';
import range from 'lodash/range';

/** Groups are written as `code=value`, separated by `|`. */
function formatDrawing({ header = '', tables = '', blocks = '', entities = '' }) {
  const sections = Object.entries({
    HEADER: header,
    TABLES: tables,
    BLOCKS: blocks,
    ENTITIES: entities,
  });
  const groups = sections
    .map(([name, content]) => `0=SECTION|2=${name}|${content}|0=ENDSEC`)
    .join('|');
  return `${groups}|0=EOF`
    .split('|')
    .filter(Boolean)
    .map((group) => group.replace('=', '\r\n'))
    .join('\r\n');
}

function readDrawing(sections) {
  return readWithReader({ 'plan.dxf': formatDrawing(sections) });
}

async function readFeature(entities, sections = {}) {
  return (await readDrawing({ entities, ...sections })).features.at(-1);
}

function roundCoordinates(coordinates) {
  return coordinates.map((coordinate) =>
    coordinate.map((value) => Math.round(value * 1000) / 1000 + 0),
  );
}

test('keeps the Z of a line', async () => {
  const { geometry } = await readFeature('0=LINE|10=1|20=2|30=0|11=4|21=5|31=6');

  expect(geometry.coordinates).toEqual([
    [1, 2, 0],
    [4, 5, 6],
  ]);
});

test('gives no Z to an entity that lies at Z = 0', async () => {
  expect((await readFeature('0=POINT|10=1|20=2|30=0')).geometry.coordinates).toEqual([1, 2]);
});

test('keeps the segments of a bulge within 5 mm of its arc', async () => {
  const { coordinates } = (await readFeature('0=LWPOLYLINE|90=2|10=-50|20=0|42=1|10=50|20=0'))
    .geometry;

  const midpointRadii = coordinates
    .slice(1)
    .map(([x, y], index) => Math.hypot(x + coordinates[index][0], y + coordinates[index][1]) / 2);

  expect(Math.min(...midpointRadii)).toBeGreaterThan(49.995);
});

test('draws a positive bulge counter-clockwise', async () => {
  const { coordinates } = (await readFeature('0=LWPOLYLINE|90=2|10=-50|20=0|42=1|10=50|20=0'))
    .geometry;

  expect(Math.min(...coordinates.map(([, y]) => y))).toBeCloseTo(-50, 1);
});

test('mirrors an arc whose extrusion points down', async () => {
  const { coordinates } = (await readFeature('0=ARC|10=10|20=0|40=2|50=0|51=90|210=0|220=0|230=-1'))
    .geometry;

  expect(roundCoordinates([coordinates[0], coordinates.at(-1)])).toEqual([
    [-12, 0],
    [-10, 2],
  ]);
});

test('evaluates a rational spline as the circle that it describes', async () => {
  const knots = '40=0|40=0|40=0|40=1|40=1|40=1';
  const { geometry } = await readFeature(
    `0=SPLINE|71=2|${knots}|41=1|41=${Math.SQRT1_2}|41=1|10=9|20=0|10=9|20=9|10=0|20=9`,
  );

  expect(new Set(geometry.coordinates.map(([x, y]) => Math.hypot(x, y).toFixed(6)))).toEqual(
    new Set(['9.000000']),
  );
});

test('interpolates fit points with a natural cubic spline', async () => {
  const { geometry } = await readFeature('0=SPLINE|71=3|11=0|21=0|11=16|21=16|11=32|21=0');

  // Halfway along the first span of a symmetric natural spline, y is 11/16 of the peak.
  expect(roundCoordinates(geometry.coordinates)).toContainEqual([8, 11]);
});

test('reads an island of a hatch as a hole', async () => {
  const outer = '92=2|72=0|73=1|93=3|10=0|20=0|10=9|20=0|10=0|20=9|97=0';
  const island = '92=0|93=1|72=2|10=2|20=2|40=1|50=0|51=360|73=1|97=0';

  const { geometry } = await readFeature(
    `0=HATCH|10=0|20=0|30=0|91=2|${outer}|${island}|98=1|10=5|20=1`,
  );

  expect([geometry.type, geometry.coordinates.length]).toEqual(['Polygon', 2]);
});

test('scales and rotates a block around its base point', async () => {
  const blocks = '0=BLOCK|2=Valve|10=1|20=1|0=LINE|10=1|20=1|11=2|21=1|0=ENDBLK';

  const { geometry } = await readFeature('0=INSERT|2=VALVE|10=100|20=200|41=3|50=90', { blocks });

  expect(roundCoordinates(geometry.coordinates)).toEqual([
    [100, 200],
    [100, 203],
  ]);
});

test('gives the attributes of an INSERT to its insertion point', async () => {
  const feature = await readFeature(
    '0=INSERT|8=Topo|66=1|2=TCPOINT|10=1|20=2|30=35.2|0=ATTRIB|1=007|2=MAT|0=SEQEND',
  );

  expect(feature).toMatchObject({
    geometry: { coordinates: [1, 2, 35.2] },
    attributes: { Layer: 'Topo', Block: 'TCPOINT', MAT: '007' },
  });
});

test.each([
  ['its layer', '', '#FF0000'],
  ['its own index', '|62=5', '#0000FF'],
  ['its true colour', '|62=5|420=1193046', '#123456'],
])('colours an entity by %s', async (_source, colorGroups, expectedColor) => {
  const feature = await readFeature(`0=POINT|8=gaz|10=1|20=2${colorGroups}`, {
    tables: '0=LAYER|2=Gaz|62=1',
  });

  expect(feature.color).toBe(expectedColor);
});

test.each([
  ['TEXT', '%%c110 \\U+0153', 'Ø110 œ'],
  ['MTEXT', '{\\fArial;\\C1;Rue}\\P1\\S1#2; \\{a\\}', 'Rue\n11/2 {a}'],
])('reads a %s as it is displayed', async (entityType, storedText, expectedText) => {
  expect((await readFeature(`0=${entityType}|10=1|20=2|1=${storedText}`)).attributes.Text).toBe(
    expectedText,
  );
});

test('decodes the code page that the header declares', async () => {
  const text = formatDrawing({
    header: '9=$DWGCODEPAGE|3=ANSI_1250',
    entities: '0=TEXT|10=1|20=2|1=\xa3\xf3d\x9f',
  });

  const { features } = await readWithReader({ 'plan.dxf': Buffer.from(text, 'latin1') });

  expect(features[0].attributes.Text).toBe('Łódź');
});

test('reports a unit other than metres', async () => {
  const { questions } = await readDrawing({ header: '9=$INSUNITS|70=4' });

  expect(questions.declaredUnit).toEqual({ symbol: 'mm', metresPerUnit: 0.001 });
});

test('counts and names the entity types that it skips', async () => {
  const { warnings } = await readDrawing({ entities: '0=DIMENSION|0=DIMENSION|0=3DSOLID' });

  expect(warnings).toEqual([
    { code: 'unsupportedType', count: 3, items: [{ text: 'DIMENSION' }, { text: '3DSOLID' }] },
  ]);
});

test.each([
  ['plan.dwg', 'AC1032\0\0', 'formats.errors.dwg'],
  ['plan.dxf', 'AutoCAD Binary DXF\r\n\x1a\0', 'formats.errors.binaryDxf'],
])('says how to convert a binary %s', async (fileName, content, expectedCode) => {
  await expect(readWithReader({ [fileName]: content })).rejects.toMatchObject({
    code: expectedCode,
  });
});

test('refuses a block that contains itself', async () => {
  const drawing = readDrawing({
    blocks: '0=BLOCK|2=A|0=INSERT|2=A|0=ENDBLK',
    entities: '0=INSERT|2=A',
  });

  await expect(drawing).rejects.toMatchObject({ code: 'formats.errors.tooDeep' });
});

test('refuses blocks that expand beyond the feature limit', async () => {
  const blocks = range(40)
    .map(
      (level) => `0=BLOCK|2=B${level}|0=INSERT|2=B${level + 1}|0=INSERT|2=B${level + 1}|0=ENDBLK`,
    )
    .join('|');

  await expect(readDrawing({ blocks, entities: '0=INSERT|2=B0' })).rejects.toMatchObject({
    code: 'formats.errors.tooManyFeatures',
  });
});

test('reports any truncated drawing as damaged', async () => {
  const text = formatDrawing({ entities: '0=LINE|10=1|20=2|11=4|21=5|0=POINT|10=1|20=2' });

  await fc.assert(
    fc.asyncProperty(fc.nat(text.length - 1), async (length) => {
      await expect(readWithReader({ 'plan.dxf': text.slice(0, length) })).rejects.toMatchObject({
        code: 'formats.errors.damaged',
      });
    }),
    { seed: 1, numRuns: 40 },
  );
});

test.each([
  [
    'a triangular 3DFACE',
    '0=3DFACE|10=0|20=0|30=1|11=5|21=0|31=2|12=0|22=5|32=3|13=0|23=5|33=3',
    '0,0,1 5,0,2 0,5,3 0,0,1',
  ],
  ['a SOLID', '0=SOLID|10=0|20=0|11=1|21=0|12=0|22=1|13=1|23=1', '0,0 1,0 1,1 0,1 0,0'],
])('reads %s as a surface', async (_, entity, expectedRing) => {
  const { geometry } = await readFeature(entity);

  expect(geometry.coordinates[0].join(' ')).toBe(expectedRing);
});

test('lists an external reference by its name', async () => {
  const { warnings } = await readDrawing({
    blocks: '0=BLOCK|2=Cadastre|70=4|0=ENDBLK',
    entities: '0=INSERT|2=Cadastre',
  });

  expect(warnings).toEqual([
    { code: 'externalReference', count: 1, items: [{ text: 'Cadastre' }] },
  ]);
});

test('leaves out the hidden states of a dynamic block', async () => {
  const { features } = await readDrawing({
    blocks: '0=BLOCK|2=*U1|0=LINE|60=1|11=1|21=1|0=ENDBLK',
    entities: '0=INSERT|2=*U1',
  });

  expect(features.map((feature) => feature.geometry.type)).toEqual(['Point']);
});
