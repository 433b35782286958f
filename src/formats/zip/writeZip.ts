import { Zip, ZipDeflate, type ZipInputFile } from 'fflate';

import { AppError } from '@/domain/errors/AppError';
import { copyBytes } from '@/formats/shared/bytes';
import { getExtension } from '@/formats/shared/fileNames';
import type { ByteSink, ByteSource } from '@/platform/files';

import { updateCrc32 } from './crc32';

// The limits of ZIP without its 64-bit extension.
const MAX_ARCHIVE_BYTES = 0xffff_fffe;
const MAX_ENTRY_COUNT = 0xffff;

// Deflate runs at 1.6 MB/s on Hermes, so larger files are stored.
const MAX_DEFLATED_BYTES = 100_000;
const COMPRESSED_EXTENSIONS = ['jpg', 'jpeg', 'png'];

// Info-ZIP garbles the accented names of an entry from the default host system, DOS.
const UNIX_HOST_SYSTEM = 3;
const REGULAR_FILE_ATTRIBUTES = 0o100_644 << 16;

export interface ZipWriter {
  /** Streams an uncompressed entry. Await each entry before adding the next. */
  addEntry(name: string, write: (sink: ByteSink) => Promise<void>): Promise<void>;
  /** Copies a file, deflated if it is small and not an image. Awaits `onChunk` after each chunk. */
  addFile(
    name: string,
    source: ByteSource,
    onChunk?: (byteCount: number) => Promise<void>,
  ): Promise<void>;
}

/** `writeZip` checks this as it writes. Call it beforehand to refuse an archive at once. */
export function assertZipLimits(entryCount: number, sizeBytes: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    const message = `entryCount=${entryCount} exceeds ${MAX_ENTRY_COUNT}`;
    throw new AppError('formats.errors.zipTooManyEntries', message);
  }
  if (sizeBytes > MAX_ARCHIVE_BYTES) {
    const message = `sizeBytes=${sizeBytes} exceeds ${MAX_ARCHIVE_BYTES}`;
    throw new AppError('formats.errors.zipTooLarge', message);
  }
}

interface EntryStream extends ZipInputFile {
  push(bytes: Uint8Array, isFinal?: boolean): void;
}

/** Replaces fflate's `ZipPassThrough`, for the faster checksum. */
function createStoredEntry(filename: string): EntryStream {
  return {
    filename,
    compression: 0,
    size: 0,
    crc: 0,
    push(bytes, isFinal = false) {
      this.size += bytes.length;
      this.crc = updateCrc32(this.crc, bytes);
      this.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, isFinal);
    },
  };
}

/** Streams a ZIP archive to `sink`, holding one chunk in memory at a time. */
export async function writeZip(
  sink: ByteSink,
  addEntries: (writer: ZipWriter) => Promise<void>,
): Promise<void> {
  const pendingChunks: Uint8Array[] = [];
  let entryCount = 0;
  let sizeBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      sizeBytes += chunk.length;
      assertZipLimits(entryCount, sizeBytes);
      if (chunk.length > 0) await sink.writeBytes(chunk);
    }
  }

  async function writeEntry(
    entry: EntryStream,
    write: (entrySink: ByteSink) => Promise<void>,
  ): Promise<void> {
    entryCount += 1;
    entry.os = UNIX_HOST_SYSTEM;
    entry.attrs = REGULAR_FILE_ATTRIBUTES;
    zip.add(entry);
    await write({
      writeBytes(bytes) {
        entry.push(bytes);
        return flushChunks();
      },
    });
    entry.push(new Uint8Array(0), true);
    await flushChunks();
  }

  await addEntries({
    addEntry: (name, write) => writeEntry(createStoredEntry(name), write),
    addFile(name, source, onChunk) {
      const isStored =
        source.sizeBytes > MAX_DEFLATED_BYTES || COMPRESSED_EXTENSIONS.includes(getExtension(name));
      const entry = isStored ? createStoredEntry(name) : new ZipDeflate(name);
      return writeEntry(entry, (entrySink) => copyBytes(source, entrySink, onChunk));
    },
  });
  zip.end();
  await flushChunks();
}
