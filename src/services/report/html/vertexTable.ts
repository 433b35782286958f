import memoize from 'lodash/memoize';

import { classifyVertex } from '@/domain/accuracyClass/classify';
import { computeNetworkZ, getDepthM } from '@/domain/detector/networkLevel';
import { ELLIPSOID_HEIGHT_REFERENCE, type Vertex } from '@/domain/features/types';
import { getCrsTransform } from '@/domain/geodesy/transform';
import type { Coordinate } from '@/domain/geometry/types';
import { describeHeightReference } from '@/i18n/describeMeasurement';
import type { Report, ReportLayer } from '@/services/report/types';

import {
  createAccuracyColumn,
  createLengthColumn,
  listAxisColumns,
  METRE_DECIMAL_COUNT,
  renderClassBadge,
} from './cells';
import { type Content, type Markup, markup } from './markup';
import { type Column, renderTable } from './table';

interface VertexRow extends Vertex {
  featureTitle: string;
  /** `null` for a single point. */
  vertexNumber: number | null;
  projectPoint: Coordinate;
}

/** A height that is not in the project's reference names its own. */
function renderHeight(report: Report, z: number | null, { heightReference }: Vertex): Content {
  const { project, t, formatters } = report;
  if (z === null) return null;
  const text = formatters.formatNumber(z, METRE_DECIMAL_COUNT);
  if (heightReference === (project.geoidId ?? ELLIPSOID_HEIGHT_REFERENCE)) return text;

  const label =
    heightReference === null
      ? t('report.unknownReference')
      : describeHeightReference(t, heightReference);
  return markup`${text}<div class="muted">${label}</div>`;
}

export function renderVertexTable(report: Report, { layer, features }: ReportLayer): Markup {
  const { project, t } = report;
  const classSettings = layer.accuracyClassSettings;
  const transform = getCrsTransform(project.crsCode);
  // Translating is slow, and a table has thousands of rows with a few distinct sources.
  const describeSource = memoize(
    ({ origin, measurement }: Vertex) =>
      origin === 'gnss' && measurement
        ? t(`position.fixType.${measurement.fixType}`)
        : t(`features.origin.${origin}`),
    ({ origin, measurement }) => `${origin} ${measurement?.fixType}`,
  );

  const columns: Column<VertexRow>[] = [
    { title: t('features.title'), style: 'name', getCell: (row) => row.featureTitle },
    { title: t('report.column.vertexNumber'), style: 'number', getCell: (row) => row.vertexNumber },
    ...listAxisColumns<VertexRow>(report, (row) => row.projectPoint),
    {
      title: 'Z (m)',
      style: 'number',
      getCell: (row) => renderHeight(report, row.coordinate[2] ?? null, row),
    },
    createLengthColumn(report, t('report.column.depth'), getDepthM, 2),
    {
      title: `${t('report.column.networkZ')} (m)`,
      style: 'number',
      getCell: (row) => renderHeight(report, computeNetworkZ(row), row),
    },
    createAccuracyColumn(report, 'horizontalAccuracyM'),
    createAccuracyColumn(report, 'verticalAccuracyM'),
    { title: t('features.vertex.origin'), getCell: describeSource },
    {
      title: t('report.column.accuracyClass'),
      style: 'compact',
      getCell: (row) =>
        classSettings && renderClassBadge(report, classifyVertex(row, classSettings)),
    },
  ];
  const rows = features.flatMap(({ title, vertices }) =>
    vertices.map((vertex, vertexIndex) => ({
      ...vertex,
      featureTitle: title,
      vertexNumber: vertices.length > 1 ? vertexIndex + 1 : null,
      projectPoint: transform.fromWgs84(vertex.coordinate),
    })),
  );
  return renderTable(report, columns, rows);
}
