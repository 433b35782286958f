import type { AttributeValue } from '@/domain/features/types';
import { WGS84_CRS_CODE } from '@/domain/geodesy/crsCatalogue';
import type { Geometry } from '@/domain/geometry/types';
import { writeText } from '@/formats/shared/bytes';
import { resolveHasZ } from '@/formats/shared/heights';
import { createColumnNamer } from '@/formats/shared/uniqueNames';
import { writeLayerFiles } from '@/formats/shared/writeLayerFiles';
import type { FormatWriter, OutputLayer, WriteRequest } from '@/formats/types';
import type { ByteSink } from '@/platform/files';

import { BYTE_ORDER_MARK, formatCsvRow } from './csvText';
import { formatWkt } from './wkt';

function listHeaders(layer: OutputLayer, hasOnlyPoints: boolean, request: WriteRequest): string[] {
  const isGeographic = request.crsCode === WGS84_CRS_CODE;
  const pointHeaders = isGeographic ? ['Longitude', 'Latitude', 'Z'] : ['X', 'Y', 'Z'];
  const geometryHeaders = hasOnlyPoints ? pointHeaders : ['WKT'];
  return [...geometryHeaders, ...layer.columns.map((column) => column.name)].map(
    createColumnNamer(request.losses),
  );
}

async function writeTable(
  sink: ByteSink,
  layer: OutputLayer,
  request: WriteRequest,
): Promise<void> {
  const { losses, options } = request;
  const hasOnlyPoints = layer.geometryTypes.every((type) => type === 'Point');

  function listGeometryValues(geometry: Geometry): (AttributeValue | undefined)[] {
    if (hasOnlyPoints && geometry.type === 'Point') {
      return [geometry.coordinates[0], geometry.coordinates[1], geometry.coordinates[2]];
    }
    return [formatWkt(geometry, resolveHasZ(geometry, layer, losses))];
  }

  const headers = listHeaders(layer, hasOnlyPoints, request);
  await writeText(sink, BYTE_ORDER_MARK + formatCsvRow(headers, options.csvDialect, losses));
  await layer.visitBatches((features) => {
    const lines = features.map((feature) => {
      const values = listGeometryValues(feature.geometry);
      for (const column of layer.columns) values.push(feature.attributes[column.name]);
      return formatCsvRow(values, options.csvDialect, losses);
    });
    return writeText(sink, lines.join(''));
  });
}

export const csvWriter: FormatWriter = {
  name: 'CSV',
  extension: 'csv',
  mimeType: 'text/csv',
  crsChoices: ['project'],
  canMergeLayers: true,
  write: (request) =>
    writeLayerFiles(request, 'csv', (sink, layer) => writeTable(sink, layer, request)),
};
