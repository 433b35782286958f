const SHORT_TYPE = 3;
const DOUBLE_TYPE = 12;
const DOUBLE_TAG_IDS = [33550, 33922, 34264];
const PIXEL_DATA_OFFSET = 1024;

interface TiffOptions {
  widthPx?: number;
  heightPx?: number;
  /** RGB samples. Without them the file is only a header. */
  samples?: Uint8Array;
  /** Values by tag id. */
  tags?: Record<number, number[]>;
}

/** Returns the GeoTIFF tags of a north-up image whose top-left corner is at `x`, `y`. */
export function buildGeoTags({
  epsgCode = 2154,
  x = 652_400,
  y = 6_862_100,
  pixelSizeM = 0.2,
} = {}) {
  return {
    33550: [pixelSizeM, pixelSizeM, 0],
    33922: [0, 0, 0, x, y, 0],
    34735: [1, 1, 0, 1, 3072, 0, 1, epsgCode],
  };
}

/** Returns an uncompressed, little-endian RGB TIFF of one strip. */
export function buildTiff({
  widthPx = 100,
  heightPx = 50,
  samples = new Uint8Array(),
  tags = {},
}: TiffOptions = {}): Uint8Array {
  const entries = Object.entries({
    256: [widthPx],
    257: [heightPx],
    258: [8, 8, 8],
    262: [2],
    273: [PIXEL_DATA_OFFSET],
    277: [3],
    279: [samples.length],
    ...tags,
  });
  const header = Buffer.alloc(PIXEL_DATA_OFFSET);
  header.write('49492a0008000000', 'hex');
  header.writeUInt16LE(entries.length, 8);
  let freeOffset = 14 + 12 * entries.length;
  entries.forEach(([tagId, values], index) => {
    const entryOffset = 10 + 12 * index;
    const isDouble = DOUBLE_TAG_IDS.includes(Number(tagId));
    const bytes = new Uint8Array((isDouble ? Float64Array : Uint16Array).from(values).buffer);
    header.writeUInt16LE(Number(tagId), entryOffset);
    header.writeUInt16LE(isDouble ? DOUBLE_TYPE : SHORT_TYPE, entryOffset + 2);
    header.writeUInt32LE(values.length, entryOffset + 4);
    if (bytes.length <= 4) {
      header.set(bytes, entryOffset + 8);
    } else {
      header.writeUInt32LE(freeOffset, entryOffset + 8);
      header.set(bytes, freeOffset);
      freeOffset += bytes.length;
    }
  });
  return new Uint8Array(Buffer.concat([header, samples]));
}
