import findLastIndex from 'lodash/findLastIndex';
import Papa from 'papaparse';

import { AppError } from '@/domain/errors/AppError';
import { createDamagedFileError } from '@/formats/errors';
import { getFileName } from '@/formats/shared/fileNames';
import { readTextChunk, visitTextChunks } from '@/formats/shared/textChunks';
import { createNameAllocator } from '@/formats/shared/uniqueNames';
import type { ByteSource } from '@/platform/files';

import { hasCoordinateHeaders } from './columnMapping';
import { createNumberParser, type NumberParser } from './csvNumbers';

/** The comma comes last, because it also occurs as a decimal mark. */
const SEPARATORS = ['\t', ';', '|', ','];
/** Any of `SEPARATORS`, except a decimal comma. Without one, spaces may separate the columns. */
const SEPARATOR_PATTERN = /[\t;|]|\D,|,\D/;
const SAMPLE_ROW_COUNT = 100;
const MAX_TITLE_ROW_COUNT = 20;

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** Trimmed, unique and never empty. */
  columnNames: string[];
  /** The number of cells in the header, with the unnamed ones that `columnNames` leaves out. */
  headerWidth: number;
  /** The first rows after the header. */
  sampleRows: string[][];
  /** Reads numbers as this file writes them. */
  parseNumber: NumberParser;
  /** Streams the rows after the header, without the blank ones. */
  visitRows(visitBatch: (rows: CsvRow[], fraction: number) => Promise<void>): Promise<void>;
}

interface CsvStructure {
  separator: string;
  rows: string[][];
  headerIndex: number;
}

export function isFilledCell(cell: string): boolean {
  return cell.trim() !== '';
}

function getRowWidth(cells: string[]): number {
  return findLastIndex(cells, isFilledCell) + 1;
}

function parseText(text: string, separator: string, rowLimit = 0): Papa.ParseResult<string[]> {
  // Detecting the line ending takes Papa Parse seconds on Hermes, and files may mix several.
  const normalizedText = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  const delimitedText =
    separator === ' ' ? normalizedText.replace(/^ +| +(?= )/gm, '') : normalizedText;
  return Papa.parse(delimitedText, { delimiter: separator, newline: '\n', preview: rowLimit });
}

/** Without known column names, the header is the first row as wide as the typical row. */
function findHeaderByWidth(rows: string[][]): number {
  const widths = rows.map(getRowWidth);
  const sortedWidths = widths.filter((width) => width > 0).sort((first, second) => first - second);
  const medianWidth = sortedWidths[Math.floor(sortedWidths.length / 2)] ?? 0;
  return medianWidth < 2 ? -1 : widths.findIndex((width) => width >= medianWidth);
}

function listCandidateSeparators(text: string): string[] {
  const unquotedText = text.replace(/"[^"]*"/g, '');
  if (SEPARATOR_PATTERN.test(unquotedText)) {
    return SEPARATORS.filter((separator) => unquotedText.includes(separator));
  }
  const hasSpaceInFirstLine = /^\s*\S+ +\S/.test(unquotedText);
  return hasSpaceInFirstLine ? [' '] : [','];
}

function detectStructure(text: string): CsvStructure {
  const candidates = listCandidateSeparators(text).map((separator) => ({
    separator,
    rows: parseText(text, separator, SAMPLE_ROW_COUNT).data,
  }));
  const findHeaderByName = (rows: string[][]): number =>
    rows.slice(0, MAX_TITLE_ROW_COUNT).findIndex(hasCoordinateHeaders);
  for (const findHeader of [findHeaderByName, findHeaderByWidth]) {
    for (const candidate of candidates) {
      const headerIndex = findHeader(candidate.rows);
      if (headerIndex >= 0) return { ...candidate, headerIndex };
    }
  }
  // The file has a single column.
  const rows = parseText(text, '\t', SAMPLE_ROW_COUNT).data;
  return { separator: '\t', rows, headerIndex: rows.findIndex((row) => row.some(isFilledCell)) };
}

function countLines(cells: string[]): number {
  let lineCount = 1;
  for (const cell of cells) {
    if (cell.includes('\n')) lineCount += cell.split('\n').length - 1;
  }
  return lineCount;
}

/** Returns the index after the last line ending. A final CR may be the first half of a CRLF. */
function findLinesEnd(text: string): number {
  return text.lastIndexOf('\n') + 1 || text.lastIndexOf('\r', text.length - 2) + 1;
}

async function visitRows(
  source: ByteSource,
  path: string,
  { separator, headerIndex }: CsvStructure,
  visitBatch: Parameters<CsvTable['visitRows']>[0],
): Promise<void> {
  let pendingText = '';
  let retryLength = 0;
  let rowIndex = 0;
  let lineNumber = 1;

  function takeRows(isLastChunk: boolean): CsvRow[] {
    const endIndex = isLastChunk ? pendingText.length : findLinesEnd(pendingText);
    const { data, errors } = parseText(pendingText.slice(0, endIndex), separator);
    const quoteError = errors.find((error) => error.type === 'Quotes');
    if (quoteError?.code === 'MissingQuotes' && !isLastChunk) {
      // A quoted cell continues in the next chunk. Doubling keeps the retries linear in total.
      retryLength = 2 * pendingText.length;
      return [];
    }
    // The text ends with a line ending, after which the parser reports one more, empty row.
    if (!isLastChunk && !quoteError) data.pop();
    pendingText = pendingText.slice(endIndex);
    retryLength = 0;

    const rows: CsvRow[] = [];
    data.forEach((cells, index) => {
      if (index === quoteError?.row) {
        const values = { fileName: getFileName(path), lineNumber };
        const message = `${quoteError.code} at lineNumber=${lineNumber}`;
        throw new AppError('formats.errors.csvUnclosedQuote', message, values);
      }
      if (rowIndex > headerIndex && cells.some(isFilledCell)) rows.push({ lineNumber, cells });
      rowIndex += 1;
      lineNumber += countLines(cells);
    });
    return rows;
  }

  await visitTextChunks(source, (text, fraction) => {
    pendingText += text;
    const isLastChunk = fraction === 1;
    const isReady = isLastChunk || pendingText.length >= retryLength;
    return visitBatch(isReady ? takeRows(isLastChunk) : [], fraction);
  });
}

/**
 * Opens a delimited text file in any common encoding, separator and line ending, and skips any
 * title above its header. The table is valid while `source` is open; `path` names it in errors.
 */
export async function openCsvTable(source: ByteSource, path: string): Promise<CsvTable> {
  const { text, endOffset } = await readTextChunk(source, 0);
  const structure = detectStructure(text);
  const header = structure.rows[structure.headerIndex] ?? [];
  if (header.some((cell) => cell.includes('\u0000'))) {
    throw createDamagedFileError(path, 'the header contains NUL characters');
  }
  const sampleRows = structure.rows
    .slice(structure.headerIndex + 1)
    .filter((cells) => cells.some(isFilledCell));
  // A row that the sample cuts short would give its last column the wrong type. If it is the only
  // row, it stays, so that a very long WKT cell is still recognised.
  if (endOffset < source.sizeBytes && sampleRows.length > 1) sampleRows.pop();
  const parseNumber = createNumberParser(sampleRows.flat(), structure.separator);

  // Years and other short integers can name columns, if they are a minority.
  const numbers = header.filter((cell) => parseNumber(cell) !== null);
  const numberCount = numbers.length;
  const hasCoordinates = numbers.filter((cell) => cell.trim().length > 4).length >= 2;
  const isNumeric = hasCoordinates || numberCount >= Math.max(2, header.length / 3);
  const isDataRow = isNumeric && !hasCoordinateHeaders(header);
  if (header.length === 0 || isDataRow) {
    const message = `The first row has cellCount=${header.length}, numberCount=${numberCount}`;
    throw new AppError('formats.errors.csvNoHeader', message, { fileName: getFileName(path) });
  }
  const allocateName = createNameAllocator();
  const usedWidth = Math.max(...[header, ...sampleRows].map(getRowWidth));
  return {
    columnNames: header
      .slice(0, usedWidth)
      .map((cell, index) => allocateName(cell.trim() || `field_${index + 1}`)),
    headerWidth: header.length,
    sampleRows,
    parseNumber,
    visitRows: (visitBatch) => visitRows(source, path, structure, visitBatch),
  };
}
