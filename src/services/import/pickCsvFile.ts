import { AppError } from '@/domain/errors/AppError';
import { detectCsvLayout } from '@/formats/csv/columnMapping';
import { csvReader } from '@/formats/csv/csvReader';
import { type CsvRow, type CsvTable, openCsvTable } from '@/formats/csv/csvTable';
import type { CsvLayout } from '@/formats/csv/types';
import { assertFileSize } from '@/formats/errors';
import { MAX_TEXT_FILE_BYTES } from '@/formats/limits';
import { getExtension } from '@/formats/shared/fileNames';
import type { ErrorCode } from '@/i18n/errorCodes';
import type { ByteSource } from '@/platform/files';
import { pickOneFile, readPickedFile } from '@/services/files/pickedFiles';
import type { ServiceContext } from '@/services/ServiceContext';

/** A CSV file in memory, so that a new column mapping applies at once. */
export interface CsvFile {
  name: string;
  table: CsvTable;
  rows: CsvRow[];
  layout: CsvLayout;
}

interface RowLimit {
  maxRowCount: number;
  /** Its text receives `fileName` and `limit`. */
  errorCode: ErrorCode;
}

async function readCsvFile(
  source: ByteSource,
  name: string,
  { maxRowCount, errorCode }: RowLimit,
): Promise<CsvFile> {
  const table = await openCsvTable(source, name);
  let rows: CsvRow[] = [];
  await table.visitRows(async (batch) => {
    rows = rows.concat(batch);
    if (rows.length > maxRowCount) {
      throw new AppError(errorCode, `rowCount exceeds ${maxRowCount}`, {
        fileName: name,
        limit: maxRowCount,
      });
    }
  });
  return { name, table, rows, layout: detectCsvLayout(table.columnNames, table.sampleRows) };
}

/** Returns `null` when the user cancels the picker. */
export async function pickCsvFile(
  context: ServiceContext,
  rowLimit: RowLimit,
): Promise<CsvFile | null> {
  const pickedFile = await pickOneFile(context);
  if (!pickedFile) {
    return null;
  }
  const { name, sizeBytes } = pickedFile;
  if (!csvReader.extensions.includes(getExtension(name))) {
    throw new AppError('import.errors.notCsv', `name=${name} has no CSV extension`, {
      fileName: name,
    });
  }
  assertFileSize(name, sizeBytes ?? 0, MAX_TEXT_FILE_BYTES);
  return readPickedFile(context, pickedFile, (source) => readCsvFile(source, name, rowLimit));
}
