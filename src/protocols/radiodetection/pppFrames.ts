const FLAG = 0x7e;
const ESCAPE = 0x7d;
const ESCAPE_MASK = 0x20;
const CRC_LENGTH = 2;
const MAX_FRAME_LENGTH = 1024;

/** CRC-16/X-25, the frame check sequence of PPP. */
export function computeFrameCrc(bytes: Uint8Array): number {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = crc & 1 ? (crc >>> 1) ^ 0x8408 : crc >>> 1;
    }
  }
  return crc ^ 0xffff;
}

/** `onFrame` receives each unescaped frame whose CRC is valid, without that CRC. */
export function createFrameReader(onFrame: (frame: DataView) => void): (bytes: Uint8Array) => void {
  let frameBytes: number[] = [];
  let isEscaped = false;

  function endFrame(): void {
    const contentLength = frameBytes.length - CRC_LENGTH;
    const frame = Uint8Array.from(frameBytes);
    frameBytes = [];
    if (contentLength <= 0) {
      return;
    }
    const statedCrc = new DataView(frame.buffer).getUint16(contentLength, true);
    if (statedCrc === computeFrameCrc(frame.subarray(0, contentLength))) {
      onFrame(new DataView(frame.buffer, 0, contentLength));
    }
  }

  return (bytes) => {
    for (const byte of bytes) {
      if (byte === FLAG) {
        endFrame();
      } else if (byte !== ESCAPE && frameBytes.length < MAX_FRAME_LENGTH) {
        frameBytes.push(isEscaped ? byte ^ ESCAPE_MASK : byte);
      }
      isEscaped = byte === ESCAPE;
    }
  };
}
