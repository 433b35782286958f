import { convertGasValue, findGasUnit } from '@/domain/gas/gasUnits';
import type { GasField, GasUnit } from '@/domain/gas/types';
import { formatSentence } from '@/protocols/nmea/sentences';

/** STX, ETX, LF and CR. */
const DELIMITER_BYTES = new Set([0x02, 0x03, 0x0a, 0x0d]);
const MAX_LINE_LENGTH = 1024;
const PRINTABLE_PATTERN = /^[\t -~]+$/;
const CHECKSUM_PATTERN = /\*[\dA-F]{2}$/i;
/** A number, with an optional label before it and an optional unit after it: `CH4=12.5 ppm`. */
const VALUE_PATTERN = /^(?:[A-Z][^=:]*[=:]\s*)?([+-]?\d+(?:[.,]\d+)?)\s*([A-Z%][A-Z%. ]*)?$/i;

function hasWrongChecksum(line: string): boolean {
  const statedChecksum = CHECKSUM_PATTERN.exec(line)?.[0].toUpperCase();
  return (
    line.startsWith('$') &&
    statedChecksum !== undefined &&
    !formatSentence(line.slice(1, -3)).trimEnd().endsWith(statedChecksum)
  );
}

/** `onLine` receives each line of printable text, unless it has a wrong NMEA checksum. */
export function createLineReader(onLine: (line: string) => void): (bytes: Uint8Array) => void {
  let line = '';
  return (bytes) => {
    for (const byte of bytes) {
      if (DELIMITER_BYTES.has(byte)) {
        if (
          line.length < MAX_LINE_LENGTH &&
          PRINTABLE_PATTERN.test(line) &&
          !hasWrongChecksum(line)
        ) {
          onLine(line);
        }
        line = '';
      } else if (line.length < MAX_LINE_LENGTH) {
        line += String.fromCharCode(byte);
      }
    }
  };
}

/** A comma separates fields only when no other mark does, since it may be the decimal mark. */
function splitFields(line: string): string[] {
  const body = line.replace(CHECKSUM_PATTERN, '').trim();
  const separator = [';', '\t', '|', ','].find((mark) => body.includes(mark)) ?? /\s+/;
  return body.split(separator).map((field) => field.trim());
}

function parseValue(field = ''): number | null {
  const digits = VALUE_PATTERN.exec(field)?.[1];
  return digits === undefined ? null : Number(digits.replace(',', '.'));
}

function getUnitText(field = ''): string {
  return VALUE_PATTERN.exec(field)?.[2] ?? '';
}

/** The unit follows the number, or is a field of its own after it. */
function findStatedUnit(fields: string[], index: number): GasUnit | null {
  const nextField = fields[index + 1] ?? '';
  return findGasUnit(getUnitText(fields[index]) || (/\d/.test(nextField) ? '' : nextField));
}

/** Distinguishes the sentence types of one instrument, and a complete line from a truncated one. */
function computeSignature(line: string, fields: string[]): string {
  const [firstField = ''] = fields;
  const header = firstField.replace(getUnitText(firstField), '').replace(/[^A-Z$]/gi, '');
  return [header, fields.length, CHECKSUM_PATTERN.test(line)].join();
}

export function listNumericFields(line: string): { field: GasField; text: string }[] {
  const fields = splitFields(line);
  const signature = computeSignature(line, fields);
  return fields.flatMap((text, index) =>
    parseValue(text) === null ? [] : { field: { signature, index }, text },
  );
}

/**
 * Returns the value in `unit`, since a tracker may switch range as the concentration rises, or
 * `null` for a sentence of another type.
 */
export function readGasValue(
  line: string,
  { signature, index }: GasField,
  unit: GasUnit,
): number | null {
  const fields = splitFields(line);
  const value = computeSignature(line, fields) === signature ? parseValue(fields[index]) : null;
  return value === null ? null : convertGasValue(value, findStatedUnit(fields, index), unit);
}
