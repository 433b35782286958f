import { createDamagedFileError } from '@/formats/errors';
import { createDataView } from '@/formats/shared/bytes';
import type { ByteSource } from '@/platform/files';

import {
  FILE_CODE,
  FILE_HEADER_BYTES,
  FILE_HEADER_OFFSETS,
  RECORD_HEADER_BYTES,
  WORD_BYTES,
} from './shpLayout';

const BLOCK_BYTES = 128 * 1024;
const MAX_BATCH_SIZE = 250;

/** Returns the length that the header of a `.shp` or `.shx` file declares, or `null`. */
function parseFileLength(header: DataView, sizeBytes: number): number | null {
  if (header.byteLength < FILE_HEADER_BYTES || header.getUint32(0) !== FILE_CODE) return null;
  const lengthBytes = header.getUint32(FILE_HEADER_OFFSETS.length) * WORD_BYTES;
  return lengthBytes >= FILE_HEADER_BYTES && lengthBytes <= sizeBytes ? lengthBytes : null;
}

/** Returns the offset of record `recordIndex`, or `null` after the last one. */
type RecordLocator = (recordIndex: number, previousEndOffset: number) => number | null;

/**
 * An editor may leave dead bytes between records or move one to the end of the file, and only the
 * `.shx` index tells. Without a usable index, each record follows the previous one.
 */
function createRecordLocator(indexBytes: Uint8Array | null, lengthBytes: number): RecordLocator {
  const index = createDataView(indexBytes ?? new Uint8Array(0));
  const indexLength = parseFileLength(index, index.byteLength);
  if (indexLength === null) {
    return (_, previousEndOffset) => (previousEndOffset < lengthBytes ? previousEndOffset : null);
  }
  return (recordIndex) => {
    const entryOffset = FILE_HEADER_BYTES + recordIndex * RECORD_HEADER_BYTES;
    const hasEntry = entryOffset + RECORD_HEADER_BYTES <= indexLength;
    return hasEntry ? index.getUint32(entryOffset) * WORD_BYTES : null;
  };
}

/** Streams the content of each record of a `.shp` file, in the order of the attribute table. */
export async function visitShapeRecords(
  source: ByteSource,
  path: string,
  indexBytes: Uint8Array | null,
  visitBatch: (records: DataView[], fraction: number) => Promise<void>,
): Promise<void> {
  const header = createDataView(await source.readBytes(0, FILE_HEADER_BYTES));
  const lengthBytes = parseFileLength(header, source.sizeBytes);
  if (lengthBytes === null) {
    throw createDamagedFileError(path, `invalid header for sizeBytes=${source.sizeBytes}`);
  }
  const locateRecord = createRecordLocator(indexBytes, lengthBytes);
  let recordIndex = 0;
  let recordOffset = locateRecord(0, FILE_HEADER_BYTES);
  let requiredBytes = RECORD_HEADER_BYTES;

  while (recordOffset !== null) {
    const blockOffset: number = recordOffset;
    if (blockOffset < FILE_HEADER_BYTES || blockOffset + requiredBytes > source.sizeBytes) {
      throw createDamagedFileError(path, `record at byteOffset=${blockOffset} is out of range`);
    }
    const block = await source.readBytes(blockOffset, Math.max(BLOCK_BYTES, requiredBytes));
    const blockView = createDataView(block);
    const records: DataView[] = [];
    while (recordOffset !== null && records.length < MAX_BATCH_SIZE) {
      const startIndex: number = recordOffset - blockOffset;
      const contentIndex = startIndex + RECORD_HEADER_BYTES;
      if (startIndex < 0 || contentIndex > block.length) break;
      const contentBytes = blockView.getUint32(startIndex + 4) * WORD_BYTES;
      requiredBytes = RECORD_HEADER_BYTES + contentBytes;
      if (startIndex + requiredBytes > block.length) break;
      records.push(new DataView(block.buffer, block.byteOffset + contentIndex, contentBytes));
      recordIndex += 1;
      recordOffset = locateRecord(recordIndex, recordOffset + requiredBytes);
      requiredBytes = RECORD_HEADER_BYTES;
    }
    await visitBatch(records, (recordOffset ?? source.sizeBytes) / source.sizeBytes);
  }
}
