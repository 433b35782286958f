// The dBASE III table format.

export const HEADER_BYTES = 32;
export const DESCRIPTOR_BYTES = 32;
export const MAX_NAME_BYTES = 10;
export const DESCRIPTOR_TERMINATOR = 0x0d;

export const HEADER_OFFSETS = {
  recordCount: 4,
  headerLength: 8,
  recordLength: 10,
  languageDriver: 29,
};

export const DESCRIPTOR_OFFSETS = { typeCode: 11, byteCount: 16, decimalCount: 17 };
