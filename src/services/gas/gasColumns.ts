import { findGasUnit } from '@/domain/gas/gasUnits';
import type { GasUnit } from '@/domain/gas/types';
import type { CsvRow } from '@/formats/csv/csvTable';
import { getCellText } from '@/formats/csv/rowGeometry';

const VALUE_HEADER_PATTERN = /ppm|\blel\b|\blie\b|ch4|m[eé]thane|concentration|value|valeur/i;
const TIME_HEADER_PATTERN = /time|heure|horodat|^(?!.*date).*utc/i;
const DATE_HEADER_PATTERN = /(^|[\s_])(date|jour|day)/i;
const UNIT_HEADER_PATTERN = /^unit[eé]?s?$/i;

export type GasColumnRole = 'value' | 'time' | 'date';
export type GasColumns = Partial<Record<GasColumnRole, number>>;

function findColumn(columnNames: string[], pattern: RegExp): number | undefined {
  const index = columnNames.findIndex((name) => pattern.test(name));
  return index < 0 ? undefined : index;
}

export function detectGasColumns(columnNames: string[]): GasColumns {
  const value = findColumn(columnNames, VALUE_HEADER_PATTERN);
  const date = findColumn(columnNames, DATE_HEADER_PATTERN);
  const time = findColumn(columnNames, TIME_HEADER_PATTERN) ?? date;
  return { value, time, date: date === time ? undefined : date };
}

export function hasUtcHeader(columnNames: string[], { time }: GasColumns): boolean {
  return time !== undefined && /(utc|gmt)(?!\s*[+-])/i.test(columnNames[time] ?? '');
}

/** Returns the unit that `row` states in a column of units, or else that of the value's header. */
export function findRowUnit(
  columnNames: string[],
  { value }: GasColumns,
  row: CsvRow,
): GasUnit | null {
  const valueHeader = value === undefined ? '' : (columnNames[value] ?? '');
  const unitText = getCellText(row, findColumn(columnNames, UNIT_HEADER_PATTERN));
  return findGasUnit(unitText) ?? findGasUnit(valueHeader);
}
