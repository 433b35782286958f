import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import meanBy from 'lodash/meanBy';
import min from 'lodash/min';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { VertexMeasurement } from '@/domain/features/types';
import { getCrs } from '@/domain/geodesy/crs';
import { getVerticalDatumLabel } from '@/domain/geodesy/geoidCatalogue';
import { getGeometryType } from '@/domain/geometry/coordinates';
import { computeLengthM, computeTotalAreaM2 } from '@/domain/geometry/measures';
import { countStakedTargets } from '@/domain/stakeOut/targets';
import { getEstimatePrefix } from '@/i18n/describeMeasurement';
import { readRawDepthM } from '@/protocols/radiodetection/locatorDecoder';
import type { Report, ReportLayer } from '@/services/report/types';

import { METRE_DECIMAL_COUNT } from './cells';
import { type Markup, markup } from './markup';
import { renderLayerSymbol } from './planSymbols';
import { type Column, renderTable } from './table';

/** An entry with an empty value is left out. */
type Entry = [label: string, value: string | undefined];

function renderEntries(className: string, entries: Entry[]): Markup {
  const items = entries.map(([label, value]) =>
    value?.trim() ? markup`<div><dt>${label}</dt><dd>${value}</dd></div>` : null,
  );
  return markup`<dl class="${className}">${items}</dl>`;
}

function describeRange<Value>(values: Value[], formatValue: (value: Value) => string): string {
  const limits = [min(values), max(values)].filter((value) => value !== undefined);
  return uniq(limits.map((value) => formatValue(value))).join(' – ');
}

function describeMeanAccuracy({ formatters }: Report, measurements: VertexMeasurement[]): string {
  const accuracyM = measurements.length > 0 ? meanBy(measurements, 'horizontalAccuracyM') : null;
  const prefix = getEstimatePrefix(measurements.map((measurement) => ({ measurement })));
  return prefix + formatters.formatAccuracy(accuracyM);
}

/** Rounds down, so that 100 % means every measurement. */
function describeFixedShare(measurements: VertexMeasurement[]): string {
  const fixedCount = measurements.filter(({ fixType }) => fixType === 'rtkFixed').length;
  return fixedCount === 0 ? '' : `${Math.floor((100 * fixedCount) / measurements.length)}\u00a0%`;
}

function renderHeader({ project, issuedAt, t, formatters }: Report): Markup {
  const entries = renderEntries('job', [
    [t('report.job.client'), project.jobDetails?.client],
    [t('report.job.reference'), project.jobDetails?.reference],
    [t('report.job.operator'), project.jobDetails?.operator],
    [t('report.issuedOn'), formatters.formatDate(issuedAt)],
  ]);
  return markup`<header><p>${t('report.title')}</p><h1>${project.name}</h1>${entries}</header>`;
}

function renderFigures(report: Report, measurements: VertexMeasurement[]): Markup {
  const { layers, stakeTargets, t, formatters } = report;
  const featureCount = sumBy(layers, ({ features }) => features.length);
  return renderEntries('figures', [
    featureCount > 0
      ? [t('report.column.features'), formatters.formatNumber(featureCount)]
      : [t('report.plan.stakes'), formatters.formatNumber(countStakedTargets(stakeTargets))],
    [t('report.column.measurements'), formatters.formatNumber(measurements.length)],
    [t('features.sheet.meanAccuracy'), describeMeanAccuracy(report, measurements)],
    [t('position.fixType.rtkFixed'), describeFixedShare(measurements)],
  ]);
}

function describeDepthSources({ layers, t }: Report): string {
  const readings = layers
    .flatMap(({ features }) => features)
    .flatMap(({ vertices }) => vertices)
    .flatMap(({ reading }) => (reading?.depthM ? reading : []));
  // A depth that was typed over a reading keeps the raw text of that reading.
  const [detectedReadings, typedReadings] = partition(
    readings,
    ({ raw, depthM }) => raw !== null && readRawDepthM(raw) === depthM,
  );
  return compact([
    detectedReadings.length > 0 &&
      t('report.references.detectedDepths', { count: detectedReadings.length }),
    typedReadings.length > 0 && t('report.references.typedDepths', { count: typedReadings.length }),
  ]).join(', ');
}

function renderReferences(report: Report, measurements: VertexMeasurement[]): Markup {
  const { project, t, formatters } = report;
  const { name, epsgCode } = getCrs(project.crsCode);
  const { geoidId } = project;
  const heights = geoidId
    ? t('report.references.geoidHeights', { datum: getVerticalDatumLabel(geoidId), geoidId })
    : t('report.references.ellipsoidalHeights');
  const times = measurements.map((measurement) => measurement.measuredAt);
  return renderEntries('details', [
    [t('report.references.crs'), epsgCode === null ? name : `${name} (EPSG:${epsgCode})`],
    [t('report.references.heights'), heights],
    [t('report.references.threshold'), formatters.formatAccuracy(project.precisionThresholdM)],
    [t('report.references.depths'), describeDepthSources(report)],
    [t('report.references.surveyDates'), describeRange(times, formatters.formatDate)],
  ]);
}

function renderInstruments(report: Report, measurements: VertexMeasurement[]): Markup {
  const { t, formatters } = report;
  const columns: Column<[string, VertexMeasurement[]]>[] = [
    { title: t('features.vertex.instrument'), style: 'name', getCell: ([name]) => name },
    {
      title: t('features.vertex.fixType'),
      getCell: ([, rows]) =>
        uniq(rows.map((row) => row.fixType))
          .map((fixType) => t(`position.fixType.${fixType}`))
          .join(', '),
    },
    {
      title: t('features.vertex.antennaHeight'),
      style: 'number',
      getCell: ([, rows]) =>
        describeRange(
          rows.map((row) => row.antennaHeightM),
          (heightM) => formatters.formatLength(heightM, METRE_DECIMAL_COUNT),
        ),
    },
    {
      title: t('report.column.measurements'),
      style: 'number',
      getCell: ([, rows]) => formatters.formatNumber(rows.length),
    },
    {
      title: t('features.sheet.meanAccuracy'),
      style: 'number',
      getCell: ([, rows]) => describeMeanAccuracy(report, rows),
    },
  ];
  const instruments = Object.entries(groupBy(measurements, 'instrumentName'));
  return markup`<h2>${t('report.instruments')}</h2>${renderTable(report, columns, instruments)}`;
}

function renderLayerTotals(report: Report): Markup {
  const { project, layers, t, formatters } = report;
  const columns: Column<ReportLayer>[] = [
    {
      title: t('report.column.layer'),
      style: 'name',
      getCell: ({ layer }) => [renderLayerSymbol(layer, layer.color), layer.name],
    },
    {
      title: t('report.column.features'),
      style: 'number',
      getCell: ({ features }) => formatters.formatNumber(features.length),
    },
    {
      title: t('features.sheet.vertices'),
      style: 'number',
      getCell: ({ features }) => formatters.formatNumber(sumBy(features, 'vertices.length')),
    },
    {
      title: t('features.sheet.length'),
      style: 'number',
      getCell({ features }) {
        const lines = features.filter(({ geometry }) => getGeometryType(geometry) === 'line');
        const lengthM = sumBy(lines, ({ geometry }) => computeLengthM(geometry, project.crsCode));
        return lengthM > 0 ? formatters.formatLength(lengthM) : null;
      },
    },
    {
      title: t('features.sheet.area'),
      style: 'number',
      getCell({ features }) {
        const areaM2 = computeTotalAreaM2(features, project.crsCode);
        return areaM2 === 0 ? null : formatters.formatArea(areaM2);
      },
    },
  ];
  return markup`<h2>${t('report.contents')}</h2>${renderTable(report, columns, layers)}`;
}

export function renderSummarySection(report: Report): Markup {
  const { layers, stakeTargets, t } = report;
  const vertices = layers.flatMap(({ features }) => features.flatMap((row) => row.vertices));
  // A snapped vertex repeats the measurement of the point that it copies.
  const measurements = [...vertices.filter(({ origin }) => origin !== 'snapped'), ...stakeTargets]
    .map(({ measurement }) => measurement)
    .filter((measurement) => measurement !== null);
  const hasClasses = layers.some(({ layer }) => layer.accuracyClassSettings);
  const hasDepths = vertices.some((vertex) => vertex.reading?.depthM);
  const notes = [
    t('report.notes.accuracy'),
    t('report.notes.measures'),
    hasDepths && t('report.notes.depth'),
    hasClasses && `${t('report.notes.accuracyClass')} ${t('accuracyClass.disclaimer')}`,
  ];
  return markup`${renderHeader(report)}${renderFigures(report, measurements)}
<h2>${t('report.references.title')}</h2>${renderReferences(report, measurements)}
${measurements.length > 0 && renderInstruments(report, measurements)}
${layers.length > 0 && renderLayerTotals(report)}
<div class="unbreakable"><h2>${t('report.notes.title')}</h2>
${notes.map((note) => note && markup`<p class="note">${note}</p>`)}</div>`;
}
