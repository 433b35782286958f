import type { AccuracyClass } from '@/domain/accuracyClass/types';
import type { VertexMeasurement } from '@/domain/features/types';
import { getCrs } from '@/domain/geodesy/crs';
import type { Coordinate } from '@/domain/geometry/types';
import { getEstimatePrefix } from '@/i18n/describeMeasurement';
import type { Report } from '@/services/report/types';
import { accuracyClassIntents } from '@/theme/accuracyClassColors';

import type { Markup } from './markup';
import { type Column, renderBadge } from './table';

const DEGREE_DECIMAL_COUNT = 8;
export const METRE_DECIMAL_COUNT = 3;

/** `getPoint` returns a coordinate in the project CRS. */
export function listAxisColumns<Row>(
  { project, t, formatters }: Report,
  getPoint: (row: Row) => Coordinate,
): Column<Row>[] {
  const { isGeographic } = getCrs(project.crsCode);
  const decimalCount = isGeographic ? DEGREE_DECIMAL_COUNT : METRE_DECIMAL_COUNT;
  const titles = isGeographic
    ? [`${t('position.axes.longitude')} (°)`, `${t('position.axes.latitude')} (°)`]
    : ['X (m)', 'Y (m)'];
  return titles.map((title, axisIndex) => ({
    title,
    style: 'number',
    getCell: (row) => formatters.formatNumber(getPoint(row)[axisIndex] ?? null, decimalCount),
  }));
}

/** The values are in the user's length unit, which the title names. */
export function createLengthColumn<Row>(
  { formatters }: Report,
  title: string,
  getLengthM: (row: Row) => number | null,
  decimalCount = METRE_DECIMAL_COUNT,
): Column<Row> {
  return {
    title: `${title} (${formatters.lengthSymbol})`,
    style: 'number',
    getCell(row) {
      const lengthM = getLengthM(row);
      return lengthM === null ? null : formatters.describeLength(lengthM, decimalCount).value;
    },
  };
}

export function createAccuracyColumn<Row extends { measurement: VertexMeasurement | null }>(
  { t, formatters }: Report,
  axis: 'horizontalAccuracyM' | 'verticalAccuracyM',
): Column<Row> {
  return {
    title: `${t(`report.column.${axis}`)} (${formatters.lengthSymbol})`,
    style: 'number',
    getCell({ measurement }) {
      const accuracyM = measurement?.[axis] ?? null;
      if (accuracyM === null) return null;
      return getEstimatePrefix([{ measurement }]) + formatters.describeAccuracy(accuracyM).value;
    },
  };
}

export function renderClassBadge({ t }: Report, accuracyClass: AccuracyClass): Markup {
  const label = accuracyClass === 'unclassified' ? t('report.unclassified') : accuracyClass;
  return renderBadge(label, accuracyClassIntents[accuracyClass]);
}
