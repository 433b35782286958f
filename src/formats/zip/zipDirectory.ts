import { ensureString } from 'ensure-string';
import times from 'lodash/times';

import { AppError } from '@/domain/errors/AppError';
import { createDamagedFileError } from '@/formats/errors';
import { createDataView } from '@/formats/shared/bytes';
import { decodeDosText } from '@/formats/shared/decodeDosText';
import { getFileName } from '@/formats/shared/fileNames';
import type { ByteSource } from '@/platform/files';

// Record layouts: PKWARE APPNOTE.TXT, sections 4.3.12 to 4.3.16, 4.5.3 and appendix D.
const END_RECORD_SIGNATURE = 0x0605_4b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ENTRY_SIGNATURE = 0x0201_4b50;
const ENTRY_HEADER_BYTES = 46;
const ZIP64_MARKER = 0xffff_ffff;
const ZIP64_END_RECORD_SIGNATURE = 0x0606_4b50;
/** The ZIP64 end record and its locator, which precede the end record. */
const ZIP64_END_BYTES = 56 + 20;
const ZIP64_FIELD_ID = 1;
const DOS_HOST_SYSTEM = 0;
const UTF8_FLAG = 0x800;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

const END_RECORD_OFFSETS = { directoryBytes: 12, directoryOffset: 16 };
const ZIP64_END_RECORD_OFFSETS = { directoryBytes: 40, directoryOffset: 48 };
const ENTRY_OFFSETS = {
  hostSystem: 5,
  flags: 8,
  method: 10,
  crc: 16,
  compressedBytes: 20,
  sizeBytes: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};

export interface ZipEntry {
  /** A relative path with `/` separators and no `..` segment. */
  name: string;
  sizeBytes: number;
  compressedBytes: number;
  isDeflated: boolean;
  crc: number;
  headerOffset: number;
}

function createUnsupportedError(path: string, detail: string): AppError {
  return new AppError('formats.errors.zipUnsupported', detail, { fileName: getFileName(path) });
}

function getUint64(view: DataView, byteOffset: number): number {
  return view.getUint32(byteOffset, true) + 2 ** 32 * view.getUint32(byteOffset + 4, true);
}

/** Cloud drives write ZIP64 records whatever the size of the archive. */
function locateDirectory(
  tail: DataView,
  recordOffset: number,
): { directoryBytes: number; directoryOffset: number } {
  const zip64Offset = recordOffset - ZIP64_END_BYTES;
  const isZip64 =
    zip64Offset >= 0 && tail.getUint32(zip64Offset, true) === ZIP64_END_RECORD_SIGNATURE;
  return isZip64
    ? {
        directoryBytes: getUint64(tail, zip64Offset + ZIP64_END_RECORD_OFFSETS.directoryBytes),
        directoryOffset: getUint64(tail, zip64Offset + ZIP64_END_RECORD_OFFSETS.directoryOffset),
      }
    : {
        directoryBytes: tail.getUint32(recordOffset + END_RECORD_OFFSETS.directoryBytes, true),
        directoryOffset: tail.getUint32(recordOffset + END_RECORD_OFFSETS.directoryOffset, true),
      };
}

/** Returns the 64-bit values that replace each `ZIP64_MARKER` of an entry, in order. */
function listZip64Values(extraFields: Uint8Array): number[] {
  const view = createDataView(extraFields);
  for (let byteOffset = 0; byteOffset + 4 <= extraFields.length;) {
    const endOffset = byteOffset + 4 + view.getUint16(byteOffset + 2, true);
    if (view.getUint16(byteOffset, true) === ZIP64_FIELD_ID) {
      const field = createDataView(extraFields.subarray(byteOffset + 4, endOffset));
      return times(Math.floor(field.byteLength / 8), (index) => getUint64(field, 8 * index));
    }
    byteOffset = endOffset;
  }
  return [];
}

/** The Windows file manager writes names in the DOS code page. */
function decodeName(header: DataView, nameBytes: Uint8Array): string {
  const isDosName =
    header.getUint8(ENTRY_OFFSETS.hostSystem) === DOS_HOST_SYSTEM &&
    !(header.getUint16(ENTRY_OFFSETS.flags, true) & UTF8_FLAG);
  return isDosName ? decodeDosText(nameBytes) : ensureString(nameBytes);
}

async function readCentralDirectory(source: ByteSource, path: string): Promise<Uint8Array> {
  const tailBytes = Math.min(source.sizeBytes, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const tail = createDataView(await source.readBytes(source.sizeBytes - tailBytes, tailBytes));
  let recordOffset = tailBytes - END_RECORD_BYTES;
  while (recordOffset >= 0 && tail.getUint32(recordOffset, true) !== END_RECORD_SIGNATURE) {
    recordOffset -= 1;
  }
  if (recordOffset < 0) {
    throw createDamagedFileError(path, 'no end of central directory record');
  }
  const { directoryBytes, directoryOffset } = locateDirectory(tail, recordOffset);
  if (directoryOffset + directoryBytes > source.sizeBytes) {
    throw createDamagedFileError(path, `directoryOffset=${directoryOffset} is out of range`);
  }
  return source.readBytes(directoryOffset, directoryBytes);
}

function toRelativeName(storedName: string, path: string): string {
  const segments = storedName.split(/[/\\]/);
  if (/^([/\\]|[a-z]:)|\u0000/i.test(storedName) || segments.includes('..')) {
    const message = `Entry name=${storedName} escapes the output directory`;
    throw new AppError('formats.errors.zipUnsafe', message, { fileName: getFileName(path) });
  }
  const name = segments.filter((segment) => segment !== '' && segment !== '.').join('/');
  if (name === '') {
    throw createDamagedFileError(path, `entry name=${storedName} names no file`);
  }
  return name;
}

function parseEntry(
  header: DataView,
  storedName: string,
  zip64Values: number[],
  path: string,
): ZipEntry {
  function takeValue(byteOffset: number): number {
    const value = header.getUint32(byteOffset, true);
    return value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value;
  }
  const flags = header.getUint16(ENTRY_OFFSETS.flags, true);
  const method = header.getUint16(ENTRY_OFFSETS.method, true);
  const isKnownMethod = method === STORED_METHOD || method === DEFLATE_METHOD;
  if (flags & ENCRYPTED_FLAG || !isKnownMethod) {
    throw createUnsupportedError(path, `flags=${flags}, method=${method}`);
  }
  return {
    name: toRelativeName(storedName, path),
    sizeBytes: takeValue(ENTRY_OFFSETS.sizeBytes),
    compressedBytes: takeValue(ENTRY_OFFSETS.compressedBytes),
    isDeflated: method === DEFLATE_METHOD,
    crc: header.getInt32(ENTRY_OFFSETS.crc, true),
    headerOffset: takeValue(ENTRY_OFFSETS.headerOffset),
  };
}

/**
 * Lists the files of an archive; `path` names it in errors. fflate's streaming reader ignores the
 * central directory, so it detects neither a truncated archive nor the end of a stored entry.
 */
export async function listZipEntries(source: ByteSource, path: string): Promise<ZipEntry[]> {
  const directory = await readCentralDirectory(source, path);
  const entries: ZipEntry[] = [];
  let byteOffset = 0;
  while (byteOffset < directory.length) {
    const header = createDataView(directory.subarray(byteOffset));
    if (header.byteLength < ENTRY_HEADER_BYTES || header.getUint32(0, true) !== ENTRY_SIGNATURE) {
      throw createDamagedFileError(path, `no directory entry at byteOffset=${byteOffset}`);
    }
    const nameOffset = byteOffset + ENTRY_HEADER_BYTES;
    const nameEndOffset = nameOffset + header.getUint16(ENTRY_OFFSETS.nameLength, true);
    const extraEndOffset = nameEndOffset + header.getUint16(ENTRY_OFFSETS.extraLength, true);
    const storedName = decodeName(header, directory.subarray(nameOffset, nameEndOffset));
    const isDirectory = /[/\\]$/.test(storedName);
    if (!isDirectory) {
      const zip64Values = listZip64Values(directory.subarray(nameEndOffset, extraEndOffset));
      entries.push(parseEntry(header, storedName, zip64Values, path));
    }
    byteOffset = extraEndOffset + header.getUint16(ENTRY_OFFSETS.commentLength, true);
  }
  return entries;
}
