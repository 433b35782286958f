import { readdirSync } from 'node:fs';

import { insertTestProject } from '@tests/support/builders';
import { createTestContext, type TestContext } from '@tests/support/createTestContext';
import { pickTestFiles } from '@tests/support/pickTestFiles';
import { buildGeoTags, buildTiff } from '@tests/support/rasterFiles';

import { deleteProject } from '@/services/projects/deleteProject';
import { listLayers } from '@/storage/layers/layerRepository';
import { getLayerFilePath } from '@/storage/paths';
import { withMbtiles } from '@/storage/rasters/mbtiles';

import { stageRaster } from './stageRaster';
import type { PlacedRaster } from './types';

const GEOTIFF = buildTiff({ tags: buildGeoTags({ x: 700_000, y: 6_600_000 }) });
const WORLD_FILE = '2\n0\n0\n-2\n700001\n6599999\n';

let context: TestContext;
let projectId: string;

beforeEach(async () => {
  context = await createTestContext();
  projectId = (await insertTestProject(context)).id;
});

async function stageRasterFiles(contents: Record<string, string | Uint8Array>) {
  return stageRaster(context, await pickTestFiles(context, contents));
}

async function importFiles(contents: Record<string, Uint8Array> = { 'ortho.tif': GEOTIFF }) {
  const raster = (await stageRasterFiles(contents)) as PlacedRaster;
  return context.rasterImport.startImport({ projectId, raster });
}

function waitForProgress(): Promise<void> {
  return new Promise((resolve) =>
    context.rasterImport.store.subscribe(({ jobs }) => jobs[0]?.progressFraction && resolve()),
  );
}

async function expectNoLayerOrFile(): Promise<void> {
  const paths = readdirSync(context.rootDirectory, { recursive: true, encoding: 'utf8' });
  expect(paths.filter((path) => /^(layers|temporary)./.test(path))).toEqual([]);
  expect(await context.database.read((session) => listLayers(session, projectId))).toEqual([]);
}

describe('opening a file', () => {
  test('reads the size, position and CRS of a GeoTIFF', async () => {
    expect(await stageRasterFiles({ 'ortho.tif': GEOTIFF })).toMatchObject({
      widthPx: 100,
      heightPx: 50,
      pixelToCrs: [0.2, 0, 0, -0.2, 700_000, 6_600_000],
      crsCode: 'EPSG:2154',
    });
  });

  test('reads sidecar files whose names differ in case', async () => {
    const raster = await stageRasterFiles({
      'plan.tif': buildTiff(),
      'PLAN.TFW': WORLD_FILE,
      'Plan.prj': 'EPSG:3946',
    });

    expect(raster).toMatchObject({
      pixelToCrs: [2, 0, 0, -2, 700_000, 6_600_000],
      crsCode: 'EPSG:3946',
    });
  });

  test('names the missing world file rather than use that of another image', async () => {
    await expect(
      stageRasterFiles({ 'plan.tif': buildTiff(), 'other.tfw': WORLD_FILE }),
    ).rejects.toMatchObject({
      code: 'rasters.errors.notGeoreferenced',
      values: { worldFileName: 'plan.tfw' },
    });
  });

  test('names a datum that has no known shift', async () => {
    const raster = await stageRasterFiles({
      'a.tif': buildTiff({ tags: buildGeoTags({ epsgCode: 26711 }) }),
    });

    expect(raster).toMatchObject({ crsCode: null, crsError: { values: { datumName: 'NAD27' } } });
  });

  test('offers half resolution for a single strip of 36 megapixels', async () => {
    const tiff = buildTiff({ widthPx: 6000, heightPx: 6000, tags: buildGeoTags() });

    expect(await stageRasterFiles({ 'a.tif': tiff })).toMatchObject({ reductionLevel: 1 });
  });

  test('refuses a file over 2 GB before copying it', async () => {
    const file = { name: 'a.tif', sizeBytes: 2.1e9, uri: 'file:///missing.tif' };

    await expect(stageRaster(context, [file])).rejects.toMatchObject({
      code: 'rasters.errors.fileTooLarge',
    });
  });

  test.each([
    ['noRaster', { 'a.tfw': WORLD_FILE }],
    ['severalRasters', { 'a.tif': GEOTIFF, 'b.tif': GEOTIFF }],
    ['damaged', { 'a.tif': GEOTIFF.slice(0, 40) }],
    ['damaged', { 'a.jp2': '' }],
    ['tooManyPixels', { 'a.tif': buildTiff({ widthPx: 40_000, heightPx: 30_000 }) }],
    ['unsupportedEncoding', { 'a.tif': buildTiff({ tags: { 259: [6] } }) }],
  ])('refuses with %s and keeps no copy', async (errorName, contents) => {
    await expect(stageRasterFiles(contents)).rejects.toMatchObject({
      code: `rasters.errors.${errorName}`,
    });
    await expectNoLayerOrFile();
  });
});

describe('importing an image', () => {
  test('adds a background whose corner is the origin of Lambert 93', async () => {
    const layer = await importFiles();

    expect(layer).toMatchObject({ name: 'ortho', kind: 'background', sourceType: 'raster' });
    expect(layer.rasterSummary?.bounds[0]).toBeCloseTo(3, 8);
    expect(layer.rasterSummary?.bounds[3]).toBeCloseTo(46.5, 8);
  });

  test('adds one layer when it is started twice', async () => {
    const request = {
      projectId,
      raster: (await stageRasterFiles({ 'a.tif': GEOTIFF })) as PlacedRaster,
    };

    const [first, second] = await Promise.all(
      [request, request].map(context.rasterImport.startImport),
    );

    expect(second.id).toBe(first.id);
  });

  test.each([
    ['failed', 'rasters.errors.damaged'],
    ['terminated', 'rasters.errors.terminated'],
  ] as const)('leaves nothing when the tiler has %s', async (outcome, code) => {
    context.platform.tiler.setOutcome(outcome);

    await expect(importFiles()).rejects.toMatchObject({ code });
    await expectNoLayerOrFile();
  });

  test('leaves nothing when it is cancelled', async () => {
    context.platform.tiler.setOutcome('pending');
    const result = importFiles();
    await waitForProgress();

    context.rasterImport.store.getState().jobs[0].cancel();

    await expect(result).rejects.toMatchObject({ code: 'common.errors.cancelled' });
    await expectNoLayerOrFile();
  });

  test('leaves nothing when its project has been deleted', async () => {
    await deleteProject(context, projectId);

    await expect(importFiles()).rejects.toMatchObject({ code: 'common.errors.writeFailed' });
    await expectNoLayerOrFile();
  });
});

describe('importing an MBTiles file', () => {
  async function buildMbtiles(sqlChanges: string): Promise<Record<string, Uint8Array>> {
    const layer = await importFiles();
    const path = getLayerFilePath(layer.id, layer.sourceUri!);
    await withMbtiles(context.platform.sql, path, (connection) => connection.execute(sqlChanges));
    return { 'tiles.mbtiles': await context.platform.files.readBytes(path) };
  }

  test('replaces a zoom that the map could not parse', async () => {
    const layer = await importFiles(
      await buildMbtiles("UPDATE metadata SET value = 'high' WHERE name = 'maxzoom'"),
    );

    const rows = await withMbtiles(
      context.platform.sql,
      getLayerFilePath(layer.id, layer.sourceUri!),
      (connection) => connection.query("SELECT value FROM metadata WHERE name = 'maxzoom'", []),
    );
    expect(rows).toEqual([['18']]);
  });

  test.each([
    ['noImageTiles', "UPDATE tiles SET tile_data = x'1f8b0800'"],
    ['noImageTiles', 'DELETE FROM tiles'],
    ['damaged', 'DROP TABLE tiles'],
  ])('refuses with %s after %s', async (errorName, sqlChanges) => {
    await expect(stageRasterFiles(await buildMbtiles(sqlChanges))).rejects.toMatchObject({
      code: `rasters.errors.${errorName}`,
    });
  });
});
