import type { Geometry as GeoJsonGeometry } from 'geojson';

import { listPaths } from '@/domain/geometry/coordinates';
import type { Coordinate, Geometry } from '@/domain/geometry/types';

import { convertWithApp } from './support/compareFeatures';
import { resolveDataPath } from './support/conformanceData';
import { readFeaturesWithGdal, runPython } from './support/referenceTools';

const TO_METRES = ['-t_srs', 'EPSG:3857', '-dim', 'XY'];
const LIST_LAYERS_SCRIPT = `
import sys
from osgeo import ogr
dataset = ogr.Open(sys.argv[1])
for layer in dataset:
    if layer.GetGeomType() != ogr.wkbNone and not layer.GetName().endswith('_points'):
        print(layer.GetName())
`;

function listVertices(geometry: GeoJsonGeometry | null): Coordinate[] {
  if (geometry?.type === 'GeometryCollection') return geometry.geometries.flatMap(listVertices);
  return geometry ? listPaths(geometry as Geometry).flat() : [];
}

function readVertices(path: string, layerNames: string[] = []): Coordinate[] {
  return readFeaturesWithGdal(path, [...layerNames, ...TO_METRES]).features.flatMap((feature) =>
    listVertices(feature.geometry),
  );
}

function countUnmatched(vertices: Coordinate[], others: Coordinate[]): number {
  return vertices.filter(
    ([x, y]) => !others.some((other) => Math.abs(other[0] - x) + Math.abs(other[1] - y) < 0.002),
  ).length;
}

test.each(['pprt_69dreal20090005.gpkg', 'geometries.kml', 'test.gpx'])(
  "%s imports with GDAL's vertices, within 2 mm",
  async (name) => {
    const path = resolveDataPath(`files/gpx-kml-gpkg/${name}`);
    const layerNames = runPython(LIST_LAYERS_SCRIPT, [path]).trim().split('\n');
    const expectedVertices = layerNames.flatMap((layerName) => readVertices(path, [layerName]));

    const vertices = readVertices((await convertWithApp(path, 'output.geojson')).outputPath);

    expect(countUnmatched(vertices, expectedVertices)).toBe(0);
    expect(countUnmatched(expectedVertices, vertices)).toBe(0);
  },
);
