import { WGS84_CRS_CODE } from '@/domain/geodesy/crsCatalogue';

import { isGeographicMapping } from './columnMapping';
import { parseAngleDeg } from './csvAngles';
import type { CsvTable } from './csvTable';
import { getCellText } from './rowGeometry';
import type { CsvColumnMapping } from './types';

const MAX_ANGLE_DEG = 360;

/** Returns the code of the CRS that the mapped columns state by their headers or their values. */
export function findCsvCrs(table: CsvTable, mapping: CsvColumnMapping): string | null {
  const sampleTexts = table.sampleRows
    .map((cells) => getCellText({ lineNumber: 0, cells }, mapping.wkt ?? mapping.y))
    .filter((text) => text !== '');
  if (mapping.wkt !== undefined) {
    const srid = /^SRID=(\d+);/i.exec(sampleTexts[0] ?? '')?.[1];
    return srid ? `EPSG:${srid}` : null;
  }
  // Columns called Longitude and Latitude sometimes hold grid coordinates.
  const gridValues = sampleTexts.filter(
    (text) => Math.abs(table.parseNumber(text) ?? 0) > MAX_ANGLE_DEG,
  );
  if (gridValues.length > sampleTexts.length / 2) return null;
  const hasAngles = sampleTexts.some((text) => parseAngleDeg(text, 'latitude') !== null);
  return hasAngles || isGeographicMapping(table.columnNames, mapping) ? WGS84_CRS_CODE : null;
}
