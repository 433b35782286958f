import { defineHermesProgram } from '@dev/hermes/defineHermesProgram';

import { createMemoryFileStore } from '@dev/hermes/createMemoryFileStore';
import { ensureString } from 'ensure-string';

import { getCrsTransform } from '@/domain/geodesy/transform';
import type { Coordinate } from '@/domain/geometry/types';
import { normalizeSearchText } from '@/domain/text/searchText';
import { COMMA_DIALECT } from '@/formats/csv/csvText';
import { createNoticeLog } from '@/formats/notices';
import { type ExportFormatId, FORMAT_WRITERS, getReader } from '@/formats/registry';
import type { FileFeature, WriteRequest } from '@/formats/types';
import { createNmeaDecoder } from '@/protocols/nmea/nmeaDecoder';

function decodeNmea(text: string): unknown[] {
  const epochs: unknown[] = [];
  const decoder = createNmeaDecoder((epoch) => epochs.push(epoch));
  decoder.pushBytes(new TextEncoder().encode(text));
  decoder.flush();
  return epochs;
}

function createWriteRequest(feature: FileFeature): WriteRequest {
  return {
    files: createMemoryFileStore(),
    sql: {
      appDatabasePath: '',
      openDatabase: () => Promise.reject(new Error('The VM has no SQLite')),
    },
    outputDirectory: 'output',
    baseName: 'valves',
    layers: [
      {
        name: 'valves',
        color: '#000000',
        geometryTypes: [feature.geometry.type],
        columns: [{ name: 'label', type: 'text' }],
        labelColumnName: null,
        visitBatches: (visitBatch) => visitBatch([feature]),
      },
    ],
    crsCode: 'EPSG:2154',
    options: { csvDialect: COMMA_DIALECT },
    losses: createNoticeLog(),
    onChunk: async () => undefined,
  };
}

async function writeAndRead([formatId, feature]: [ExportFormatId, FileFeature]): Promise<
  FileFeature[]
> {
  const writer = FORMAT_WRITERS[formatId];
  const request = createWriteRequest(feature);
  await writer.write(request);
  const path = `output/valves.${writer.extension}`;
  const features: FileFeature[] = [];
  await getReader(path).read({
    ...request,
    path,
    options: {},
    warnings: createNoticeLog(),
    onBatch: async (_layer, batch) => void features.push(...batch),
  });
  return features;
}

const operations = {
  decodeNmea,
  writeAndRead,
  normalizeSearchText,
  decodeText: (bytes: number[]) => ensureString(Uint8Array.from(bytes)),
  projectToLambert93: (coordinate: Coordinate) =>
    getCrsTransform('EPSG:2154').fromWgs84(coordinate),
};

export type OperationName = keyof typeof operations;

defineHermesProgram(([name, argument]: [OperationName, never]) => operations[name](argument));
