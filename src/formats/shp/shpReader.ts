import { ensureString } from 'ensure-string';

import type { Geometry } from '@/domain/geometry/types';
import { assertFeatureLimit, createDamagedFileError } from '@/formats/errors';
import { getBaseName, getFileName, getParentDirectory } from '@/formats/shared/fileNames';
import type { FileFeature, FormatReader, ReadRequest, SourceLayer } from '@/formats/types';

import { type DbfTable, openDbfTable, parseCodePage } from './dbfReader';
import { decodeShape } from './decodeShape';
import { visitShapeRecords } from './shpRecords';

export const SIDECAR_EXTENSIONS = ['shx', 'dbf', 'prj', 'cpg'];

async function findSidecarPath(
  { files, path }: ReadRequest,
  extension: string,
): Promise<string | undefined> {
  const name = `${getBaseName(path)}.${extension}`.toLowerCase();
  const entries = await files.listDirectory(getParentDirectory(path));
  return entries.find((entry) => entry.name.toLowerCase() === name)?.path;
}

async function readSidecar(request: ReadRequest, extension: string): Promise<Uint8Array | null> {
  const path = await findSidecarPath(request, extension);
  return path === undefined ? null : request.files.readBytes(path);
}

async function readSidecarText(request: ReadRequest, extension: string): Promise<string> {
  return ensureString((await readSidecar(request, extension)) ?? '').trim();
}

function decodeRecord(
  record: DataView,
  featureNumber: number,
  request: ReadRequest,
): Geometry | null {
  try {
    return decodeShape(record, featureNumber, request.warnings);
  } catch (error) {
    throw createDamagedFileError(request.path, `invalid recordNumber=${featureNumber}`, error);
  }
}

async function readFeatures(request: ReadRequest, table: DbfTable | null): Promise<void> {
  const { files, path, warnings } = request;
  assertFeatureLimit(path, table?.recordCount ?? 0);
  const wkt = await readSidecarText(request, 'prj');
  const indexBytes = await readSidecar(request, 'shx');
  const layer: SourceLayer = {
    name: getBaseName(path),
    declaredCrs: wkt || null,
    columns: table?.columns ?? [],
  };
  let recordCount = 0;

  async function emitRecords(records: DataView[], fraction: number): Promise<void> {
    const attributeRows = await table?.readRecords(recordCount, records.length);
    const features: FileFeature[] = [];
    records.forEach((record, index) => {
      recordCount += 1;
      const attributes = attributeRows ? attributeRows[index] : {};
      if (!attributes) {
        warnings.addNotice('deletedRecord', { featureNumber: recordCount });
        return;
      }
      const geometry = decodeRecord(record, recordCount, request);
      if (geometry) features.push({ geometry, attributes });
    });
    await request.onBatch(layer, features, fraction);
  }

  await files.readFile(path, (source) => visitShapeRecords(source, path, indexBytes, emitRecords));
  if (!table) {
    warnings.addNotice('noAttributeTable', { text: getFileName(path) }, recordCount);
  } else if (table.recordCount !== recordCount) {
    throw createDamagedFileError(
      path,
      `${recordCount} shapes for ${table.recordCount} DBF records`,
    );
  }
}

export const shpReader: FormatReader = {
  name: 'SHP',
  extensions: ['shp'],
  maxSizeBytes: null,
  async read(request) {
    const dbfPath = await findSidecarPath(request, 'dbf');
    if (dbfPath === undefined) {
      await readFeatures(request, null);
      return {};
    }
    const codePage = await readSidecarText(request, 'cpg');
    const encoding = parseCodePage(codePage);
    if (codePage !== '' && encoding === undefined) {
      request.warnings.addNotice('unknownEncoding', { text: codePage });
    }
    await request.files.readFile(dbfPath, async (source) =>
      readFeatures(request, await openDbfTable(source, dbfPath, encoding)),
    );
    return {};
  },
};
