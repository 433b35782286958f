import { Inflate } from 'fflate';
import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';

import { assertFreeSpace, createDamagedFileError } from '@/formats/errors';
import { createDataView } from '@/formats/shared/bytes';
import type { ByteSource, FileStore } from '@/platform/files';

import { updateCrc32 } from './crc32';
import { listZipEntries, type ZipEntry } from './zipDirectory';

const LOCAL_HEADER_SIGNATURE = 0x0403_4b50;
const LOCAL_HEADER_BYTES = 30;
const LOCAL_HEADER_OFFSETS = { nameLength: 26, extraLength: 28 };
const STORED_CHUNK_BYTES = 256 * 1024;
// Deflate expands at most 1,032 times, so one chunk never exceeds 17 MB.
const DEFLATED_CHUNK_BYTES = 16 * 1024;

interface ExtractOptions {
  /** Defaults to every entry. */
  isEntryIncluded?: (name: string) => boolean;
  /** Sees the included entries before any is written, and may throw to refuse the archive. */
  validateEntry?: (entry: ZipEntry) => void;
  /** Awaited after each chunk, so that the caller can yield or cancel. */
  onProgress?: (fraction: number) => Promise<void>;
}

interface ExtractResult {
  /** The files that were written, relative to the output directory. */
  extractedNames: string[];
  /** Every file of the archive, included or not. */
  entryNames: string[];
}

async function readDataOffset(source: ByteSource, path: string, entry: ZipEntry): Promise<number> {
  const header = createDataView(await source.readBytes(entry.headerOffset, LOCAL_HEADER_BYTES));
  const isComplete = header.byteLength === LOCAL_HEADER_BYTES;
  if (!isComplete || header.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE) {
    throw createDamagedFileError(path, `no local header at headerOffset=${entry.headerOffset}`);
  }
  const variableBytes =
    header.getUint16(LOCAL_HEADER_OFFSETS.nameLength, true) +
    header.getUint16(LOCAL_HEADER_OFFSETS.extraLength, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER_BYTES + variableBytes;
  if (dataOffset + entry.compressedBytes > source.sizeBytes) {
    throw createDamagedFileError(path, `entry name=${entry.name} ends after the archive`);
  }
  return dataOffset;
}

function createInflater(path: string): (bytes: Uint8Array, isFinal: boolean) => Uint8Array[] {
  const chunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => chunks.push(chunk));
  return (bytes, isFinal) => {
    try {
      inflate.push(bytes, isFinal);
    } catch (error) {
      throw createDamagedFileError(path, 'invalid deflate stream', error);
    }
    return chunks.splice(0);
  };
}

/** Streams the content of an entry, and verifies its declared size and CRC-32. */
async function visitEntryChunks(
  source: ByteSource,
  path: string,
  entry: ZipEntry,
  visitChunk: (bytes: Uint8Array) => Promise<void>,
): Promise<void> {
  const dataOffset = await readDataOffset(source, path, entry);
  const chunkBytes = entry.isDeflated ? DEFLATED_CHUNK_BYTES : STORED_CHUNK_BYTES;
  const inflateChunk = entry.isDeflated ? createInflater(path) : null;
  let sizeBytes = 0;
  let crc = 0;

  for (let byteOffset = 0; byteOffset < entry.compressedBytes; byteOffset += chunkBytes) {
    const remainingBytes = entry.compressedBytes - byteOffset;
    const byteCount = Math.min(chunkBytes, remainingBytes);
    const bytes = await source.readBytes(dataOffset + byteOffset, byteCount);
    for (const chunk of inflateChunk?.(bytes, byteCount === remainingBytes) ?? [bytes]) {
      sizeBytes += chunk.length;
      if (sizeBytes > entry.sizeBytes) {
        throw createDamagedFileError(path, `${entry.name} exceeds sizeBytes=${entry.sizeBytes}`);
      }
      crc = updateCrc32(crc, chunk);
      await visitChunk(chunk);
    }
  }
  if (sizeBytes !== entry.sizeBytes || crc !== entry.crc) {
    throw createDamagedFileError(path, `${entry.name} has crc=${crc}, not ${entry.crc}`);
  }
}

/** Unpacks the archive at `path`. The caller deletes `outputDirectory`, also after a failure. */
export function extractZip(
  files: FileStore,
  path: string,
  outputDirectory: string,
  { isEntryIncluded = () => true, validateEntry = noop, onProgress }: ExtractOptions = {},
): Promise<ExtractResult> {
  return files.readFile(path, async (source) => {
    const allEntries = await listZipEntries(source, path);
    const entries = allEntries.filter((entry) => isEntryIncluded(entry.name));
    entries.forEach((entry) => validateEntry(entry));
    const totalBytes = sumBy(entries, (entry) => entry.sizeBytes);
    assertFreeSpace(totalBytes, await files.getFreeBytes());

    let writtenBytes = 0;
    for (const entry of entries) {
      await files.writeFile(`${outputDirectory}/${entry.name}`, (sink) =>
        visitEntryChunks(source, path, entry, async (chunk) => {
          await sink.writeBytes(chunk);
          writtenBytes += chunk.length;
          await onProgress?.(writtenBytes / Math.max(1, totalBytes));
        }),
      );
    }
    return {
      extractedNames: entries.map((entry) => entry.name),
      entryNames: allEntries.map((entry) => entry.name),
    };
  });
}
