import { ensureString } from 'ensure-string';

import { AppError } from '@/domain/errors/AppError';
import { createDamagedFileError } from '@/formats/errors';
import { createDataView } from '@/formats/shared/bytes';
import { getFileName } from '@/formats/shared/fileNames';
import type { ByteSource } from '@/platform/files';

// Record layouts: PKWARE APPNOTE.TXT, sections 4.3.12 and 4.3.16.
const END_RECORD_SIGNATURE = 0x0605_4b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ENTRY_SIGNATURE = 0x0201_4b50;
const ENTRY_HEADER_BYTES = 46;
const ZIP64_MARKER = 0xffff_ffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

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
  const directoryBytes = tail.getUint32(recordOffset + 12, true);
  const directoryOffset = tail.getUint32(recordOffset + 16, true);
  if (directoryOffset === ZIP64_MARKER) {
    throw createUnsupportedError(path, 'The central directory offset needs ZIP64');
  }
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

function parseEntry(header: DataView, storedName: string, path: string): ZipEntry {
  const flags = header.getUint16(8, true);
  const method = header.getUint16(10, true);
  const sizeBytes = header.getUint32(24, true);
  const isKnownMethod = method === STORED_METHOD || method === DEFLATE_METHOD;
  if (flags & ENCRYPTED_FLAG || !isKnownMethod || sizeBytes === ZIP64_MARKER) {
    throw createUnsupportedError(path, `flags=${flags}, method=${method}, sizeBytes=${sizeBytes}`);
  }
  return {
    name: toRelativeName(storedName, path),
    sizeBytes,
    compressedBytes: header.getUint32(20, true),
    isDeflated: method === DEFLATE_METHOD,
    crc: header.getInt32(16, true),
    headerOffset: header.getUint32(42, true),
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
    const nameEndOffset = nameOffset + header.getUint16(28, true);
    const storedName = ensureString(directory.subarray(nameOffset, nameEndOffset));
    const isDirectory = /[/\\]$/.test(storedName);
    if (!isDirectory) {
      entries.push(parseEntry(header, storedName, path));
    }
    byteOffset = nameEndOffset + header.getUint16(30, true) + header.getUint16(32, true);
  }
  return entries;
}
