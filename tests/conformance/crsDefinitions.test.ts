import { getCrs } from '@/domain/geodesy/crs';
import { IMPORT_CRS_LIST, PROJECT_CRS_LIST } from '@/domain/geodesy/crsCatalogue';
import { identifyCrs } from '@/domain/geodesy/identifyCrs';
import { getCrsTransform } from '@/domain/geodesy/transform';
import { formatEsriWkt, formatOgcWkt } from '@/domain/geodesy/wkt';
import type { Coordinate } from '@/domain/geometry/types';

import { listDataFiles, readDataText } from './support/conformanceData';
import { runPython } from './support/referenceTools';

const EXPORT_SCRIPT = `
import json, sys
from osgeo import osr
def export_wkt(code):
    crs = osr.SpatialReference()
    crs.SetFromUserInput(code)
    return crs.ExportToWkt(['FORMAT=' + sys.argv[1]])
print(json.dumps([export_wkt(code) for code in sys.argv[2:]]))
`;

const IDENTIFY_SCRIPT = `
import json, sys
from osgeo import osr
def identify_code(wkt):
    matches = osr.SpatialReference(wkt).FindMatches()
    return 'EPSG:' + matches[0][0].GetAuthorityCode(None) if matches else None
print(json.dumps([identify_code(wkt) for wkt in sys.argv[1:]]))
`;

const PROJECT_SCRIPT = `
import json, sys
from osgeo import osr
def project_position(definition):
    crs = osr.SpatialReference()
    crs.SetFromUserInput(definition)
    crs.SetAxisMappingStrategy(osr.OAMS_TRADITIONAL_GIS_ORDER)
    source = osr.SpatialReference(osr.SRS_WKT_WGS84_LAT_LONG) if crs.HasTOWGS84() else crs.CloneGeogCS()
    source.SetAxisMappingStrategy(osr.OAMS_TRADITIONAL_GIS_ORDER)
    return osr.CoordinateTransformation(source, crs).TransformPoint(*json.loads(sys.argv[1]))
print(json.dumps([project_position(definition) for definition in sys.argv[2:]]))
`;

function exportWithGdal(format: string, crsCodes: string[]): string[] {
  return JSON.parse(runPython(EXPORT_SCRIPT, [format, ...crsCodes])) as string[];
}

/** Returns the largest distance between the app's projection of `position` and GDAL's. */
function compareWithGdal(crsCode: string, position: Coordinate, definitions: string[]): number {
  const [x, y] = getCrsTransform(crsCode).fromWgs84(position);
  const points = JSON.parse(
    runPython(PROJECT_SCRIPT, [JSON.stringify(position), ...definitions]),
  ) as Coordinate[];
  return Math.max(...points.map((point) => Math.hypot(point[0] - x, point[1] - y)));
}

const WKT_FORMATS = ['WKT1_ESRI', 'WKT1_GDAL', 'WKT2_2018'];

test.each(listDataFiles('files/shp', /\.prj$/i))('identifies %s', (path) => {
  const text = readDataText(path);
  const expectedCodes = {
    GEOGCS: 'EPSG:4326',
    'PROJCS["Lambert II': 'EPSG:27572',
    'PROJCS["RGF_1993_CC43': 'EPSG:3943',
  };
  const expectedCode = Object.entries(expectedCodes).find(([prefix]) => text.startsWith(prefix));

  expect(identifyCrs(text).code).toBe(expectedCode?.[1] ?? 'EPSG:2154');
});

test.each(WKT_FORMATS)('identifies every bundled CRS from GDAL’s %s', (format) => {
  const crsCodes = IMPORT_CRS_LIST.map((crs) => crs.code);

  expect(exportWithGdal(format, crsCodes).map((wkt) => identifyCrs(wkt).code)).toEqual(crsCodes);
});

test.each([formatEsriWkt, formatOgcWkt])(
  'GDAL identifies every project CRS from %p',
  (formatWkt) => {
    const crsCodes = PROJECT_CRS_LIST.map((crs) => crs.code);
    const definitions = crsCodes.map((crsCode) => formatWkt(getCrs(crsCode)));

    expect(JSON.parse(runPython(IDENTIFY_SCRIPT, definitions))).toEqual(crsCodes);
  },
);

describe.each<[string, string, Coordinate]>([
  ['New Zealand transverse Mercator', 'EPSG:2193', [174.78, -41.29]],
  ['Belgian Lambert 2008', 'EPSG:3812', [4.35, 50.85]],
  ['LAEA Europe', 'EPSG:3035', [2.35, 48.85]],
  ['Australian Albers', 'EPSG:3577', [149.13, -35.28]],
  ['New York Long Island, in feet', 'EPSG:2263', [-73.97, 40.78]],
])('%s', (_name, epsgCode, position) => {
  test.each(WKT_FORMATS)('is read from %s and written back within 1 mm', (format) => {
    const crs = identifyCrs(exportWithGdal(format, [epsgCode])[0] ?? '');
    const definitions = [epsgCode, formatEsriWkt(crs), formatOgcWkt(crs)];

    expect(compareWithGdal(crs.code, position, definitions)).toBeLessThan(0.001);
  });
});

test.each<[string, string, Coordinate]>([
  [
    'Swiss LV95',
    '+proj=somerc +lat_0=46.9524055555556 +lon_0=7.43958333333333 +k_0=1 +x_0=2600000 +y_0=1200000 +ellps=bessel +towgs84=674.374,15.056,405.346,0,0,0,0 +units=m',
    [6.63, 46.52],
  ],
  [
    'Dutch RD',
    '+proj=sterea +lat_0=52.1561605555556 +lon_0=5.38763888888889 +k=0.9999079 +x_0=155000 +y_0=463000 +ellps=bessel +towgs84=565.4171,50.3319,465.5524,-0.398957,0.343988,-1.8774,4.0725',
    [4.9, 52.37],
  ],
])(
  'reads %s with its datum shift, and writes it back within 1 mm',
  (_name, projString, position) => {
    const crs = identifyCrs(projString);
    const definitions = [projString, formatEsriWkt(crs), formatOgcWkt(crs)];

    expect(compareWithGdal(crs.code, position, definitions)).toBeLessThan(0.001);
    expect(
      compareWithGdal(identifyCrs(formatEsriWkt(crs)).code, position, [projString]),
    ).toBeLessThan(0.001);
  },
);
