import times from 'lodash/times';

import type { ByteSource } from '@/platform/files';

import { readView } from './byteViews';

const TAG_NAMES = {
  256: 'imageWidth',
  257: 'imageLength',
  258: 'bitsPerSample',
  259: 'compression',
  278: 'rowsPerStrip',
  322: 'tileWidth',
  323: 'tileLength',
  33550: 'modelPixelScale',
  33922: 'modelTiepoint',
  34264: 'modelTransformation',
  34735: 'geoKeyDirectory',
  34736: 'geoDoubleParams',
  34737: 'geoAsciiParams',
} as const;

type TagId = keyof typeof TAG_NAMES;

export type TiffTags = Partial<Record<(typeof TAG_NAMES)[TagId], number[]>>;

interface FieldType {
  sizeBytes: number;
  readValue: (view: DataView, byteOffset: number, isLittleEndian: boolean) => number;
}

const BYTE: FieldType = { sizeBytes: 1, readValue: (view, offset) => view.getUint8(offset) };
const SHORT: FieldType = { sizeBytes: 2, readValue: (view, ...rest) => view.getUint16(...rest) };
const LONG: FieldType = { sizeBytes: 4, readValue: (view, ...rest) => view.getUint32(...rest) };
const DOUBLE: FieldType = { sizeBytes: 8, readValue: (view, ...rest) => view.getFloat64(...rest) };
const LONG8: FieldType = {
  sizeBytes: 8,
  readValue: (view, ...rest) => Number(view.getBigUint64(...rest)),
};

const FIELD_TYPES: Record<number, FieldType> = {
  1: BYTE,
  2: BYTE,
  3: SHORT,
  4: LONG,
  12: DOUBLE,
  16: LONG8,
};

const LITTLE_ENDIAN_MARK = 0x4949;
const BIG_TIFF_VERSION = 43;

/** Bounds the entries of a directory and the values of a tag, which a damaged file overstates. */
const MAX_ITEM_COUNT = 4096;

/**
 * Reads the size and georeferencing tags of the first image of a TIFF or BigTIFF file. The geotiff
 * package, which decodes the pixels, needs a browser and so runs only in the tiler.
 */
export async function readTiffTags(source: ByteSource): Promise<TiffTags> {
  const header = await readView(source, 0, 16);
  const isLittleEndian = header.getUint16(0) === LITTLE_ENDIAN_MARK;
  const isBigTiff = header.getUint16(2, isLittleEndian) === BIG_TIFF_VERSION;
  const { sizeBytes: offsetSize, readValue: readOffset } = isBigTiff ? LONG8 : LONG;
  const countType = isBigTiff ? LONG8 : SHORT;
  const entrySize = 4 + 2 * offsetSize;

  async function readValues(type: FieldType, byteOffset: number, count: number): Promise<number[]> {
    const view = await readView(source, byteOffset, count * type.sizeBytes);
    return times(count, (index) => type.readValue(view, index * type.sizeBytes, isLittleEndian));
  }

  const directoryOffset = readOffset(header, offsetSize, isLittleEndian);
  const [entryCount = 0] = await readValues(countType, directoryOffset, 1);
  const tags: TiffTags = {};
  for (let index = 0; index < Math.min(entryCount, MAX_ITEM_COUNT); index++) {
    const entryOffset = directoryOffset + countType.sizeBytes + index * entrySize;
    const entry = await readView(source, entryOffset, entrySize);
    const name = TAG_NAMES[entry.getUint16(0, isLittleEndian) as TagId];
    const type = FIELD_TYPES[entry.getUint16(2, isLittleEndian)];
    if (name && type) {
      const valueCount = Math.min(readOffset(entry, 4, isLittleEndian), MAX_ITEM_COUNT);
      const isInline = valueCount * type.sizeBytes <= offsetSize;
      const valueOffset = isInline
        ? entryOffset + 4 + offsetSize
        : readOffset(entry, 4 + offsetSize, isLittleEndian);
      tags[name] = await readValues(type, valueOffset, valueCount);
    }
  }
  return tags;
}
