export type Vector = [number, number, number];

/** The groups from one group code 0 to the next: an entity, a table entry or a section start. */
export interface DxfRecord {
  type: string;
  codes: number[];
  values: string[];
  /** The VERTEX records of a POLYLINE, or the ATTRIB records of an INSERT. */
  children: DxfRecord[];
}

export function getText(record: DxfRecord, code: number): string {
  return record.values[record.codes.indexOf(code)] ?? '';
}

export function getNumber(record: DxfRecord, code: number, defaultValue = 0): number {
  const index = record.codes.indexOf(code);
  return index < 0 ? defaultValue : Number(record.values[index]);
}

export function hasFlag(record: DxfRecord, code: number, flag: number): boolean {
  return (getNumber(record, code) & flag) !== 0;
}

/** The codes of Y and Z are `xCode` + 10 and + 20. */
export function getVector(record: DxfRecord, xCode: number): Vector {
  return [getNumber(record, xCode), getNumber(record, xCode + 10), getNumber(record, xCode + 20)];
}

export function listTexts(record: DxfRecord, code: number): string[] {
  return record.values.filter((_, index) => record.codes[index] === code);
}

/** Returns one part for each occurrence of `startCode`, with the groups up to the next one. */
export function splitRecord(record: DxfRecord, startCode: number): DxfRecord[] {
  const parts: DxfRecord[] = [];
  let startIndex = record.codes.indexOf(startCode);
  while (startIndex >= 0) {
    const nextIndex = record.codes.indexOf(startCode, startIndex + 1);
    const endIndex = nextIndex < 0 ? undefined : nextIndex;
    parts.push({
      type: record.type,
      codes: record.codes.slice(startIndex, endIndex),
      values: record.values.slice(startIndex, endIndex),
      children: [],
    });
    startIndex = nextIndex;
  }
  return parts;
}

export function listVectors(record: DxfRecord, xCode: number): Vector[] {
  return splitRecord(record, xCode).map((part) => getVector(part, xCode));
}
