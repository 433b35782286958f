import { classifyFeature } from '@/domain/accuracyClass/classify';
import { getAttribute, isEmptyValue } from '@/domain/features/attributes';
import { isMediaField } from '@/domain/forms/fields';
import type { FieldDefinition } from '@/domain/forms/types';
import { getGeometryType } from '@/domain/geometry/coordinates';
import { computeAreaM2, computeLengthM } from '@/domain/geometry/measures';
import { describeFieldValue } from '@/i18n/describeField';
import { getEstimatePrefix } from '@/i18n/describeMeasurement';
import type { Report, ReportFeature, ReportLayer } from '@/services/report/types';

import { createLengthColumn, renderClassBadge } from './cells';
import { type Markup, markup } from './markup';
import { type Column, renderTable } from './table';

/** More attributes do not fit the width of the page, and share one column. */
const MAX_ATTRIBUTE_COLUMN_COUNT = 5;

function listAttributeColumns(
  { t, formatters }: Report,
  { fields, features }: ReportLayer,
): Column<ReportFeature>[] {
  function describeValue(field: FieldDefinition, feature: ReportFeature): string | null {
    const value = getAttribute(feature.attributes, field.key);
    return isEmptyValue(value) ? null : describeFieldValue(t, formatters, field, value);
  }

  // An attribute that only repeats the title of each feature needs no column.
  const shownFields = fields.filter(
    (field) =>
      !isMediaField(field) &&
      features.some(
        (feature) => (describeValue(field, feature) ?? feature.title) !== feature.title,
      ),
  );
  if (shownFields.length <= MAX_ATTRIBUTE_COLUMN_COUNT) {
    return shownFields.map((field) => ({
      title: field.label,
      getCell: (feature) => describeValue(field, feature),
    }));
  }
  const renderAttribute = (field: FieldDefinition, feature: ReportFeature): Markup | null => {
    const value = describeValue(field, feature);
    return value ? markup`<div><span class="muted">${field.label}</span> ${value}</div>` : null;
  };
  return [
    {
      title: t('features.sheet.attributes'),
      getCell: (feature) => shownFields.map((field) => renderAttribute(field, feature)),
    },
  ];
}

export function renderFeatureTable(report: Report, reportLayer: ReportLayer): Markup {
  const { project, t, formatters } = report;
  const classSettings = reportLayer.layer.accuracyClassSettings;
  const columns: Column<ReportFeature>[] = [
    { title: t('features.title'), style: 'name', getCell: (feature) => feature.title },
    ...listAttributeColumns(report, reportLayer),
    createLengthColumn(
      report,
      t('features.sheet.length'),
      ({ geometry }) =>
        getGeometryType(geometry) === 'line' ? computeLengthM(geometry, project.crsCode) : null,
      2,
    ),
    {
      title: `${t('features.sheet.area')} (${formatters.lengthSymbol}²)`,
      style: 'number',
      getCell: ({ geometry }) =>
        getGeometryType(geometry) === 'polygon'
          ? formatters.describeArea(computeAreaM2(geometry, project.crsCode)).value
          : null,
    },
    {
      title: `${t('report.column.horizontalAccuracyM')} (${formatters.lengthSymbol})`,
      style: 'number',
      getCell({ meanAccuracyM, vertices }) {
        if (meanAccuracyM === null) return null;
        return getEstimatePrefix(vertices) + formatters.describeAccuracy(meanAccuracyM).value;
      },
    },
    {
      title: t('report.column.accuracyClass'),
      style: 'compact',
      getCell: ({ vertices }) =>
        classSettings && renderClassBadge(report, classifyFeature(vertices, classSettings)),
    },
  ];
  return renderTable(report, columns, reportLayer.features);
}
