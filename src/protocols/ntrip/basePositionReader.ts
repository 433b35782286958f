import proj4 from 'proj4';

import type { Coordinate } from '@/domain/geometry/types';

const RTCM_PREAMBLE = 0xd3;
const HEADER_BYTE_COUNT = 3;
const CRC_BYTE_COUNT = 3;
const CRC24Q_POLYNOMIAL = 0x1864cfb;

/** Messages 1005 and 1006 state the position of the base, and have fixed lengths. */
const MESSAGE_TYPE_BY_PAYLOAD_LENGTH: Record<number, number> = { 19: 1005, 21: 1006 };
const MAX_FRAME_BYTE_COUNT = HEADER_BYTE_COUNT + 21 + CRC_BYTE_COUNT;

/** It is 0 for a frame that ends with its own valid CRC. */
function computeCrc24q(bytes: Uint8Array): number {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte << 16;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = crc & 0x800000 ? (crc << 1) ^ CRC24Q_POLYNOMIAL : crc << 1;
    }
  }
  return crc;
}

function readUnsignedBits(bytes: Uint8Array, bitOffset: number, bitCount: number): number {
  let value = 0;
  for (let index = bitOffset; index < bitOffset + bitCount; index++) {
    value = value * 2 + (((bytes[index >> 3] ?? 0) >> (7 - (index % 8))) & 1);
  }
  return value;
}

/** A geocentric coordinate is a signed 38-bit number of tenths of a millimetre. */
function readGeocentricM(payload: Uint8Array, bitOffset: number): number {
  const value = readUnsignedBits(payload, bitOffset, 38);
  return (value < 2 ** 37 ? value : value - 2 ** 38) / 10_000;
}

/** Returns `null` unless a complete and valid base position message starts at `offset`. */
function parseBaseFrame(bytes: Uint8Array, offset: number): Coordinate | null {
  const payloadLength = readUnsignedBits(bytes, offset * 8 + 14, 10);
  const frameLength = HEADER_BYTE_COUNT + payloadLength + CRC_BYTE_COUNT;
  const frame = bytes.subarray(offset, offset + frameLength);
  const payload = frame.subarray(HEADER_BYTE_COUNT);
  const isBaseMessage =
    readUnsignedBits(payload, 0, 12) === MESSAGE_TYPE_BY_PAYLOAD_LENGTH[payloadLength];
  if (!isBaseMessage || frame.length < frameLength || computeCrc24q(frame) !== 0) {
    return null;
  }
  return proj4('+proj=geocent +datum=WGS84').inverse<Coordinate>([
    readGeocentricM(payload, 34),
    readGeocentricM(payload, 74),
    readGeocentricM(payload, 114),
  ]);
}

/** Returns a function that takes an RTCM 3 stream in any chunking. */
export function createBasePositionReader(
  onBasePosition: (coordinate: Coordinate) => void,
): (bytes: Uint8Array) => void {
  let previousTail = new Uint8Array();
  return (chunk) => {
    const bytes = new Uint8Array(previousTail.length + chunk.length);
    bytes.set(previousTail);
    bytes.set(chunk, previousTail.length);
    previousTail = bytes.slice(1 - MAX_FRAME_BYTE_COUNT);
    let offset = bytes.indexOf(RTCM_PREAMBLE);
    while (offset >= 0) {
      const coordinate = parseBaseFrame(bytes, offset);
      if (coordinate) {
        onBasePosition(coordinate);
      }
      offset = bytes.indexOf(RTCM_PREAMBLE, offset + 1);
    }
  };
}
