import { createDataView } from '@/formats/shared/bytes';
import type { ByteSource } from '@/platform/files';

import { type ByteRange, checkRange } from './byteViews';

/** The range is that of the content. */
export interface Jp2Box extends ByteRange {
  type: string;
}

const CONTAINER_TYPES = ['jp2h', 'asoc'];
const MAX_BOX_COUNT = 1000;

/** Lists the leaf boxes in file order (ISO 15444-1, annex I). */
export async function listJp2Boxes(source: ByteSource): Promise<Jp2Box[]> {
  const boxes: Jp2Box[] = [];
  let byteOffset = 0;
  for (let index = 0; index < MAX_BOX_COUNT && byteOffset + 8 <= source.sizeBytes; index++) {
    const header = await source.readBytes(byteOffset, 16);
    const type = String.fromCharCode(...header.subarray(4, 8));
    const statedLength = createDataView(header).getUint32(0);
    // A length of 1 announces a 64-bit length, and 0 extends the box to the end of the file.
    const isExtended = statedLength === 1;
    const headerSize = isExtended ? 16 : 8;
    const boxSize = isExtended
      ? Number(createDataView(header).getBigUint64(8))
      : statedLength || source.sizeBytes - byteOffset;
    const box = { type, byteOffset: byteOffset + headerSize, byteCount: boxSize - headerSize };
    checkRange(source, box);
    if (CONTAINER_TYPES.includes(type)) {
      byteOffset += headerSize;
    } else {
      boxes.push(box);
      byteOffset += boxSize;
    }
  }
  return boxes;
}

export function openBox(source: ByteSource, box: Jp2Box): ByteSource {
  return {
    sizeBytes: box.byteCount,
    readBytes: (byteOffset, byteCount) => source.readBytes(box.byteOffset + byteOffset, byteCount),
  };
}

export function openRequiredBox(source: ByteSource, boxes: Jp2Box[], type: string): ByteSource {
  const box = boxes.find((candidate) => candidate.type === type);
  if (!box) {
    throw new RangeError(`The JP2 file has no box of type=${type}`);
  }
  return openBox(source, box);
}
