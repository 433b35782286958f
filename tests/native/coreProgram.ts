import { defineHermesProgram } from '@dev/hermes/defineHermesProgram';

import { createMemoryFileStore } from '@dev/hermes/createMemoryFileStore';
import { ensureString } from 'ensure-string';
import { v5 as createNameUuid } from 'uuid';

import { getCrsTransform } from '@/domain/geodesy/transform';
import type { Coordinate } from '@/domain/geometry/types';
import { normalizeSearchText } from '@/domain/text/searchText';
import { COMMA_DIALECT } from '@/formats/csv/csvText';
import { createNoticeLog } from '@/formats/notices';
import { type ExportFormatId, FORMAT_WRITERS, getReader } from '@/formats/registry';
import type { FileFeature, WriteRequest } from '@/formats/types';
import { readCapabilities } from '@/formats/wms/wmsDocuments';
import { createCatalystDecoder } from '@/protocols/catalyst/catalystDecoder';
import { listNumericFields } from '@/protocols/gas/gasSentences';
import { formatBasicAuthorization } from '@/protocols/http/basicAuthorization';
import { createNmeaDecoder } from '@/protocols/nmea/nmeaDecoder';
import { createResponseReader } from '@/protocols/ntrip/responseReader';
import { parseSourceTable } from '@/protocols/ntrip/sourceTable';
import { createLocatorDecoder } from '@/protocols/radiodetection/locatorDecoder';
import { createTruPulseDecoder } from '@/protocols/truPulse/truPulseDecoder';
import { featureSchema, manifestSchema } from '@/services/archive/archiveSchemas';

type DecoderFactory = (onValue: (value: unknown) => void) => (bytes: Uint8Array) => void;

/** Returns an operation that lists the values that a decoder emits for `bytes`. */
function createDecodeOperation(createDecoder: DecoderFactory): (bytes: number[]) => unknown[] {
  return (bytes) => {
    const values: unknown[] = [];
    createDecoder((value) => values.push(value))(Uint8Array.from(bytes));
    return values;
  };
}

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
  decodeLocator: createDecodeOperation(createLocatorDecoder),
  decodeTruPulse: createDecodeOperation(createTruPulseDecoder),
  decodeCatalyst: createDecodeOperation(
    (onEpoch) => createCatalystDecoder(onEpoch, () => false).pushBytes,
  ),
  decodeSourceTable: createDecodeOperation((onMountpoint) =>
    createResponseReader({
      onResponse: () => undefined,
      onBody: (bytes) => parseSourceTable(ensureString(bytes)).forEach(onMountpoint),
    }),
  ),
  listNumericFields,
  formatBasicAuthorization,
  createDomainUuid: (name: string) => createNameUuid(name, createNameUuid.DNS),
  readCapabilities: (bytes: number[]) => readCapabilities(Uint8Array.from(bytes)),
  parseManifest: (manifest: unknown) => manifestSchema.parse(manifest),
  parseArchiveFeature: (feature: unknown) => featureSchema.parse(feature),
  writeAndRead,
  normalizeSearchText,
  decodeText: (bytes: number[]) => ensureString(Uint8Array.from(bytes)),
  projectToLambert93: (coordinate: Coordinate) =>
    getCrsTransform('EPSG:2154').fromWgs84(coordinate),
};

export type OperationName = keyof typeof operations;

defineHermesProgram(([name, argument]: [OperationName, never]) => operations[name](argument));
