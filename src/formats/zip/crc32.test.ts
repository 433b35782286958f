import { encodeUtf8 } from '@/formats/shared/bytes';

import { updateCrc32 } from './crc32';

// The standard check value of CRC-32, which zlib also gives.
const CHECK_BYTES = encodeUtf8('123456789');
const CHECK_VALUE = 0xcbf43926;

test.each([0, 1, 4, 7])('gives the check value when the input is split at index %i', (index) => {
  const headCrc = updateCrc32(0, CHECK_BYTES.subarray(0, index));

  expect(updateCrc32(headCrc, CHECK_BYTES.subarray(index)) >>> 0).toBe(CHECK_VALUE);
});
