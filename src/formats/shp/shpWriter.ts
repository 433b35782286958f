import uniq from 'lodash/uniq';

import { getCrs } from '@/domain/geodesy/crs';
import { formatEsriWkt } from '@/domain/geodesy/wkt';
import type { Geometry } from '@/domain/geometry/types';
import { copyBytes, writeText } from '@/formats/shared/bytes';
import { getZCoverage } from '@/formats/shared/heights';
import { createNameAllocator } from '@/formats/shared/uniqueNames';
import type { FormatWriter, OutputLayer, WriteRequest } from '@/formats/types';
import type { ByteSink } from '@/platform/files';

import { createDbfBuilder, type DbfBuilder } from './dbfWriter';
import { createShapeEncoder, type ShapeEncoder } from './shapeEncoder';
import { MULTIPOINT, POINT, POLYGON, POLYLINE } from './shpLayout';

/** A shapefile holds one kind of shape, so a mixed layer becomes several files. */
interface ShapeKind {
  baseType: number;
  nameSuffix: string;
}

const LINE_KIND = { baseType: POLYLINE, nameSuffix: '_line' };
const POLYGON_KIND = { baseType: POLYGON, nameSuffix: '_polygon' };
const SHAPE_KINDS: Record<Geometry['type'], ShapeKind> = {
  Point: { baseType: POINT, nameSuffix: '_point' },
  MultiPoint: { baseType: MULTIPOINT, nameSuffix: '_multipoint' },
  LineString: LINE_KIND,
  MultiLineString: LINE_KIND,
  Polygon: POLYGON_KIND,
  MultiPolygon: POLYGON_KIND,
};

interface EncodedRecords {
  encoder: ShapeEncoder;
  table: DbfBuilder;
  featureCounts: Record<ReturnType<typeof getZCoverage>, number>;
}

/** The shape type has Z when `forcesZ` is set or the first batch has one. */
async function writeRecords(
  sink: ByteSink,
  layer: OutputLayer,
  kind: ShapeKind,
  forcesZ: boolean,
): Promise<EncodedRecords> {
  const table = createDbfBuilder(layer.columns);
  const featureCounts = { none: 0, partial: 0, complete: 0 };
  let encoder: ShapeEncoder | undefined;
  await layer.visitBatches(async (batch) => {
    const features = batch.filter((feature) => SHAPE_KINDS[feature.geometry.type] === kind);
    if (features.length === 0) return;
    for (const feature of features) featureCounts[getZCoverage(feature.geometry)] += 1;
    encoder ??= createShapeEncoder(kind.baseType, forcesZ || featureCounts.none < features.length);
    table.addRecords(features);
    await sink.writeBytes(encoder.encodeRecords(features.map((feature) => feature.geometry)));
  });
  return { encoder: encoder ?? createShapeEncoder(kind.baseType, forcesZ), table, featureCounts };
}

async function writeShapefile(
  { files, crsCode, losses, onChunk }: WriteRequest,
  layer: OutputLayer,
  kind: ShapeKind,
  basePath: string,
): Promise<string[]> {
  // The header holds the length and the extent, so the records go to a file of their own first.
  const recordsPath = `${basePath}.records`;
  const writeRecordsFile = (forcesZ: boolean): Promise<EncodedRecords> =>
    files.writeFile(recordsPath, (sink) => writeRecords(sink, layer, kind, forcesZ));

  const firstPass = await writeRecordsFile(false);
  const { none, partial, complete } = firstPass.featureCounts;
  const hasZ = partial + complete > 0;
  const { encoder, table } =
    hasZ === firstPass.encoder.hasZ ? firstPass : await writeRecordsFile(true);
  if (hasZ && none + partial > 0)
    losses.addNotice('missingZ', { text: layer.name }, none + partial);

  const writerByExtension: Record<string, (sink: ByteSink) => Promise<void>> = {
    async shp(sink) {
      await sink.writeBytes(encoder.encodeHeader());
      await files.readFile(recordsPath, (source) => copyBytes(source, sink, onChunk));
    },
    async shx(sink) {
      for (const chunk of encoder.encodeIndex()) await sink.writeBytes(chunk);
    },
    dbf: (sink) => table.writeTable(sink, losses, onChunk),
    prj: (sink) => writeText(sink, formatEsriWkt(getCrs(crsCode))),
    cpg: (sink) => writeText(sink, 'UTF-8'),
  };
  for (const [extension, write] of Object.entries(writerByExtension)) {
    await files.writeFile(`${basePath}.${extension}`, write);
  }
  await files.deleteEntry(recordsPath);
  return Object.keys(writerByExtension).map((extension) => `${basePath}.${extension}`);
}

export const shpWriter: FormatWriter = {
  name: 'SHP',
  extension: 'shp',
  mimeType: 'application/vnd.shp',
  crsChoices: ['project'],
  canMergeLayers: false,
  async write(request) {
    const allocateName = createNameAllocator();
    const paths: string[] = [];
    for (const layer of request.layers) {
      const kinds = uniq(layer.geometryTypes.map((type) => SHAPE_KINDS[type]));
      for (const kind of kinds) {
        const name = allocateName(kinds.length > 1 ? layer.name + kind.nameSuffix : layer.name);
        const basePath = `${request.outputDirectory}/${name}`;
        paths.push(...(await writeShapefile(request, layer, kind, basePath)));
      }
    }
    return paths;
  },
};
