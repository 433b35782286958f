import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';

import { convertGasValue } from '@/domain/gas/gasUnits';
import {
  isMonthFirstTime,
  isTimeWithoutDate,
  type LogClock,
  parseLogTime,
} from '@/domain/gas/parseLogTime';
import type { GasReading, GasScale } from '@/domain/gas/types';
import { isInAreaOfUse } from '@/domain/geodesy/crs';
import { WGS84_CRS_CODE } from '@/domain/geodesy/crsCatalogue';
import { getCrsTransform } from '@/domain/geodesy/transform';
import type { Coordinate } from '@/domain/geometry/types';
import type { Project } from '@/domain/projects/types';
import { interpolateTrack, type TimedPoint } from '@/domain/tracks/interpolateTrack';
import { type CsvRow, isFilledCell } from '@/formats/csv/csvTable';
import { findCsvCrs } from '@/formats/csv/findCsvCrs';
import { getCellText, readRowGeometry } from '@/formats/csv/rowGeometry';
import type { CsvColumnMapping } from '@/formats/csv/types';
import { createNoticeLog, type Notice, type NoticeCode, type NoticeLog } from '@/formats/notices';
import { type CsvFile, pickCsvFile } from '@/services/import/pickCsvFile';
import type { ServiceContext } from '@/services/ServiceContext';
import { reportProgress } from '@/services/tasks/taskControl';
import { visitTrackPoints } from '@/services/tracks/readTrack';
import { listTracks } from '@/storage/tracks/trackRepository';

import { findRowUnit, type GasColumns } from './gasColumns';

const ROWS_PER_BATCH = 200;

export interface GasMapping {
  columns: GasColumns;
  position: CsvColumnMapping;
  clock: LogClock;
  /** The values are converted to its unit. */
  scale: GasScale;
}

export interface ParsedGasFile {
  readings: GasReading[];
  /** The rows that are skipped, by cause. */
  failures: Notice[];
}

interface RowContext {
  file: CsvFile;
  mapping: GasMapping;
  projectCrsCode: string;
  fileCrsCode: string;
  isMonthFirst: boolean;
  trackPoints: TimedPoint[];
  failures: NoticeLog;
}

export function pickGasFile(context: ServiceContext): Promise<CsvFile | null> {
  return pickCsvFile(context, { maxRowCount: 100_000, errorCode: 'gas.errors.tooManyRows' });
}

function getTimeText(row: CsvRow, { date, time }: GasColumns): string {
  const timeText = getCellText(row, time);
  // A spreadsheet may write a date with a time of midnight.
  const dateText = getCellText(row, date).replace(/[T ]00:00.*/, '');
  return isTimeWithoutDate(timeText) ? `${dateText} ${timeText}`.trim() : timeText;
}

async function readTrackPoints(context: ServiceContext, projectId: string): Promise<TimedPoint[]> {
  const points: TimedPoint[] = [];
  for (const track of await context.database.read((session) => listTracks(session, projectId))) {
    await visitTrackPoints(context, track, (page) => {
      points.push(...page.map((point) => ({ ...point, timeMs: Date.parse(point.measuredAt) })));
    });
  }
  return sortBy(points, 'timeMs');
}

function skipRow({ failures }: RowContext, row: CsvRow, code: NoticeCode, text = ''): null {
  failures.addNotice(code, { lineNumber: row.lineNumber, text });
  return null;
}

function readStatedPosition(context: RowContext, row: CsvRow): Coordinate | null {
  const { file, mapping, failures, fileCrsCode, projectCrsCode } = context;
  const geometry = readRowGeometry(file.table, row, mapping.position, failures);
  if (geometry?.type !== 'Point') {
    return geometry && skipRow(context, row, 'notAPoint');
  }
  const coordinate = getCrsTransform(fileCrsCode).toWgs84(geometry.coordinates);
  return isInAreaOfUse(projectCrsCode, coordinate)
    ? coordinate
    : skipRow(context, row, 'outsideProjectArea', geometry.coordinates.join(' ; '));
}

function readRow(context: RowContext, row: CsvRow): GasReading | null {
  const { table } = context.file;
  const { columns, position, clock, scale } = context.mapping;
  if (row.cells.slice(table.columnNames.length).some(isFilledCell)) {
    return skipRow(context, row, 'extraCells');
  }
  const valueText = getCellText(row, columns.value);
  const statedValue = table.parseNumber(valueText);
  if (statedValue === null) return skipRow(context, row, 'invalidValue', valueText);
  const statedUnit = findRowUnit(table.columnNames, columns, row);
  const value = convertGasValue(statedValue, statedUnit, scale.unit);

  const timeText = getTimeText(row, columns);
  const timeMs = parseLogTime(timeText, clock, context.isMonthFirst);
  const { x, y, wkt, latitudeLongitude } = position;
  if ([x, y, wkt, latitudeLongitude].some((index) => getCellText(row, index) !== '')) {
    const coordinate = readStatedPosition(context, row);
    return coordinate && { coordinate, value, timeMs, timeText };
  }
  if (timeMs === null) return skipRow(context, row, 'invalidTime', timeText);

  const coordinate = interpolateTrack(context.trackPoints, timeMs);
  return coordinate
    ? { coordinate, value, timeMs }
    : skipRow(context, row, 'outsideTrack', timeText);
}

/** A row without coordinates is placed along the tracks of the project, by its time. */
export async function parseGasFile(
  context: ServiceContext,
  project: Pick<Project, 'id' | 'crsCode'>,
  file: CsvFile,
  mapping: GasMapping,
): Promise<ParsedGasFile> {
  const isGeographic = findCsvCrs(file.table, mapping.position) === WGS84_CRS_CODE;
  const rowContext: RowContext = {
    file,
    mapping,
    projectCrsCode: project.crsCode,
    fileCrsCode: isGeographic ? WGS84_CRS_CODE : project.crsCode,
    isMonthFirst: file.rows.some((row) => isMonthFirstTime(getTimeText(row, mapping.columns))),
    trackPoints: await readTrackPoints(context, project.id),
    failures: createNoticeLog(),
  };
  const rows = mapping.columns.value === undefined ? [] : file.rows;
  const readings: GasReading[] = [];
  for (const [batchIndex, batch] of chunk(rows, ROWS_PER_BATCH).entries()) {
    readings.push(...batch.flatMap((row) => readRow(rowContext, row) ?? []));
    await reportProgress({}, (batchIndex * ROWS_PER_BATCH) / rows.length);
  }
  return { readings, failures: rowContext.failures.listNotices() };
}
