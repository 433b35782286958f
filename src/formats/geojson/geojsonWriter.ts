import { WGS84_CRS_CODE } from '@/domain/geodesy/crsCatalogue';
import type { Geometry } from '@/domain/geometry/types';
import { writeText } from '@/formats/shared/bytes';
import { orientRings } from '@/formats/shared/rings';
import { writeLayerFiles } from '@/formats/shared/writeLayerFiles';
import type { FileFeature, FormatWriter } from '@/formats/types';
import type { ByteSink } from '@/platform/files';

/** Streams a FeatureCollection with one feature a line. `members` precede the features. */
export async function writeFeatureCollection(
  sink: ByteSink,
  members: object,
  produceFeatures: (writeFeatures: (features: object[]) => Promise<void>) => Promise<void>,
): Promise<void> {
  const header = JSON.stringify({ type: 'FeatureCollection', ...members });
  await writeText(sink, `${header.slice(0, -1)},"features":[`);
  let separator = '\n';
  await produceFeatures(async (features) => {
    if (features.length === 0) return;
    const lines = features.map((feature) => JSON.stringify(feature));
    await writeText(sink, separator + lines.join(',\n'));
    separator = ',\n';
  });
  await writeText(sink, '\n]}\n');
}

/** RFC 7946, section 3.1.6. */
function applyRightHandRule(geometry: Geometry): Geometry {
  if (geometry.type === 'Polygon') {
    return { type: 'Polygon', coordinates: orientRings(geometry.coordinates, 'counterClockwise') };
  }
  if (geometry.type === 'MultiPolygon') {
    const coordinates = geometry.coordinates.map((rings) => orientRings(rings, 'counterClockwise'));
    return { type: 'MultiPolygon', coordinates };
  }
  return geometry;
}

function toGeoJsonFeature(feature: FileFeature): object {
  return {
    type: 'Feature',
    properties: feature.attributes,
    geometry: applyRightHandRule(feature.geometry),
  };
}

/** The `crs` member of the 2008 specification. RFC 7946 has none, because it allows only WGS84. */
function createCrsMember(crsCode: string): object | undefined {
  const name = crsCode.replace(/^EPSG:/, 'urn:ogc:def:crs:EPSG::');
  return crsCode === WGS84_CRS_CODE ? undefined : { type: 'name', properties: { name } };
}

export const geojsonWriter: FormatWriter = {
  name: 'GeoJSON',
  extension: 'geojson',
  mimeType: 'application/geo+json',
  crsChoices: ['wgs84', 'project'],
  canMergeLayers: true,
  write: (request) =>
    writeLayerFiles(request, 'geojson', (sink, layer) => {
      const members = { name: layer.name, crs: createCrsMember(request.crsCode) };
      return writeFeatureCollection(sink, members, (writeFeatures) =>
        layer.visitBatches((features) => writeFeatures(features.map(toGeoJsonFeature))),
      );
    }),
};
