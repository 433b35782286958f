import { AppError } from '@/domain/errors/AppError';
import { assertFeatureLimit, createDamagedFileError } from '@/formats/errors';
import { MAX_TEXT_FILE_BYTES } from '@/formats/limits';
import { getBaseName, getExtension, getFileName } from '@/formats/shared/fileNames';
import { readTextChunk, visitTextChunks } from '@/formats/shared/textChunks';
import type { FormatReader, ReadQuestions, ReadRequest } from '@/formats/types';
import type { ByteSource } from '@/platform/files';

import { createExpansionCounter, expandEntity } from './blockExpansion';
import { createDrawingReader, findInsertedBlock } from './drawing';
import { createFeatureAssembler } from './featureAssembler';
import { COMMON_CODES } from './groupCodes';
import { createRecordParser } from './recordParser';
import { getNumber, getText } from './records';

const ENTITIES_PER_BATCH = 250;

/** By `$INSUNITS`. Metres and "unitless" need no question. */
const DECLARED_UNITS: Record<number, ReadQuestions['declaredUnit']> = {
  1: { symbol: 'in', metresPerUnit: 0.0254 },
  2: { symbol: 'ft', metresPerUnit: 0.3048 },
  3: { symbol: 'mi', metresPerUnit: 1609.344 },
  4: { symbol: 'mm', metresPerUnit: 0.001 },
  5: { symbol: 'cm', metresPerUnit: 0.01 },
  7: { symbol: 'km', metresPerUnit: 1000 },
  10: { symbol: 'yd', metresPerUnit: 0.9144 },
  14: { symbol: 'dm', metresPerUnit: 0.1 },
  21: { symbol: 'US ft', metresPerUnit: 1200 / 3937 },
};

function assertTextDxf(path: string, headText: string): void {
  const fileName = getFileName(path);
  if (getExtension(path) === 'dwg' || /^AC10\d\d/.test(headText)) {
    throw new AppError('formats.errors.dwg', `path=${path} is a DWG file`, { fileName });
  }
  if (headText.startsWith('AutoCAD Binary DXF')) {
    throw new AppError('formats.errors.binaryDxf', `path=${path} is a binary DXF`, { fileName });
  }
}

/**
 * DXF 2007 (AC1021) and later is UTF-8 whatever its header says. Windows-1252 is not passed on
 * either: it is the default of many programs that write UTF-8.
 */
function findDeclaredEncoding(headText: string): string | undefined {
  const version = /\$ACADVER\s+1\s+(AC\d+)/.exec(headText)?.[1] ?? '';
  const codePage = /\$DWGCODEPAGE\s+3\s+ANSI_(874|125[013-8])/i.exec(headText)?.[1];
  return codePage && version < 'AC1021' ? `windows-${codePage}` : undefined;
}

async function readDrawing(
  source: ByteSource,
  { path, warnings, onBatch }: ReadRequest,
): Promise<ReadQuestions> {
  const { text: headText } = await readTextChunk(source, 0);
  assertTextDxf(path, headText);
  if (source.sizeBytes === 0) {
    throw createDamagedFileError(path, 'sizeBytes=0');
  }

  const layer = { name: getBaseName(path), declaredCrs: null };
  const parser = createRecordParser(path);
  const { drawing, readRecords } = createDrawingReader();
  const countExpandedEntities = createExpansionCounter(drawing, path);
  const assembler = createFeatureAssembler(warnings);
  let entityCount = 0;

  async function readChunk(text: string, fraction: number): Promise<void> {
    for (const entity of readRecords(parser.pushText(text, fraction === 1))) {
      if (getNumber(entity, COMMON_CODES.paperSpace) === 1) {
        warnings.addNotice('paperSpace');
        continue;
      }
      if (findInsertedBlock(drawing, entity)?.isExternal) {
        warnings.addNotice('externalReference', { text: getText(entity, COMMON_CODES.name) });
        continue;
      }
      assertFeatureLimit(path, entityCount + countExpandedEntities(entity));
      for (const placedEntity of expandEntity(drawing, entity)) {
        assembler.addEntity(placedEntity);
        entityCount += 1;
        if (entityCount % ENTITIES_PER_BATCH === 0) {
          await onBatch(layer, assembler.takeFeatures(false), fraction);
        }
      }
    }
    await onBatch(layer, assembler.takeFeatures(fraction === 1), fraction);
  }

  await visitTextChunks(source, readChunk, findDeclaredEncoding(headText));
  return { declaredUnit: DECLARED_UNITS[drawing.unitCode] };
}

export const dxfReader: FormatReader = {
  name: 'DXF',
  // It takes DWG files only to say how to convert them.
  extensions: ['dxf', 'dwg'],
  maxSizeBytes: MAX_TEXT_FILE_BYTES,
  featurePattern: /\n *0\r?\n(?:POINT|LINE|LWPOLYLINE|TEXT|INSERT|ARC|CIRCLE|3DFACE)\b/,
  read: (request) => request.files.readFile(request.path, (source) => readDrawing(source, request)),
};
