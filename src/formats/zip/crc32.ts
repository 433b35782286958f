import once from 'lodash/once';

const REVERSED_POLYNOMIAL = 0xedb8_8320;

/** Returns, for each byte value, its CRC remainder after `bitCount` shifts. */
function createTable(bitCount: number): Int32Array {
  return new Int32Array(256).map((_, byte) => {
    let remainder = byte;
    for (let bit = 0; bit < bitCount; bit += 1) {
      remainder = (remainder >>> 1) ^ (remainder & 1 ? REVERSED_POLYNOMIAL : 0);
    }
    return remainder;
  });
}

const getTables = once(
  () => [createTable(32), createTable(24), createTable(16), createTable(8)] as const,
);

/**
 * Continues the signed CRC-32 `previousCrc`, which starts at 0. It takes four bytes a step, which
 * on Hermes is four times faster than fflate's own.
 */
export function updateCrc32(previousCrc: number, bytes: Uint8Array): number {
  const [table0, table1, table2, table3] = getTables();
  const alignedBytes = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = bytes.length >>> 2;
  // Every phone and computer that runs Jalon is little-endian.
  const words = new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, wordCount);
  let crc = ~previousCrc;
  for (let index = 0; index < wordCount; index += 1) {
    crc ^= words[index] as number;
    crc =
      (table0[crc & 0xff] as number) ^
      (table1[(crc >>> 8) & 0xff] as number) ^
      (table2[(crc >>> 16) & 0xff] as number) ^
      (table3[crc >>> 24] as number);
  }
  for (const byte of bytes.subarray(4 * wordCount)) {
    crc = (table3[(crc ^ byte) & 0xff] as number) ^ (crc >>> 8);
  }
  return ~crc;
}
