import { isInAreaOfUse } from '@/domain/geodesy/crs';
import { WGS84_CRS_CODE } from '@/domain/geodesy/crsCatalogue';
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
}

/** Returns `null` when the user cancels the picker. */
export function pickTargetFile(context: ServiceContext): Promise<CsvFile | null> {
  return pickCsvFile(context, {
    maxRowCount: MAX_TARGET_COUNT,
    errorCode: 'stakeOut.errors.tooManyRows',
  });
}

/** Coordinates are in `crsCode`, unless their columns say that they are longitudes and latitudes. */
export function parseTargets(
  { table, rows }: CsvFile,
  mapping: CsvColumnMapping,
  crsCode: string,
): ParsedTargets {
  const fileCrsCode = findCsvCrs(table, mapping) === WGS84_CRS_CODE ? WGS84_CRS_CODE : crsCode;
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
