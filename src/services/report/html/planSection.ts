import uniqBy from 'lodash/uniqBy';

import { getLineColoringSettings, listClassSections } from '@/domain/accuracyClass/classSections';
import { getAttribute } from '@/domain/features/attributes';
import { getCrs } from '@/domain/geodesy/crs';
import { getWorkingPlane } from '@/domain/geodesy/workingPlane';
import { computeBounds, listPaths, mapVertices, mergeBounds } from '@/domain/geometry/coordinates';
import type { Geometry } from '@/domain/geometry/types';
import { getTargetCoordinate } from '@/domain/stakeOut/targets';
import { createLegend, getSymbology, OTHER_VALUES_COLOR } from '@/domain/symbology/symbology';
import { formatAttributeText } from '@/formats/shared/attributeValues';
import type { Report, ReportLayer } from '@/services/report/types';
import { accuracyClassColors } from '@/theme/accuracyClassColors';
import { colors } from '@/theme/colors';

import { type Markup, markup } from './markup';
import {
  createPlanFrame,
  PLAN_HEIGHT_PT,
  PLAN_WIDTH_PT,
  renderGrid,
  renderNorthArrow,
  renderScaleBar,
} from './planFrame';
import { renderLabels } from './planLabels';
import {
  renderBaseGeometry,
  renderBaseSymbol,
  renderGeometry,
  renderLayerSymbol,
  renderStake,
  renderSwatch,
} from './planSymbols';

interface PlanShape {
  geometry: Geometry;
  color: string;
  /** The legend entry within the layer. `null` when the layer has a single entry. */
  category: string | null;
}

interface PlanLayer extends ReportLayer {
  shapes: PlanShape[];
}

interface PlanStake {
  title: string;
  geometry: Extract<Geometry, { type: 'Point' }>;
}

/** Colours the features as the map does: by class, by option, or in their own colour. */
function listShapes({ t }: Report, { layer, fields, features }: ReportLayer): PlanShape[] {
  const classSettings = getLineColoringSettings(layer);
  if (classSettings) {
    return features
      .flatMap((feature) => listClassSections(feature, classSettings))
      .map(({ accuracyClass, coordinates }) => ({
        geometry: { type: 'LineString', coordinates },
        color: accuracyClassColors[accuracyClass],
        category: t(`accuracyClass.name.${accuracyClass}`),
      }));
  }
  const { colorFieldKey } = getSymbology(layer);
  const legend = createLegend(fields, colorFieldKey);
  const otherEntry = { option: t('layers.style.otherValues'), color: OTHER_VALUES_COLOR };
  return features.map(({ geometry, attributes, color }) => {
    if (colorFieldKey === null || legend.length === 0) {
      return { geometry, color: color ?? layer.color, category: null };
    }
    const value = formatAttributeText(getAttribute(attributes, colorFieldKey));
    const entry = legend.find(({ option }) => option === value) ?? otherEntry;
    return { geometry, color: entry.color, category: entry.option };
  });
}

function renderDrawing(report: Report, layers: PlanLayer[], stakes: PlanStake[]): Markup {
  const { project, t, formatters } = report;
  const items = [...stakes, ...layers.flatMap((layer) => layer.features)];
  const firstVertex = items.slice(0, 1).flatMap(({ geometry }) => listPaths(geometry).flat())[0];
  const plane = getWorkingPlane(project.crsCode, firstVertex ?? [0, 0]);
  const frame = createPlanFrame(
    items
      .map(({ geometry }) =>
        computeBounds(mapVertices(geometry, (point) => plane.fromWgs84(point))),
      )
      .reduce(mergeBounds),
  );
  const toPageGeometry = (geometry: Geometry): Geometry =>
    mapVertices(geometry, (point) => frame.toPage(plane.fromWgs84(point)));

  const layerDrawings = layers.map(({ layer, shapes }) =>
    shapes.map(({ geometry, color }) =>
      renderGeometry(toPageGeometry(geometry), getSymbology(layer), color),
    ),
  );
  const labels = items.map((item) => ({
    text: item.title,
    geometry: toPageGeometry(item.geometry),
  }));
  const crs = getCrs(project.crsCode);
  const caption = crs.isGeographic
    ? t('report.plan.geographicCaption')
    : t('report.plan.gridCaption', { crsName: crs.name });
  const scale = t('report.plan.scale', { denominator: frame.scaleDenominator });

  return markup`<svg class="plan" viewBox="0 0 ${PLAN_WIDTH_PT} ${PLAN_HEIGHT_PT}">
${report.baseGeometries.map((geometry) => renderBaseGeometry(toPageGeometry(geometry)))}
${!crs.isGeographic && renderGrid(frame, formatters)}
${layerDrawings.reverse()}
${stakes.map(({ geometry }) => renderStake(frame.toPage(plane.fromWgs84(geometry.coordinates))))}
${renderLabels(labels)}${renderScaleBar(frame, formatters)}${renderNorthArrow()}
<rect x="0.5" y="0.5" width="${PLAN_WIDTH_PT - 1}" height="${PLAN_HEIGHT_PT - 1}" fill="none" stroke="${colors.borderStrong}" stroke-width="0.7"/></svg>
<p class="note">${scale} ${caption}</p>`;
}

function renderLegendEntries({ layer, shapes }: PlanLayer): Markup[] {
  return uniqBy(shapes, 'category').map(({ category, color }) =>
    category === null
      ? markup`<div>${renderLayerSymbol(layer, layer.color)}${layer.name}</div>`
      : markup`<div>${renderLayerSymbol(layer, color)}${layer.name} · ${category}</div>`,
  );
}

/** `report` must hold a feature or a staked target. */
export function renderPlanSection(report: Report): Markup {
  const { project, t } = report;
  const layers = report.layers.map((layer) => ({ ...layer, shapes: listShapes(report, layer) }));
  const stakes = report.stakeTargets
    .filter((target) => target.staked)
    .map((target): PlanStake => ({
      title: target.name,
      geometry: { type: 'Point', coordinates: getTargetCoordinate(target, project.crsCode) },
    }));
  const baseEntry = markup`<div>${renderBaseSymbol()}${t('report.plan.base')}</div>`;
  const stakeEntry = markup`<div>${renderSwatch(renderStake([0, 0]))}${t('report.plan.stakes')}</div>`;

  return markup`<section class="page"><h2>${t('report.plan.title')}</h2>
${renderDrawing(report, layers, stakes)}
<h3>${t('report.plan.legend')}</h3>
<div class="legend">${layers.map(renderLegendEntries)}${stakes.length > 0 && stakeEntry}
${report.baseGeometries.length > 0 && baseEntry}</div></section>`;
}
