import { join } from 'node:path';

import { insertTestFeature, insertTestLayer, insertTestProject } from '@tests/support/builders';
import { insertCompleteProject } from '@tests/support/completeProject';
import { createTestContext } from '@tests/support/createTestContext';
import { ACCENTED_TEXT } from '@tests/support/formatFiles';
import mapKeys from 'lodash/mapKeys';

import type { Coordinate, Geometry } from '@/domain/geometry/types';
import { SEMICOLON_DIALECT } from '@/formats/csv/csvText';
import { exportLayers } from '@/services/export/exportLayers';
import { DEFAULT_EXPORT_SETTINGS, type ExportSettings } from '@/services/export/types';
import { listLayers } from '@/storage/layers/layerRepository';

import { computeDeviation } from './support/compareFeatures';
import { readFeaturesWithGdal, runPython, runTool } from './support/referenceTools';

const ATTRIBUTES = { name: ACCENTED_TEXT, count: -12, depth: 1.205, laid_on: '2019-03-14' };

function buildRing(longitudeDeg: number, radiusDeg: number): Coordinate[] {
  return [0, 1, 2, 3, 4, 0].map((angleRad) => [
    longitudeDeg + radiusDeg * Math.cos(angleRad),
    48.39 + radiusDeg * Math.sin(angleRad),
    35.1234 + angleRad,
  ]);
}

const [OUTER, HOLE, ISLAND] = [
  buildRing(-4.48, 0.001),
  buildRing(-4.48, 0.0002),
  buildRing(-4.47, 0.001),
];
const GEOMETRIES: Geometry[] = [
  { type: 'Point', coordinates: OUTER[1] },
  { type: 'MultiPoint', coordinates: OUTER },
  { type: 'MultiLineString', coordinates: [OUTER, ISLAND] },
  { type: 'MultiPolygon', coordinates: [[OUTER, HOLE], [ISLAND]] },
];

const TO_LAMBERT_93 = ['-t_srs', 'EPSG:2154'];
const CSV_ARGUMENTS = [
  'X_POSSIBLE_NAMES=X',
  'Y_POSSIBLE_NAMES=Y',
  'Z_POSSIBLE_NAMES=Z',
  'AUTODETECT_TYPE=YES',
].flatMap((option) => ['-oo', option]);

async function exportGeometry(geometry: Geometry, settings: Partial<ExportSettings>) {
  const context = await createTestContext();
  const { id: projectId } = await insertTestProject(context);
  const { id: layerId } = await insertTestLayer(context, projectId);
  await insertTestFeature(context, layerId, { geometry, attributes: ATTRIBUTES });
  const { path } = await exportLayers(context, {
    projectId,
    scopes: [{ layerId }],
    settings: { ...DEFAULT_EXPORT_SETTINGS, ...settings },
  });
  return join(context.rootDirectory, path);
}

describe.each<[string, Partial<ExportSettings>, string[]]>([
  ['GeoJSON in WGS84', { formatId: 'geojson' }, TO_LAMBERT_93],
  ['GeoJSON in the project CRS', { formatId: 'geojson', outputCrs: 'project' }, TO_LAMBERT_93],
  ['SHP', { formatId: 'shp' }, TO_LAMBERT_93],
  ['GeoPackage', { formatId: 'gpkg' }, TO_LAMBERT_93],
  ['KML', { formatId: 'kml' }, TO_LAMBERT_93],
  ['CSV with commas', { formatId: 'csv' }, CSV_ARGUMENTS],
  ['CSV with semicolons', { formatId: 'csv', csvDialect: SEMICOLON_DIALECT }, CSV_ARGUMENTS],
])('%s', (_, settings, gdalArguments) => {
  test.each(GEOMETRIES)(
    'GDAL reads a $type back within 1 mm, with its attributes',
    async (geometry) => {
      const [expected] = readFeaturesWithGdal(JSON.stringify(geometry), TO_LAMBERT_93).features;

      const [actual] = readFeaturesWithGdal(
        await exportGeometry(geometry, settings),
        gdalArguments,
      ).features;

      expect(
        computeDeviation(actual.geometry as Geometry, expected.geometry as Geometry),
      ).toBeLessThan(0.001);
      expect(mapKeys(actual.properties, (_, name) => name.toLowerCase())).toMatchObject({
        ...ATTRIBUTES,
        accuracy_m: 0.02,
        fix_type: 'rtkFixed',
      });
    },
  );
});

test('GDAL identifies the .prj of a shapefile as EPSG:2154', async () => {
  const path = await exportGeometry(GEOMETRIES[0], { formatId: 'shp' });

  expect(runTool('gdalsrsinfo', ['-o', 'epsg', path]).trim()).toBe('EPSG:2154');
});

test.each(GEOMETRIES)("a GeoPackage of a $type passes GDAL's validator", async (geometry) => {
  const path = await exportGeometry(geometry, { formatId: 'gpkg' });
  const script =
    'import sys; from osgeo_utils.samples.validate_gpkg import check; ' +
    'print(check(sys.argv[1], abort_at_first_error=False, extra_checks=True))';

  expect(runPython(script, [path]).trim()).toBe('[]');
});

test.each([
  ['waypoints', GEOMETRIES[0]],
  ['tracks', GEOMETRIES[2]],
])('GDAL reads GPX %s back within 1 mm, with their attributes', async (layerName, geometry) => {
  const [expected] = readFeaturesWithGdal(JSON.stringify(geometry), TO_LAMBERT_93).features;
  const gdalArguments = [layerName, '--config', 'GPX_ELE_AS_25D', 'YES', ...TO_LAMBERT_93];

  const [actual] = readFeaturesWithGdal(
    await exportGeometry(geometry, { formatId: 'gpx' }),
    gdalArguments,
  ).features;

  expect(computeDeviation(actual.geometry as Geometry, expected.geometry as Geometry)).toBeLessThan(
    0.001,
  );
  expect(actual.properties).toMatchObject({ name: ACCENTED_TEXT, ogr_depth: 1.205 });
});

test('GDAL reads the attributes of a KMZ with photos', async () => {
  const context = await createTestContext();
  const { id: projectId } = await insertCompleteProject(context);
  const layers = await context.database.read((session) => listLayers(session, projectId));
  const { path } = await exportLayers(context, {
    projectId,
    scopes: layers.map(({ id }) => ({ layerId: id })),
    settings: { ...DEFAULT_EXPORT_SETTINGS, formatId: 'kml' },
  });

  const [valve] = readFeaturesWithGdal(join(context.rootDirectory, path), ['Valves']).features;

  expect(valve.properties).toMatchObject({
    fix_type: 'rtkFixed',
    photo: `photos/Valves/${ACCENTED_TEXT}_photo.jpg`,
  });
});
