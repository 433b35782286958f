import { isInAreaOfUse } from '@/domain/geodesy/crs';
import { WGS84_CRS_CODE } from '@/domain/geodesy/crsCatalogue';
import { suggestCrsForBounds } from '@/domain/geodesy/crsSuggestions';
import { getCrsTransform } from '@/domain/geodesy/transform';
import type { Coordinate } from '@/domain/geometry/types';
import type { TargetDefinition } from '@/domain/stakeOut/types';
import { isCompleteMapping } from '@/formats/csv/columnMapping';
import type { CsvRow } from '@/formats/csv/csvTable';
import { unescapeFormula } from '@/formats/csv/csvText';
import { findCsvCrs } from '@/formats/csv/findCsvCrs';
import { getCellText, readRowGeometry } from '@/formats/csv/rowGeometry';
import type { CsvColumnMapping } from '@/formats/csv/types';
import { createNoticeLog, type Notice } from '@/formats/notices';
import { type CsvFile, pickCsvFile } from '@/services/import/pickCsvFile';
import type { ServiceContext } from '@/services/ServiceContext';

const MAX_TARGET_COUNT = 10_000;

export interface ParsedTargets {
  targets: TargetDefinition[];
  /** The rows that are skipped, by cause. */
  failures: Notice[];
  /** True when rows that are outside the area of the CRS would be inside with X and Y swapped. */
  hasSwappedAxes: boolean;
  /** The CRS in which the rows were read. */
  fileCrsCode: string;
  /** The systems that would put the first row inside the area of the project's CRS. */
  suggestedCrsCodes: string[];
}

/** Returns `null` when the user cancels the picker. */
export function pickTargetFile(context: ServiceContext): Promise<CsvFile | null> {
  return pickCsvFile(context, {
    maxRowCount: MAX_TARGET_COUNT,
    errorCode: 'stakeOut.errors.tooManyRows',
  });
}

function suggestFileCrs([x, y]: Coordinate, crsCode: string): string[] {
  return suggestCrsForBounds([x, y, x, y], { projectCrsCode: crsCode }).filter((fileCrsCode) =>
    isInAreaOfUse(crsCode, getCrsTransform(fileCrsCode).toWgs84([x, y])),
  );
}

/**
 * Returns targets in `crsCode`. Without `chosenCrsCode`, the file is in that CRS too, unless its
 * columns say that they are longitudes and latitudes.
 */
export function parseTargets(
  { table, rows }: CsvFile,
  mapping: CsvColumnMapping,
  crsCode: string,
  chosenCrsCode: string | null = null,
): ParsedTargets {
  const isGeographic = findCsvCrs(table, mapping) === WGS84_CRS_CODE;
  const fileCrsCode = chosenCrsCode ?? (isGeographic ? WGS84_CRS_CODE : crsCode);
  const { toWgs84 } = getCrsTransform(fileCrsCode);
  const failures = createNoticeLog();
  let hasSwappedAxes = false;
  let suggestedCrsCodes: string[] | undefined;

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
    suggestedCrsCodes ??= suggestFileCrs(geometry.coordinates, crsCode);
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
  return {
    targets,
    failures: failures.listNotices(),
    hasSwappedAxes,
    fileCrsCode,
    suggestedCrsCodes: suggestedCrsCodes ?? [],
  };
}
