import { readFileSync, truncateSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { pickLocalFiles } from '@dev/bench/rasters/pickLocalFiles';
import { createChromiumTiler } from '@dev/fakes/createChromiumTiler';
import { findChromiumPath } from '@dev/scripts/findChromiumPath';
import { type Browser, chromium } from '@playwright/test';
import { insertTestProject } from '@tests/support/builders';
import { createTemporaryDirectory } from '@tests/support/cleanup';
import { createTestContext } from '@tests/support/createTestContext';

import type { Tiler } from '@/platform/tiler';
import { importRaster } from '@/services/rasters/importRaster';
import { stageRaster } from '@/services/rasters/stageRaster';
import type { PlacedImage } from '@/services/rasters/types';
import { getLayerFilePath } from '@/storage/paths';

import { resolveDataPath } from './support/conformanceData';
import { runPython, runTool } from './support/referenceTools';

const COMPARISON_SCRIPT = readFileSync('tests/conformance/support/compareWithGdalwarp.py', 'utf8');
const ORTHOPHOTO_SCRIPT = readFileSync('dev/bench/rasters/generateOrthophoto.py', 'utf8');
const NAD27_UTM_11N = '+proj=utm +zone=11 +ellps=clrk66 +towgs84=-8,160,176';

/** Out of 255. It covers lossy tiles, and the nearest-neighbour reduction of a TIFF. */
const MAX_MEAN_DIFFERENCE = 10;

let browser: Browser;
let tiler: Tiler;

beforeAll(async () => {
  browser = await chromium.launch({ executablePath: findChromiumPath() });
  tiler = createChromiumTiler(browser);
});

afterAll(() => browser.close());

function resolveRasterPath(fileName: string): string {
  return resolveDataPath(`files/raster/${fileName}`);
}

function generateOrthophoto(fileName: string, translateOptions: string): string {
  const directory = createTemporaryDirectory();
  const originalPath = join(directory, 'original.tif');
  const path = join(directory, fileName);
  runPython(ORTHOPHOTO_SCRIPT, [originalPath, '1101']);
  runTool('gdal_translate', [
    ...translateOptions.split(' '),
    '--config',
    'GDAL_PAM_ENABLED',
    'NO',
    originalPath,
    path,
  ]);
  return path;
}

async function importFile(path: string, changes: Partial<PlacedImage> = {}) {
  const context = await createTestContext();
  const project = await insertTestProject(context);
  const raster = {
    ...(await stageRaster(context, pickLocalFiles(path))),
    ...changes,
  } as PlacedImage;
  const layer = await importRaster(
    { ...context, platform: { ...context.platform, tiler } },
    { projectId: project.id, raster },
  );
  return {
    ...layer.rasterSummary!,
    path: join(context.rootDirectory, getLayerFilePath(layer.id, layer.sourceUri!)),
  };
}

function expectMatchWithGdalwarp(
  mbtilesPath: string,
  sourcePath: string,
  zoom: number,
  crsCode?: string,
): void {
  const scriptArguments = [mbtilesPath, sourcePath, String(zoom), ...(crsCode ? [crsCode] : [])];
  const comparison = JSON.parse(runPython(COMPARISON_SCRIPT, scriptArguments));
  expect(comparison).toMatchObject({ shiftPx: 0, strayPixelCount: 0 });
  expect(comparison.meanDifference).toBeLessThan(MAX_MEAN_DIFFERENCE);
}

test.each([
  'cogeo.tif',
  'fake_sent2_preview.jp2',
  'gmljp2_dtedsm_epsg_4326_axes.jp2',
  'rgbsmall_DEFLATE_tiled.tif',
  'rgbsmall_byte_LZW_predictor_2.tif',
  'rgbwcmyk01_YeGeo_kakadu.jp2',
  'small_world_pct.tif',
])('%s matches gdalwarp', async (fileName) => {
  const tileset = await importFile(resolveRasterPath(fileName));

  expectMatchWithGdalwarp(tileset.path, resolveRasterPath(fileName), tileset.maxZoom);
});

test.each([
  ['byte.jp2', NAD27_UTM_11N],
  ['byte_bigtiff_strip5lines.tif', NAD27_UTM_11N],
  ['byte_nogeoref.tif', 'EPSG:3857'],
  ['byte_without_geotransform.jp2', 'EPSG:32611'],
  ['rotated.tif', 'EPSG:3857'],
  ['smallChezineLambert.jpg', 'EPSG:27572'],
])('%s matches gdalwarp, given the CRS %s', async (fileName, crsCode) => {
  const tileset = await importFile(resolveRasterPath(fileName), { crsCode });

  expectMatchWithGdalwarp(tileset.path, resolveRasterPath(fileName), tileset.maxZoom, crsCode);
});

test.each(['byte.jp2', 'byte_bigtiff_strip5lines.tif'])(
  '%s gets the datum message',
  async (fileName) => {
    const raster = await stageRaster(
      await createTestContext(),
      pickLocalFiles(resolveRasterPath(fileName)),
    );

    expect(raster).toMatchObject({
      crsCode: null,
      crsError: { code: 'crs.errors.unknownDatum', values: { datumName: 'NAD27' } },
    });
  },
);

test('oddsize1bit.tif is refused for its missing georeferencing', async () => {
  await expect(importFile(resolveRasterPath('oddsize1bit.tif'))).rejects.toMatchObject({
    code: 'rasters.errors.notGeoreferenced',
  });
});

test('oddsize1bit.tif matches gdalwarp, given a world file', async () => {
  const path = join(createTemporaryDirectory(), 'plan.tif');
  writeFileSync(path, readFileSync(resolveRasterPath('oddsize1bit.tif')));
  writeFileSync(path.replace('.tif', '.tfw'), '1\n0\n0\n-1\n842000\n6520000\n');

  const tileset = await importFile(path, { crsCode: 'EPSG:2154' });

  expectMatchWithGdalwarp(tileset.path, path, tileset.maxZoom, 'EPSG:2154');
});

describe('a Lambert 93 orthophoto', () => {
  test.each([
    ['ortho.tif', '-co COMPRESS=JPEG -co PHOTOMETRIC=YCBCR -co TILED=YES'],
    ['ortho.tif', '-co COMPRESS=JPEG'],
    ['ortho.tif', '-co COMPRESS=LZW -co INTERLEAVE=BAND -mo AREA_OR_POINT=Point'],
    ['ortho.tif', '-co COMPRESS=ZSTD -co TILED=YES'],
    ['ortho.tif', '-co COMPRESS=WEBP -co TILED=YES'],
    ['ortho.tif', '-co BIGTIFF=YES -co ENDIANNESS=BIG -ot UInt16 -scale 0 255 0 4095'],
    ['ortho.tif', '-co COMPRESS=DEFLATE -a_nodata 0 -srcwin -200 -200 900 900'],
    ['ortho.tif', '-b 1 -b 2 -b 3 -b mask -co ALPHA=YES -srcwin -200 -200 900 900'],
    ['ortho.jp2', '-co BLOCKXSIZE=256 -co BLOCKYSIZE=256 -co GMLJP2=NO'],
    [
      'ortho.jp2',
      '-co BLOCKXSIZE=512 -co BLOCKYSIZE=512 -co PROGRESSION=RPCL -co TILEPARTS=RESOLUTIONS -co TLM=YES',
    ],
    ['ortho.jp2', '-co BLOCKXSIZE=500 -co BLOCKYSIZE=500 -co GeoJP2=NO'],
    ['ortho.jp2', '-ot UInt16 -scale 0 255 0 4095'],
  ])('as %s with %s matches gdalwarp', async (fileName, translateOptions) => {
    const path = generateOrthophoto(fileName, translateOptions);

    const tileset = await importFile(path);

    expectMatchWithGdalwarp(tileset.path, path, tileset.maxZoom);
  });

  test('as a JPEG with its world file and .prj matches gdalwarp', async () => {
    const path = generateOrthophoto('ortho.jpg', '-co WORLDFILE=YES');
    writeFileSync(
      path.replace('.jpg', '.prj'),
      runTool('gdalsrsinfo', ['--single-line', '-o', 'wkt_esri', 'EPSG:2154']),
    );

    const tileset = await importFile(path);

    expectMatchWithGdalwarp(tileset.path, path, tileset.maxZoom, 'EPSG:2154');
  });

  test.each([
    ['ortho.tif', '-co BLOCKYSIZE=1101'],
    ['ortho.jp2', '-co BLOCKXSIZE=2048 -co BLOCKYSIZE=2048'],
    ['ortho.jpg', '-co WORLDFILE=YES'],
  ])('as %s at half resolution matches gdalwarp', async (fileName, translateOptions) => {
    const path = generateOrthophoto(fileName, translateOptions);

    const tileset = await importFile(path, { crsCode: 'EPSG:2154', reductionLevel: 1 });

    expectMatchWithGdalwarp(tileset.path, path, tileset.maxZoom, 'EPSG:2154');
  });

  test('has overviews that match gdalwarp', async () => {
    const path = generateOrthophoto('ortho.tif', '-co TILED=YES');

    const tileset = await importFile(path);

    expectMatchWithGdalwarp(tileset.path, path, tileset.maxZoom - 2);
  });

  test('with user-defined GeoTIFF keys is identified by its parameters', async () => {
    const path = join(createTemporaryDirectory(), 'custom.tif');
    const definition =
      '+proj=lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000 +ellps=GRS80';
    runTool('gdal_translate', ['-a_srs', definition, generateOrthophoto('ortho.tif', '-q'), path]);

    const raster = await stageRaster(await createTestContext(), pickLocalFiles(path));

    expect(raster).toMatchObject({ crsCode: 'EPSG:2154' });
  });

  test.each(['PNG', 'JPEG', 'WEBP'])(
    'as MBTiles of %s tiles keeps its tile size',
    async (tileFormat) => {
      const tileset = await importFile(
        generateOrthophoto('ortho.mbtiles', `-co TILE_FORMAT=${tileFormat}`),
      );

      expect(tileset).toMatchObject({ tileSizePx: 256, maxZoom: 19 });
    },
  );

  test.each([
    ['ortho.tif', '-co COMPRESS=JPEG -co TILED=YES'],
    ['ortho.tif', '-co COMPRESS=LZW'],
    ['ortho.jp2', '-q'],
    ['ortho.jpg', '-co WORLDFILE=YES'],
  ])('as a truncated %s with %s is refused as damaged', async (fileName, translateOptions) => {
    const path = generateOrthophoto(fileName, translateOptions);
    truncateSync(path, Math.floor(statSync(path).size / 2));

    await expect(importFile(path, { crsCode: 'EPSG:2154' })).rejects.toMatchObject({
      code: 'rasters.errors.damaged',
    });
  });
});
