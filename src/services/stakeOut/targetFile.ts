import { AppError } from '@/domain/errors/AppError';
import { isInAreaOfUse } from '@/domain/geodesy/crs';
import { WGS84_CRS_CODE } from '@/domain/geodesy/crsCatalogue';
import { getCrsTransform } from '@/domain/geodesy/transform';
import type { Coordinate } from '@/domain/geometry/types';
import type { TargetDefinition } from '@/domain/stakeOut/types';
import {
  detectCsvLayout,
  isCompleteMapping,
  isGeographicMapping,
} from '@/formats/csv/columnMapping';
import { csvReader } from '@/formats/csv/csvReader';
import { type CsvRow, type CsvTable, openCsvTable } from '@/formats/csv/csvTable';
import { unescapeFormula } from '@/formats/csv/csvText';
import { getCellText, readRowGeometry } from '@/formats/csv/rowGeometry';
import type { CsvColumnMapping, CsvLayout } from '@/formats/csv/types';
import { assertFileSize } from '@/formats/errors';
import { MAX_TEXT_FILE_BYTES } from '@/formats/limits';
import { createNoticeLog, type Notice } from '@/formats/notices';
import { getExtension } from '@/formats/shared/fileNames';
import type { ByteSource } from '@/platform/files';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import type { ServiceContext } from '@/services/ServiceContext';
import { createTemporaryPath } from '@/storage/paths';

const MAX_TARGET_COUNT = 10_000;

/** A CSV file in memory, so that a new column mapping applies at once. */
export interface TargetFile {
  name: string;
  table: CsvTable;
  rows: CsvRow[];
  layout: CsvLayout;
}

export interface ParsedTargets {
  targets: TargetDefinition[];
  /** The rows that are skipped, by cause. */
  failures: Notice[];
  /** True when rows that are outside the area of the CRS would be inside with X and Y swapped. */
  hasSwappedAxes: boolean;
}

async function readTargetFile(source: ByteSource, name: string): Promise<TargetFile> {
  const table = await openCsvTable(source, name);
  let rows: CsvRow[] = [];
  await table.visitRows(async (batch) => {
    rows = rows.concat(batch);
    if (rows.length > MAX_TARGET_COUNT) {
      throw new AppError('stakeOut.errors.tooManyRows', `rowCount exceeds ${MAX_TARGET_COUNT}`, {
        fileName: name,
        limit: MAX_TARGET_COUNT,
      });
    }
  });
  return { name, table, rows, layout: detectCsvLayout(table.columnNames, table.sampleRows) };
}

/** Returns `null` when the user cancels the picker. */
export async function pickTargetFile(context: ServiceContext): Promise<TargetFile | null> {
  const { files, fileDialogs } = context.platform;
  const [pickedFile] = await fileDialogs.pickFiles({ allowsMultiple: false });
  if (!pickedFile) {
    return null;
  }
  const { name, sizeBytes, uri } = pickedFile;
  if (!csvReader.extensions.includes(getExtension(name))) {
    throw new AppError('stakeOut.errors.notCsv', `name=${name} has no CSV extension`, {
      fileName: name,
    });
  }
  assertFileSize(name, sizeBytes ?? 0, MAX_TEXT_FILE_BYTES);
  const path = createTemporaryPath();
  try {
    await files.copyFromUri(uri, path);
    return await files.readFile(path, (source) => readTargetFile(source, name));
  } finally {
    await deleteUnusedFiles(context, [path]);
  }
}

/** Coordinates are in `crsCode`, unless their columns say that they are longitudes and latitudes. */
export function parseTargets(
  { table, rows }: TargetFile,
  mapping: CsvColumnMapping,
  crsCode: string,
): ParsedTargets {
  const fileCrsCode = isGeographicMapping(table.columnNames, mapping) ? WGS84_CRS_CODE : crsCode;
  const { toWgs84 } = getCrsTransform(fileCrsCode);
  const failures = createNoticeLog();
  let hasSwappedAxes = false;

  function readCoordinate(row: CsvRow): Coordinate | null {
    const { lineNumber } = row;
    const geometry = readRowGeometry(table, row, mapping, failures);
    if (!geometry) {
      return null;
    }
    if (geometry.type !== 'Point') {
      failures.addNotice('notAPoint', { lineNumber });
      return null;
    }
    const [x, y] = geometry.coordinates;
    const wgs84Coordinate = toWgs84(geometry.coordinates);
    if (!isInAreaOfUse(crsCode, wgs84Coordinate)) {
      hasSwappedAxes ||= isInAreaOfUse(crsCode, toWgs84([y, x]));
      failures.addNotice('outsideProjectArea', { lineNumber, text: `${x} ; ${y}` });
      return null;
    }
    return fileCrsCode === crsCode
      ? geometry.coordinates
      : getCrsTransform(crsCode).fromWgs84(wgs84Coordinate);
  }

  const targets = (isCompleteMapping(mapping) ? rows : []).flatMap((row, rowIndex) => {
    const coordinate = readCoordinate(row);
    if (!coordinate) {
      return [];
    }
    const name = unescapeFormula(getCellText(row, mapping.name)) || String(rowIndex + 1);
    return {
      name,
      x: coordinate[0],
      y: coordinate[1],
      z: coordinate[2] ?? null,
      heightReference: null,
    };
  });
  return { targets, failures: failures.listNotices(), hasSwappedAxes };
}
