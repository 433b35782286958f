import type { AttributeColumn, Attributes, AttributeValue } from '@/domain/features/types';
import { MAX_TEXT_FILE_BYTES } from '@/formats/limits';
import { createNoticeLog } from '@/formats/notices';
import { getValueType, mergeColumnTypes } from '@/formats/shared/attributeValues';
import { getBaseName } from '@/formats/shared/fileNames';
import type { FileFeature, FormatReader, ReadRequest } from '@/formats/types';

import { detectCsvLayout, isCompleteMapping } from './columnMapping';
import { type CsvRow, type CsvTable, openCsvTable } from './csvTable';
import { unescapeFormula } from './csvText';
import { findCsvCrs } from './findCsvCrs';
import { getCellText, readRowGeometry } from './rowGeometry';
import { createTotalRowDetector } from './totalRows';
import type { CsvColumnMapping } from './types';

/** Digits that are not a quantity: `007`, `+33…`, `12E3`, or more than a double holds exactly. */
const CODE_PATTERN = /^(0\d|\+|\d+e\d|-?\d{16})/i;
const BOOLEAN_BY_TEXT = new Map([
  ['true', true],
  ['vrai', true],
  ['false', false],
  ['faux', false],
]);

interface IndexedColumn {
  index: number;
  column: AttributeColumn;
}

function parseCell(table: CsvTable, text: string): NonNullable<AttributeValue> {
  const number = CODE_PATTERN.test(text) ? null : table.parseNumber(text);
  return number ?? BOOLEAN_BY_TEXT.get(text.toLowerCase()) ?? unescapeFormula(text);
}

/** Types the columns that hold no coordinate, from the sample rows that can be imported. */
function createColumns(table: CsvTable, mapping: CsvColumnMapping): IndexedColumn[] {
  const { name: nameIndex, ...geometryMapping } = mapping;
  const sampleRows = table.sampleRows
    .map((cells) => ({ lineNumber: 0, cells }))
    .filter((row) => readRowGeometry(table, row, mapping, createNoticeLog()));
  return table.columnNames.flatMap((name, index) => {
    if (Object.values(geometryMapping).includes(index)) return [];
    let type: AttributeColumn['type'] | undefined = index === nameIndex ? 'text' : undefined;
    for (const row of sampleRows) {
      const text = getCellText(row, index);
      if (text !== '') type = mergeColumnTypes(type, getValueType(parseCell(table, text)));
    }
    return { index, column: { name, type: type ?? 'text' } };
  });
}

/** A value that does not fit the sampled type of its column widens that type, and keeps its text. */
function readValue(table: CsvTable, text: string, column: AttributeColumn): AttributeValue {
  if (text === '') return null;
  if (column.type !== 'text') {
    const value = parseCell(table, text);
    column.type = mergeColumnTypes(column.type, getValueType(value));
    if (column.type !== 'text') return value;
  }
  return unescapeFormula(text);
}

function readAttributes(table: CsvTable, row: CsvRow, columns: IndexedColumn[]): Attributes {
  const attributes: Attributes = {};
  for (const entry of columns) {
    attributes[entry.column.name] = readValue(table, getCellText(row, entry.index), entry.column);
  }
  return attributes;
}

function readFeatures(
  table: CsvTable,
  mapping: CsvColumnMapping,
  request: ReadRequest,
): Promise<void> {
  const columns = createColumns(table, mapping);
  const layer = {
    name: getBaseName(request.path),
    declaredCrs: findCsvCrs(table, mapping),
    columns: columns.map((entry) => entry.column),
  };
  const isTotalRow = createTotalRowDetector();
  return table.visitRows((rows, fraction) => {
    const features: FileFeature[] = [];
    for (const row of rows) {
      const geometry = readRowGeometry(table, row, mapping, request.warnings);
      if (geometry?.type === 'Point' && isTotalRow(row, geometry.coordinates)) {
        request.warnings.addNotice('totalRow', { lineNumber: row.lineNumber });
      } else if (geometry) {
        features.push({ geometry, attributes: readAttributes(table, row, columns) });
      }
    }
    return request.onBatch(layer, features, fraction);
  });
}

export const csvReader: FormatReader = {
  name: 'CSV',
  extensions: ['csv', 'tsv', 'txt'],
  maxSizeBytes: MAX_TEXT_FILE_BYTES,
  featurePattern: /[\r\n][^\d\r\n]*\d/,
  read: (request) =>
    request.files.readFile(request.path, async (source) => {
      const table = await openCsvTable(source, request.path);
      const detectedLayout = detectCsvLayout(table.columnNames, table.sampleRows);
      const mapping = request.options.csvMapping ?? detectedLayout.mapping;
      if (isCompleteMapping(mapping)) {
        await readFeatures(table, mapping, request);
      }
      return { csvLayout: { ...detectedLayout, mapping } };
    }),
};
