import { latin1toString } from '@exodus/bytes/single-byte.js';
import { ensureString } from 'ensure-string';
import memoize from 'lodash/memoize';

import type { AttributeColumn, Attributes, AttributeValue } from '@/domain/features/types';
import { createDamagedFileError } from '@/formats/errors';
import { isIsoDate } from '@/formats/shared/attributeValues';
import { createDataView } from '@/formats/shared/bytes';
import { decodeDosText } from '@/formats/shared/decodeDosText';
import { createNameAllocator } from '@/formats/shared/uniqueNames';
import type { ByteSource } from '@/platform/files';

import {
  DESCRIPTOR_BYTES,
  DESCRIPTOR_OFFSETS,
  DESCRIPTOR_TERMINATOR,
  HEADER_BYTES,
  HEADER_OFFSETS,
  MAX_NAME_BYTES,
} from './dbfLayout';

const NON_ASCII_PATTERN = /[\u0080-\u00ff]/;
const DOS_ENCODING = 'dos';
/** The language driver ids of the header for code pages 437 and 850: international, then French. */
const DOS_LANGUAGE_DRIVER_IDS = [0x01, 0x02, 0x0d, 0x0e];

interface DbfField {
  column: AttributeColumn;
  /** `C` text, `N` or `F` number, `L` boolean, `D` date, `I` 32-bit integer. */
  typeCode: string;
  byteOffset: number;
  byteCount: number;
}

export interface DbfTable {
  columns: AttributeColumn[];
  recordCount: number;
  /** A record that is marked as deleted is `null`. */
  readRecords(firstIndex: number, count: number): Promise<(Attributes | null)[]>;
}

/** Converts the text of a `.cpg` file to an encoding name, or `undefined` if it is unknown. */
export function parseCodePage(text: string): string | undefined {
  const name = text.toLowerCase().replace(/[^a-z0-9]/g, '');
  if (name === 'utf8' || name === '65001') return 'utf-8';
  if (name === 'latin1') return 'windows-1252';
  if (/^(oem|(cp|ibm|oem)?(437|850))$/.test(name)) return DOS_ENCODING;
  const windowsNumber = /^(?:ansi|cp|windows)?(125[0-8])$/.exec(name)?.[1];
  if (windowsNumber) return `windows-${windowsNumber}`;
  const isoNumber = /^(?:iso)?8859([1-9]|1[03-5])$/.exec(name)?.[1];
  return isoNumber && `iso-8859-${isoNumber}`;
}

function decodeText(bytes: Uint8Array, encoding: string | undefined): string {
  return encoding === DOS_ENCODING ? decodeDosText(bytes) : ensureString(bytes, { encoding });
}

function getColumnType(typeCode: string, decimalCount: number): AttributeColumn['type'] {
  if (typeCode === 'I' || (typeCode === 'N' && decimalCount === 0)) return 'integer';
  if (typeCode === 'N' || typeCode === 'F') return 'real';
  if (typeCode === 'L') return 'boolean';
  return typeCode === 'D' ? 'date' : 'text';
}

function removePadding(text: string): string {
  const nulIndex = text.indexOf('\u0000');
  return (nulIndex < 0 ? text : text.slice(0, nulIndex)).trim();
}

function parseFields(descriptors: Uint8Array, encoding: string | undefined): DbfField[] {
  const allocateName = createNameAllocator();
  const fields: DbfField[] = [];
  // The deletion flag comes before the first field.
  let byteOffset = 1;
  for (let index = 0; index + DESCRIPTOR_BYTES <= descriptors.length; index += DESCRIPTOR_BYTES) {
    const descriptor = createDataView(descriptors.subarray(index));
    if (descriptor.getUint8(0) === DESCRIPTOR_TERMINATOR) break;
    const nameBytes = descriptors.subarray(index, index + MAX_NAME_BYTES + 1);
    const name = allocateName(removePadding(decodeText(nameBytes, encoding)) || 'field');
    const typeCode = String.fromCharCode(descriptor.getUint8(DESCRIPTOR_OFFSETS.typeCode));
    const byteCount = descriptor.getUint8(DESCRIPTOR_OFFSETS.byteCount);
    const type = getColumnType(typeCode, descriptor.getUint8(DESCRIPTOR_OFFSETS.decimalCount));
    fields.push({ column: { name, type }, typeCode, byteOffset, byteCount });
    byteOffset += byteCount;
  }
  return fields;
}

function parseNumber(text: string, column: AttributeColumn): AttributeValue {
  const value = Number(text.replace(',', '.'));
  // Writers fill a null or overflowing number with asterisks.
  if (!Number.isFinite(value)) return null;
  if (column.type === 'real' || Number.isSafeInteger(value)) return value;
  // An identifier of 16 digits or more would lose its last digits as a number.
  column.type = Number.isInteger(value) ? 'text' : 'real';
  return column.type === 'text' ? text : value;
}

function parseValue(text: string, field: DbfField): AttributeValue {
  if (text === '') return null;
  switch (field.typeCode) {
    case 'N':
    case 'F':
      return parseNumber(text, field.column);
    case 'L':
      return text === '?' ? null : 'TtYy'.includes(text);
    case 'D': {
      const date = `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}`;
      return isIsoDate(date) ? date : null;
    }
    default:
      return text;
  }
}

function parseRecords(
  bytes: Uint8Array,
  recordLength: number,
  fields: DbfField[],
  encoding: string | undefined,
): (Attributes | null)[] {
  // One character for each byte, so that only the cells with non-ASCII bytes need a decoder.
  const byteText = latin1toString(bytes);
  // Values repeat, and decoding one costs more than parsing a whole record.
  const decodeCell = memoize((cellText: string, startIndex: number) =>
    removePadding(decodeText(bytes.subarray(startIndex, startIndex + cellText.length), encoding)),
  );

  function readValue(field: DbfField, startIndex: number): AttributeValue {
    if (field.typeCode === 'I' && field.byteCount === 4) {
      return createDataView(bytes).getInt32(startIndex, true);
    }
    const cellText = byteText.slice(startIndex, startIndex + field.byteCount);
    const text = removePadding(cellText);
    const isEncoded = field.typeCode === 'C' && NON_ASCII_PATTERN.test(text);
    return parseValue(isEncoded ? decodeCell(cellText, startIndex) : text, field);
  }

  const records: (Attributes | null)[] = [];
  for (let recordOffset = 0; recordOffset < bytes.length; recordOffset += recordLength) {
    const attributes: Attributes = {};
    for (const field of fields) {
      attributes[field.column.name] = readValue(field, recordOffset + field.byteOffset);
    }
    records.push(byteText[recordOffset] === '*' ? null : attributes);
  }
  return records;
}

/** The table is valid while `source` is open. */
export async function openDbfTable(
  source: ByteSource,
  path: string,
  cpgEncoding: string | undefined,
): Promise<DbfTable> {
  if (source.sizeBytes < HEADER_BYTES) {
    throw createDamagedFileError(path, `sizeBytes=${source.sizeBytes} is shorter than a header`);
  }
  const header = createDataView(await source.readBytes(0, HEADER_BYTES));
  const recordCount = header.getUint32(HEADER_OFFSETS.recordCount, true);
  const headerLength = header.getUint16(HEADER_OFFSETS.headerLength, true);
  const recordLength = header.getUint16(HEADER_OFFSETS.recordLength, true);
  const isDosTable = DOS_LANGUAGE_DRIVER_IDS.includes(
    header.getUint8(HEADER_OFFSETS.languageDriver),
  );
  const encoding = cpgEncoding ?? (isDosTable ? DOS_ENCODING : undefined);
  const descriptors = (await source.readBytes(0, headerLength)).subarray(HEADER_BYTES);
  const fields = parseFields(descriptors, encoding);

  const usedLength = fields.reduce((length, field) => length + field.byteCount, 1);
  const isTruncated = headerLength + recordCount * recordLength > source.sizeBytes;
  if (headerLength < HEADER_BYTES || usedLength > recordLength || isTruncated) {
    const detail = `headerLength=${headerLength}, recordCount=${recordCount}, recordLength=${recordLength}`;
    throw createDamagedFileError(path, detail);
  }
  return {
    columns: fields.map((field) => field.column),
    recordCount,
    async readRecords(firstIndex, count) {
      if (firstIndex + count > recordCount) {
        throw createDamagedFileError(path, `recordCount=${recordCount} is below the shape count`);
      }
      const byteOffset = headerLength + firstIndex * recordLength;
      const bytes = await source.readBytes(byteOffset, count * recordLength);
      return parseRecords(bytes, recordLength, fields, encoding);
    },
  };
}
