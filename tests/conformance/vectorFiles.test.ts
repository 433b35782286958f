import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { createTemporaryDirectory } from '@tests/support/cleanup';
import { readWithReader } from '@tests/support/formatFiles';
import omit from 'lodash/omit';

import type { Geometry } from '@/domain/geometry/types';

import { computeDeviation, convertWithApp } from './support/compareFeatures';
import { listDataFiles, resolveDataPath } from './support/conformanceData';
import { readFeaturesWithGdal } from './support/referenceTools';

interface Expectation {
  /** Why the outcome differs from a plain import, or why GDAL needs arguments. */
  reason?: string;
  /** The metric CRS in which the geometries are compared. Lambert 93 by default. */
  crs?: string;
  /** The answer to the CRS question. With `crs` equal to it, file coordinates are compared. */
  sourceCrs?: string;
  gdalArguments?: string[];
  warnings?: RegExp[];
  ignoredColumns?: string[];
}

const WEB_MERCATOR = { crs: 'EPSG:3857' };
const FILE_COORDINATES = { crs: 'EPSG:3857', sourceCrs: 'EPSG:3857' };
const NTF_LAMBERT_2_WITH_GRID =
  '+proj=lcc +lat_1=46.8 +lat_0=46.8 +lon_0=2.337229166667 +k_0=0.99987742 +x_0=600000 +y_0=2200000 +ellps=clrk80ign ' +
  `+nadgrids=${resolveDataPath(listDataFiles('geodesy', /ntf_r93\.gsb$/)[0])}`;

function listCsvArguments(xName: string, yName: string): string[] {
  return [`X_POSSIBLE_NAMES=${xName}`, `Y_POSSIBLE_NAMES=${yName}`, 'KEEP_GEOM_COLUMNS=NO'].flatMap(
    (option) => ['-oo', option],
  );
}

const EXPECTATIONS: Record<string, Expectation> = {
  'csv/bal_sample_utf8.csv': {
    reason:
      'The preview asks which of two coordinate pairs to use. Some rows are faulty on purpose.',
    sourceCrs: 'EPSG:2154',
    gdalArguments: listCsvArguments('x', 'y'),
    warnings: [/Read from: x, y/],
  },
  'csv/eaux-baignades.csv': {
    gdalArguments: ['-s_srs', 'EPSG:4326', ...listCsvArguments('LONG', 'LAT')],
    warnings: [/no coordinates/],
  },
  'csv/epci_geo_point.csv': {
    reason: 'GDAL needs SQL to split the "lat,lon" column.',
    gdalArguments: [
      '-s_srs',
      'EPSG:4326',
      '-dialect',
      'SQLite',
      '-sql',
      `SELECT *, MakePoint(CAST(substr(geo_point_2d, instr(geo_point_2d, ',') + 1) AS REAL),
         CAST(geo_point_2d AS REAL)) FROM epci_geo_point`,
    ],
    ignoredColumns: ['geo_point_2d'],
  },
  'csv/prefecture.csv': { sourceCrs: 'EPSG:2154', gdalArguments: listCsvArguments('x', 'y') },
  'geojson/cities.geojson': {},
  'geojson/departement-29-finistere.geojson': {},
  'geojson/geometrycollection.geojson': {
    ...WEB_MERCATOR,
    gdalArguments: ['-explodecollections'],
    warnings: [/1 group of shapes/],
  },
  'geojson/multilinestring.geojson': WEB_MERCATOR,
  'geojson/null_and_point.json': { ...WEB_MERCATOR, warnings: [/1 feature has no shape/] },
  'geojson/oneBlock.geojson': {},
  'geojson/point_with_utf8bom.json': WEB_MERCATOR,
  'shp/30014_ZONE_URBA_20171013.shp': {},
  'shp/INT1_ASSIETTE_SUP_S.shp': {},
  'shp/PRESCRIPTION_PCT_latin1.shp': {},
  'shp/PRESCRIPTION_PCT_utf8.shp': {},
  'shp/TRONCON_COURS_EAU.shp': {},
  'shp/VilleMTP_MTP_Quartiers_2011.shp': {},
  'shp/bv_sap.shp': {
    reason: 'NTF: the reference is PROJ with the IGN grid.',
    gdalArguments: ['-s_srs', NTF_LAMBERT_2_WITH_GRID],
  },
  'shp/latin1-property.shp': WEB_MERCATOR,
  'shp/masspntz.shp': FILE_COORDINATES,
  'shp/mixed-properties.shp': WEB_MERCATOR,
  'shp/null.shp': { ...WEB_MERCATOR, warnings: [/4 features have no shape/] },
  'shp/pointm.shp': {
    ...FILE_COORDINATES,
    gdalArguments: ['--config', 'SHAPE_RESTORE_SHX', 'YES'],
    warnings: [/M values/, /\.dbf file is missing/],
  },
  'shp/poly.zip': {
    ...FILE_COORDINATES,
    reason: 'OSGB 1936 has no bundled shift, so the preview asks for the CRS.',
  },
  'shp/polygons.shp': WEB_MERCATOR,
  'shp/polylines.shp': WEB_MERCATOR,
  'shp/reseau.shp': {},
  'shp/testpointzm.shp': { ...FILE_COORDINATES, warnings: [/M values/, /\.dbf file is missing/] },
  'shp/utf8-property.shp': WEB_MERCATOR,
};

/** GDAL writes a missing `.shx` beside the `.shp`, so it gets a copy of such a file. */
function prepareGdalPath(path: string): string {
  if (path.endsWith('.zip')) return `/vsizip/${path}`;
  if (!path.endsWith('.shp') || existsSync(path.replace(/shp$/, 'shx'))) return path;
  const copyPath = join(createTemporaryDirectory(), basename(path));
  writeFileSync(copyPath, readFileSync(path));
  return copyPath;
}

/** GDAL reads every CSV cell as untrimmed text. */
function isSameValue(actual: unknown, expected: unknown): boolean {
  const expectedText = String(expected ?? '').trim();
  return typeof actual === 'number'
    ? actual === Number(expectedText) && !/^0\d/.test(expectedText)
    : String(actual ?? '') === expectedText;
}

test('the table lists every SHP, CSV and GeoJSON file', () => {
  const paths = listDataFiles('files', /\/(shp|csv|geojson)\/.*\.(shp|zip|csv|geojson|json)$/);

  expect(Object.keys(EXPECTATIONS).map((path) => `files/${path}`)).toEqual(paths);
});

test.each(Object.entries(EXPECTATIONS))(
  "%s imports with GDAL's text, and its geometry within 2 mm",
  async (relativePath, expectation) => {
    const {
      crs = 'EPSG:2154',
      sourceCrs,
      gdalArguments = [],
      warnings = [],
      ignoredColumns = [],
    } = expectation;
    const path = resolveDataPath(`files/${relativePath}`);
    const sourceArguments = sourceCrs ? ['-s_srs', sourceCrs] : [];
    const expectedFeatures = readFeaturesWithGdal(prepareGdalPath(path), [
      '-t_srs',
      crs,
      ...sourceArguments,
      ...gdalArguments,
    ]).features.filter((feature) => feature.geometry);

    const converted = await convertWithApp(path, 'output.geojson', { crs, sourceCrs });

    const { features } = readFeaturesWithGdal(converted.outputPath, [
      '-t_srs',
      crs,
      '-oo',
      'DATE_AS_STRING=YES',
    ]);
    expect(converted.warnings).toEqual(warnings.map((pattern) => expect.stringMatching(pattern)));
    expect(features.length).toBe(expectedFeatures.length);
    expectedFeatures.forEach((expected, index) => {
      const { geometry, properties } = features[index];
      expect(computeDeviation(geometry as Geometry, expected.geometry as Geometry)).toBeLessThan(
        0.002,
      );
      const differences = Object.entries(omit(expected.properties, ignoredColumns))
        .filter(([name, value]) => !isSameValue(properties?.[name], value))
        .map(([name, value]) => ({ name, expected: value, actual: properties?.[name] }));
      expect(differences).toEqual([]);
    });
  },
);

test('poly.zip is refused by the name of its datum until a CRS is chosen', async () => {
  await expect(
    convertWithApp(resolveDataPath('files/shp/poly.zip'), 'output.geojson'),
  ).rejects.toThrow(/OSGB/i);
});

test.each(listDataFiles('files', /\/.*\/.*\.(shp|geojson|json|gpkg|kml|gpx)$/))(
  'a truncated copy of %s is reported as damaged',
  async (relativePath) => {
    const bytes = readFileSync(resolveDataPath(relativePath));

    const reading = readWithReader({
      [basename(relativePath)]: bytes.subarray(0, bytes.length * 0.7),
    });

    await expect(reading).rejects.toMatchObject({ code: 'formats.errors.damaged' });
  },
);
