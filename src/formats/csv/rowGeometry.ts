import { createCoordinate } from '@/domain/geometry/coordinates';
import type { Coordinate, Geometry } from '@/domain/geometry/types';
import type { NoticeCode, NoticeLog } from '@/formats/notices';

import { parseAngleDeg } from './csvAngles';
import { isAmbiguousNumber } from './csvNumbers';
import { type CsvRow, type CsvTable, isFilledCell } from './csvTable';
import type { CsvColumnMapping } from './types';
import { parseWkt } from './wkt';

const MAX_QUOTED_LENGTH = 40;
/** An empty cell, and what people, spreadsheets and databases write for a missing value. */
const MISSING_VALUE_PATTERN = /^([-–—?]*|#?n\/?[ad]|nan|null)$/i;

export function getCellText(row: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex]?.trim() ?? '');
}

function rejectRow(warnings: NoticeLog, row: CsvRow, code: NoticeCode, text: string): null {
  const quotedText = text.slice(0, MAX_QUOTED_LENGTH) || undefined;
  warnings.addNotice(code, { lineNumber: row.lineNumber, text: quotedText });
  return null;
}

function rejectNumber(warnings: NoticeLog, row: CsvRow, code: NoticeCode, text: string): null {
  return rejectRow(warnings, row, isAmbiguousNumber(text) ? 'ambiguousNumber' : code, text);
}

function readCoordinate(
  table: CsvTable,
  row: CsvRow,
  mapping: CsvColumnMapping,
  warnings: NoticeLog,
): Coordinate | null {
  let xText = getCellText(row, mapping.x);
  let yText = getCellText(row, mapping.y);
  if (mapping.latitudeLongitude !== undefined) {
    const pairText = getCellText(row, mapping.latitudeLongitude);
    yText = pairText.split(',')[0] ?? '';
    xText = pairText.slice(yText.length + 1);
  }
  if (xText === '' && yText === '') return rejectRow(warnings, row, 'missingCoordinates', '');

  const x = table.parseNumber(xText) ?? parseAngleDeg(xText, 'longitude');
  if (x === null) return rejectNumber(warnings, row, 'invalidX', xText);
  const y = table.parseNumber(yText) ?? parseAngleDeg(yText, 'latitude');
  if (y === null) return rejectNumber(warnings, row, 'invalidY', yText);
  const zText = getCellText(row, mapping.z);
  const z = zText === '' ? undefined : table.parseNumber(zText);
  if (z === null && !MISSING_VALUE_PATTERN.test(zText)) {
    return rejectNumber(warnings, row, 'invalidZ', zText);
  }
  return createCoordinate(x, y, z);
}

/** Returns `null` for a failed row, after adding its line number and cause to `warnings`. */
export function readRowGeometry(
  table: CsvTable,
  row: CsvRow,
  mapping: CsvColumnMapping,
  warnings: NoticeLog,
): Geometry | null {
  const columnCount = table.columnNames.length;
  if (row.cells.length > columnCount && row.cells.slice(columnCount).some(isFilledCell)) {
    // An unquoted separator shifts the cells, so the coordinates cannot be trusted.
    if (row.cells.length !== table.headerWidth) return rejectRow(warnings, row, 'extraCells', '');
    warnings.addNotice('unnamedColumn', { lineNumber: row.lineNumber });
  }
  if (mapping.wkt === undefined) {
    const coordinates = readCoordinate(table, row, mapping, warnings);
    return coordinates && { type: 'Point', coordinates };
  }
  const text = getCellText(row, mapping.wkt);
  const failureCode = text === '' ? 'missingCoordinates' : 'invalidGeometry';
  return parseWkt(text) ?? rejectRow(warnings, row, failureCode, text);
}
