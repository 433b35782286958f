import chunk from 'lodash/chunk';

import type { Report, ReportLayer } from '@/services/report/types';

import { renderFeatureTable } from './featureTable';
import { type Markup, markup } from './markup';
import { renderPlanSection } from './planSection';
import { renderStakeOutSection } from './stakeOutSection';
import { renderStyles } from './styles';
import { renderSummarySection } from './summarySection';
import { renderVertexTable } from './vertexTable';

const PHOTOS_PER_ROW = 4;

function renderLayerSection(report: Report, reportLayer: ReportLayer): Markup {
  const { t, formatters } = report;
  const { name, accuracyClassSettings: settings } = reportLayer.layer;
  const classLimits =
    settings &&
    t('report.classLimits', {
      classA: formatters.formatLength(settings.classALimitM),
      classB: formatters.formatLength(settings.classBLimitM),
      detection: formatters.formatLength(settings.detectionUncertaintyM),
    });
  return markup`<h2>${name}</h2>${classLimits && markup`<p class="lead">${classLimits}</p>`}
${renderFeatureTable(report, reportLayer)}
${report.includesVertices && markup`<h3>${t('report.coordinates')}</h3>${renderVertexTable(report, reportLayer)}`}`;
}

function renderPhotoSection({ photos, t, formatters }: Report): Markup {
  const figures = photos.map(
    ({ featureTitle, layerName, takenAt, jpegBase64 }) =>
      markup`<figure><img alt="" src="data:image/jpeg;base64,${jpegBase64}">
<figcaption><b>${featureTitle}</b> · ${layerName}<div class="muted">${formatters.formatDateTime(takenAt)}</div></figcaption></figure>`,
  );
  const rows = chunk(figures, PHOTOS_PER_ROW).map(
    (row) => markup`<div class="photos">${row}</div>`,
  );
  return markup`<h2>${t('report.photos')}</h2>${rows}`;
}

/** Returns a self-contained page: its fonts and images are data URIs, and it has no script. */
export function buildReportHtml(report: Report): string {
  const { project, layers, photos, t, formatters } = report;
  return markup`<!DOCTYPE html>
<html lang="${formatters.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${t('report.title')} · ${project.name}</title>${renderStyles(report)}</head>
<body>${renderSummarySection(report)}${renderPlanSection(report)}
<section class="page">${layers.map((layer) => renderLayerSection(report, layer))}
${renderStakeOutSection(report)}${photos.length > 0 && renderPhotoSection(report)}</section>
</body></html>`.html;
}
