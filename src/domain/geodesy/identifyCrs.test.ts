import { defineCrs } from './customCrs';
import { identifyCrs } from './identifyCrs';

test.each([
  ['urn:ogc:def:crs:EPSG::2154', 'EPSG:2154'],
  ['urn:ogc:def:crs:OGC:1.3:CRS84', 'EPSG:4326'],
  ['urn:ogc:def:crs,crs:EPSG::2154,crs:EPSG::5720', 'EPSG:2154'],
  ['EPSG:9794', 'EPSG:2154'],
  ['+proj=utm +zone=31 +datum=WGS84 +title=Lambert 93', 'EPSG:32631'],
])('identifies %s as %s', (text, expectedCode) => {
  expect(identifyCrs(text).code).toBe(expectedCode);
});

test.each([
  ['', 'invalidDefinition'],
  ['PROJCS["Truncated",GEOGCS[', 'invalidDefinition'],
  ['EPSG:27700', 'unknownCode'],
  ['+proj=tmerc +lat_0=49 +lon_0=-2 +datum=OSGB36', 'unknownDatum'],
  [
    'GEOGCS["GCS_VN_2000",DATUM["D_Vietnam_2000",SPHEROID["WGS_1984",6378137,298.257223563]],UNIT["Degree",0.0174532925199433]]',
    'unknownDatum',
  ],
  [
    'PROJCS["Arctic",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]]],PROJECTION["Stereographic_North_Pole"],PARAMETER["Standard_Parallel_1",71],UNIT["Meter",1]]',
    'unsupportedProjection',
  ],
  ['+proj=robin +datum=WGS84', 'unsupportedProjection'],
  ['LOCAL_CS["Site",UNIT["Meter",1.0]]', 'localSystem'],
])('refuses "%s" with %s', (text, errorName) => {
  expect(() => identifyCrs(text)).toThrow(
    expect.objectContaining({ code: `crs.errors.${errorName}` }),
  );
});

test('a project refuses a CRS in feet', () => {
  expect(() =>
    defineCrs('+proj=tmerc +lon_0=-74 +ellps=GRS80 +units=us-ft', '', 'project'),
  ).toThrow(expect.objectContaining({ code: 'crs.errors.notMetric' }));
});
