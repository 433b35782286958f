const LOG_CAPACITY_BYTES = 64 * 1024;

/** The latest bytes that a device sent, in a buffer of fixed size. */
export interface DeviceLog {
  appendBytes(bytes: Uint8Array): void;
  getBytes(): Uint8Array;
}

export function createDeviceLog(capacityBytes = LOG_CAPACITY_BYTES): DeviceLog {
  // Twice the capacity, so that old bytes are discarded in one move and not on every append.
  const buffer = new Uint8Array(capacityBytes * 2);
  let byteCount = 0;

  return {
    appendBytes(bytes) {
      const keptBytes = bytes.subarray(-capacityBytes);
      if (byteCount + keptBytes.length > buffer.length) {
        buffer.set(buffer.subarray(byteCount - capacityBytes, byteCount));
        byteCount = capacityBytes;
      }
      buffer.set(keptBytes, byteCount);
      byteCount += keptBytes.length;
    },
    getBytes: () => buffer.slice(Math.max(0, byteCount - capacityBytes), byteCount),
  };
}
