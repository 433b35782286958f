import deburr from 'lodash/deburr';

import { AppError } from '@/domain/errors/AppError';
import type { AttributeColumn, AttributeValue } from '@/domain/features/types';
import type { NoticeLog } from '@/formats/notices';
import { formatAttributeText } from '@/formats/shared/attributeValues';
import { createDataView, encodeUtf8 } from '@/formats/shared/bytes';
import { createColumnNamer } from '@/formats/shared/uniqueNames';
import type { FileFeature } from '@/formats/types';
import type { ByteSink } from '@/platform/files';

import {
  DESCRIPTOR_BYTES,
  DESCRIPTOR_OFFSETS,
  DESCRIPTOR_TERMINATOR,
  HEADER_BYTES,
  HEADER_OFFSETS,
  MAX_NAME_BYTES,
} from './dbfLayout';

const DBASE_III_VERSION = 0x03;
const MAX_CELL_BYTES = 254;
const MAX_DECIMAL_COUNT = 15;
const MAX_UINT16 = 0xffff;
const SPACE = 0x20;
const END_OF_FILE = 0x1a;
const CELL_TERMINATOR = '\u0000';

const INITIAL_FORMATS = {
  text: { typeCode: 'C', byteCount: 1, decimalCount: 0 },
  integer: { typeCode: 'N', byteCount: 9, decimalCount: 0 },
  real: { typeCode: 'N', byteCount: 19, decimalCount: 3 },
  boolean: { typeCode: 'L', byteCount: 1, decimalCount: 0 },
  date: { typeCode: 'D', byteCount: 8, decimalCount: 0 },
};

/** The sizes grow with the values that the field receives. */
interface DbfField extends AttributeColumn {
  typeCode: string;
  byteCount: number;
  decimalCount: number;
}

export interface DbfBuilder {
  addRecords(features: FileFeature[]): void;
  /** Awaits `onChunk` after each batch of records. */
  writeTable(sink: ByteSink, losses: NoticeLog, onChunk: () => Promise<void>): Promise<void>;
}

function formatCell(value: AttributeValue | undefined, field: DbfField): string {
  if (field.type === 'boolean') {
    if (typeof value !== 'boolean') return '?';
    return value ? 'T' : 'F';
  }
  const text = formatAttributeText(value);
  if (field.type === 'text') {
    return text.includes(CELL_TERMINATOR) ? text.replaceAll(CELL_TERMINATOR, ' ') : text;
  }
  if (field.type === 'date') return text.replaceAll('-', '');
  const pointIndex = text.indexOf('.');
  if (pointIndex >= 0 && text.length - pointIndex - 1 > field.decimalCount) {
    field.decimalCount = Math.min(text.length - pointIndex - 1, MAX_DECIMAL_COUNT);
  }
  return text;
}

/** Encodes a batch in one call, as NUL-terminated cells, and widens the fields to fit them. */
function encodeCells(features: FileFeature[], fields: DbfField[]): Uint8Array {
  const cells: string[] = [];
  for (const feature of features) {
    for (const field of fields) cells.push(formatCell(feature.attributes[field.name], field));
  }
  const bytes = encodeUtf8(cells.join(CELL_TERMINATOR) + CELL_TERMINATOR);
  let startIndex = 0;
  while (startIndex < bytes.length) {
    for (const field of fields) {
      const cellBytes = bytes.indexOf(0, startIndex) - startIndex;
      if (cellBytes > field.byteCount) field.byteCount = Math.min(cellBytes, MAX_CELL_BYTES);
      startIndex += cellBytes + 1;
    }
  }
  return bytes;
}

function getRecordLength(fields: DbfField[]): number {
  return fields.reduce((length, field) => length + field.byteCount, 1);
}

function isUtf8Continuation(byte = 0): boolean {
  return (byte & 0xc0) === 0x80;
}

function padRecords(
  cells: Uint8Array,
  recordCount: number,
  fields: DbfField[],
  losses: NoticeLog,
): Uint8Array {
  const records = new Uint8Array(recordCount * getRecordLength(fields)).fill(SPACE);
  let startIndex = 0;
  let byteOffset = 0;
  while (startIndex < cells.length) {
    byteOffset += 1;
    for (const field of fields) {
      const terminatorIndex = cells.indexOf(0, startIndex);
      let cellBytes = terminatorIndex - startIndex;
      if (cellBytes > field.byteCount) {
        losses.addNotice('textTruncated', { text: field.name });
        cellBytes = field.byteCount;
        while (isUtf8Continuation(cells[startIndex + cellBytes])) cellBytes -= 1;
      }
      const targetIndex = byteOffset + (field.typeCode === 'N' ? field.byteCount - cellBytes : 0);
      for (let index = 0; index < cellBytes; index += 1) {
        records[targetIndex + index] = cells[startIndex + index] ?? SPACE;
      }
      byteOffset += field.byteCount;
      startIndex = terminatorIndex + 1;
    }
  }
  return records;
}

function encodeHeader(fields: DbfField[], recordCount: number, losses: NoticeLog): Uint8Array {
  const header = new Uint8Array(HEADER_BYTES + fields.length * DESCRIPTOR_BYTES + 1);
  const recordLength = getRecordLength(fields);
  if (header.length > MAX_UINT16 || recordLength > MAX_UINT16) {
    const message = `DBF fieldCount=${fields.length} with recordLength=${recordLength}`;
    throw new AppError('formats.errors.dbfTooWide', message);
  }
  const today = new Date();
  header.set([
    DBASE_III_VERSION,
    today.getFullYear() - 1900,
    today.getMonth() + 1,
    today.getDate(),
  ]);
  const view = createDataView(header);
  view.setUint32(HEADER_OFFSETS.recordCount, recordCount, true);
  view.setUint16(HEADER_OFFSETS.headerLength, header.length, true);
  view.setUint16(HEADER_OFFSETS.recordLength, recordLength, true);

  const nameColumn = createColumnNamer(
    losses,
    (name, suffix) =>
      (deburr(name).replace(/\W/g, '_') || 'field').slice(0, MAX_NAME_BYTES - suffix.length) +
      suffix,
  );
  fields.forEach((field, index) => {
    const name = nameColumn(field.name);
    const byteOffset = HEADER_BYTES + index * DESCRIPTOR_BYTES;
    header.set(encodeUtf8(name), byteOffset);
    header[byteOffset + DESCRIPTOR_OFFSETS.typeCode] = field.typeCode.charCodeAt(0);
    header[byteOffset + DESCRIPTOR_OFFSETS.byteCount] = field.byteCount;
    header[byteOffset + DESCRIPTOR_OFFSETS.decimalCount] = field.decimalCount;
  });
  header[header.length - 1] = DESCRIPTOR_TERMINATOR;
  return header;
}

/** Builds a UTF-8 table. The widths depend on every record, so the cells wait here, unpadded. */
export function createDbfBuilder(columns: AttributeColumn[]): DbfBuilder {
  // A table must have at least one field.
  const tableColumns = columns.length > 0 ? columns : [{ name: 'id', type: 'integer' } as const];
  const fields = tableColumns.map((column) => ({ ...column, ...INITIAL_FORMATS[column.type] }));
  const batches: { cells: Uint8Array; recordCount: number }[] = [];
  let totalRecordCount = 0;

  return {
    addRecords(features) {
      if (features.length === 0) return;
      batches.push({ cells: encodeCells(features, fields), recordCount: features.length });
      totalRecordCount += features.length;
    },
    async writeTable(sink, losses, onChunk) {
      await sink.writeBytes(encodeHeader(fields, totalRecordCount, losses));
      for (const { cells, recordCount } of batches) {
        await sink.writeBytes(padRecords(cells, recordCount, fields, losses));
        await onChunk();
      }
      await sink.writeBytes(Uint8Array.of(END_OF_FILE));
    },
  };
}
