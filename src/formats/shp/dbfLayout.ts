// The dBASE III table format.

export const HEADER_BYTES = 32;
export const DESCRIPTOR_BYTES = 32;
export const MAX_NAME_BYTES = 10;
export const DESCRIPTOR_TERMINATOR = 0x0d;
