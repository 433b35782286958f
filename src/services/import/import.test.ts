import {
  insertTestFeature,
  insertTestLayer,
  insertTestProject,
  LAMBERT_93_ORIGIN,
} from '@tests/support/builders';
import { createTestContext, type TestContext } from '@tests/support/createTestContext';
import {
  formatFeatureCollection,
  importTestFile,
  stageTestFiles,
} from '@tests/support/formatFiles';
import { strToU8, zipSync } from 'fflate';

import { getFileName } from '@/formats/shared/fileNames';
import { writeArchive } from '@/services/archive/writeArchive';
import { listFeaturePage } from '@/storage/features/featurePages';
import { listAllLayerIds, listLayers } from '@/storage/layers/layerRepository';
import { listTemplateFields } from '@/storage/templates/templateRepository';

import { checkPlacement } from './checkPlacement';
import { convertToEditable } from './convertToEditable';
import { importFile } from './importFile';
import { previewFile } from './previewFile';
import { stageFiles } from './stageFiles';
import { listStoredFiles, storeSourceFiles } from './storedFiles';
import { DEFAULT_IMPORT_CHOICES } from './types';

const POINT = { type: 'Point', coordinates: LAMBERT_93_ORIGIN };
const LINE = { type: 'LineString', coordinates: [LAMBERT_93_ORIGIN, [3.1, 46.5]] };
const LARGE_COLLECTION = formatFeatureCollection(Array(30_000).fill({ geometry: POINT }));
const LAMBERT_93_CHOICES = { ...DEFAULT_IMPORT_CHOICES, crsCode: 'EPSG:2154' };

let context: TestContext;
let projectId: string;

beforeEach(async () => {
  context = await createTestContext();
  projectId = (await insertTestProject(context)).id;
});

const listFeatures = (layerId: string) =>
  context.database.read((session) =>
    listFeaturePage(session, layerId, { afterId: 0, pageSize: 10 }),
  );
const listProjectLayers = () => context.database.read((session) => listLayers(session, projectId));

async function checkCsvPlacement(text: string, choices = DEFAULT_IMPORT_CHOICES) {
  const { paths } = await stageTestFiles(context, { 'points.csv': text });
  const { layers } = await previewFile(context, { path: paths[0], options: {} });
  return checkPlacement(layers, choices, {});
}

describe('importFile', () => {
  test('stores WGS84 coordinates and leaves Z as it is', async () => {
    const { layerIds } = await importTestFile(
      context,
      projectId,
      { 'a.csv': 'X,Y,Z\n700000,6600000,35.123456\n' },
      LAMBERT_93_CHOICES,
    );

    expect((await listFeatures(layerIds[0]))[0].geometry.coordinates).toEqual([3, 46.5, 35.123456]);
  });

  test('exchanges X and Y when asked to', async () => {
    const { layerIds } = await importTestFile(
      context,
      projectId,
      { 'a.csv': 'X,Y\n6600000,700000\n' },
      { ...LAMBERT_93_CHOICES, swapsAxes: true },
    );

    expect((await listFeatures(layerIds[0]))[0].geometry).toEqual(POINT);
  });

  test('loads the layers of a project archive as read-only layers', async () => {
    const source = await insertTestProject(context);
    const { id: sourceLayerId } = await insertTestLayer(context, source.id, { name: 'Hydrants' });
    await insertTestFeature(context, sourceLayerId, { attributes: { name: 'H-1' } });
    const archive = await writeArchive(context, { projectId: source.id, includesRasters: false });

    const { layerIds } = await importTestFile(context, projectId, {
      'a.jalon': await context.platform.files.readBytes(archive.path),
    });

    expect(await listProjectLayers()).toMatchObject([{ name: 'Hydrants', editable: false }]);
    expect(await listFeatures(layerIds[0])).toMatchObject([
      { geometry: POINT, attributes: { name: 'H-1' } },
    ]);
  });

  test('refuses a file without a CRS until one is chosen', async () => {
    await expect(
      importTestFile(context, projectId, { 'a.csv': 'X,Y\n1,2\n' }),
    ).rejects.toMatchObject({ code: 'import.errors.crsRequired' });
  });

  test('skips and counts projected coordinates in a file that claims WGS84', async () => {
    const text = formatFeatureCollection([
      { geometry: { type: 'Point', coordinates: [700000, 6600000] } },
    ]);

    expect(await importTestFile(context, projectId, { 'a.geojson': text })).toMatchObject({
      layerIds: [],
      warnings: [{ code: 'impossibleCoordinates', count: 1 }],
    });
  });

  test('leaves no layer behind when the file turns out to be truncated', async () => {
    await expect(
      importTestFile(context, projectId, { 'a.geojson': LARGE_COLLECTION.slice(0, -9) }),
    ).rejects.toMatchObject({ code: 'formats.errors.damaged' });

    expect(await context.database.read(listAllLayerIds)).toEqual([]);
  });

  test('leaves no layer behind when it is cancelled after a commit', async () => {
    const { paths } = await stageTestFiles(context, { 'a.geojson': LARGE_COLLECTION });
    const abortController = new AbortController();
    let writeCount = 0;
    const write: typeof context.database.write = (task) => {
      if (++writeCount === 2) abortController.abort();
      return context.database.write(task);
    };

    const importing = importFile(
      { ...context, database: { ...context.database, write } },
      { projectId, path: paths[0], choices: DEFAULT_IMPORT_CHOICES },
      { signal: abortController.signal },
    );

    await expect(importing).rejects.toMatchObject({ code: 'common.errors.cancelled' });
    expect(await context.database.read(listAllLayerIds)).toEqual([]);
  });
});

describe('checkPlacement', () => {
  test('suggests the CRS that fits, despite a stray point at the origin', async () => {
    const placement = await checkCsvPlacement('X,Y\n1700000,5200000\n1700010,5200000\n0,0\n');

    expect(placement?.suggestedCrsCodes[0]).toBe('EPSG:3946');
  });

  test.each([
    ['700000,6600000', 'inside'],
    ['6600000,700000', 'swapped'],
    ['1700000,2200000', 'outside'],
  ])('reports %s in Lambert 93 as %s', async (row, expectedCheck) => {
    expect((await checkCsvPlacement(`X,Y\n${row}\n`, LAMBERT_93_CHOICES))?.boundsCheck).toBe(
      expectedCheck,
    );
  });
});

describe('stageFiles', () => {
  test('refuses a text file over 100 MB before copying it', async () => {
    const staging = stageFiles(context, [{ name: 'a.csv', sizeBytes: 100_000_001, uri: 'unused' }]);

    await expect(staging).rejects.toMatchObject({
      code: 'import.errors.tooLarge',
      values: { limitMb: 100 },
    });
  });

  test('takes the data files of an archive, without its documentation and macOS metadata', async () => {
    const names = ['data/a.shp', 'data/a.dbf', '__MACOSX/data/._a.shp', 'readme.txt', 'b.csv'];
    const archive = zipSync(Object.fromEntries(names.map((name) => [name, strToU8('')])));

    expect((await stageTestFiles(context, { 'a.zip': archive })).paths.map(getFileName)).toEqual([
      'a.shp',
      'b.csv',
    ]);
  });

  test('lists the files of an archive that it does not import', async () => {
    const names = ['a.shp', 'a.dbf', 'a.shp.xml', '.DS_Store', 'photos/V-101.jpg'];
    const archive = zipSync(Object.fromEntries(names.map((name) => [name, strToU8('')])));

    expect((await stageTestFiles(context, { 'a.zip': archive })).warnings).toEqual([
      { code: 'fileSkipped', count: 1, items: [{ text: 'photos/V-101.jpg' }] },
    ]);
  });

  test('leaves no file behind when an archive is damaged', async () => {
    await expect(stageTestFiles(context, { 'a.zip': 'text' })).rejects.toMatchObject({
      code: 'formats.errors.damaged',
    });

    expect(await context.platform.files.listDirectory('temporary')).toEqual([]);
  });
});

test('a stored shapefile replaces every part of the older one of the same name', async () => {
  await storeSourceFiles(context, await stageTestFiles(context, { 'a.shp': '', 'a.prj': '' }));
  await storeSourceFiles(context, await stageTestFiles(context, { 'a.shp': '', 'a.dbf': '' }));

  expect(await listStoredFiles(context)).toMatchObject([
    { parts: [{ name: 'a.shp' }, { name: 'a.dbf' }] },
  ]);
});

describe('convertToEditable', () => {
  beforeEach(async () => {
    const text = formatFeatureCollection([
      { geometry: POINT, properties: { Réf: '007', depth: 1, laid: '2019-03-14' } },
      { geometry: LINE, properties: { depth: 1.2, open: true, uses: ['gas', 'water'] } },
    ]);
    const { layerIds } = await importTestFile(context, projectId, { 'Network.geojson': text });
    await convertToEditable(context, layerIds[0]);
  });

  test('makes one editable layer for each geometry type', async () => {
    const layers = await listProjectLayers();

    expect(layers).toMatchObject([
      { name: 'Network (lines)', kind: 'capture', editable: true, geometryType: 'line' },
      { name: 'Network (points)', kind: 'capture', editable: true, geometryType: 'point' },
    ]);
    expect(await listFeatures(layers[1].id)).toMatchObject([{ geometry: POINT }]);
  });

  test('derives the form from the columns', async () => {
    const [layer] = await listProjectLayers();

    expect(
      await context.database.read((session) => listTemplateFields(session, layer.templateId)),
    ).toMatchObject([
      { key: 'Réf', type: 'text' },
      { key: 'depth', type: 'number' },
      { key: 'laid', type: 'date' },
      { key: 'open', type: 'boolean' },
      { key: 'uses', type: 'multipleChoice', options: ['gas', 'water'] },
    ]);
  });
});
