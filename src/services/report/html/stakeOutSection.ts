import type { Guidance } from '@/domain/stakeOut/guidance';
import { computeResidual, getTargetStatus } from '@/domain/stakeOut/targets';
import type { StakeTarget } from '@/domain/stakeOut/types';
import type { Report } from '@/services/report/types';

import {
  createAccuracyColumn,
  createLengthColumn,
  listAxisColumns,
  METRE_DECIMAL_COUNT,
} from './cells';
import { type Markup, markup } from './markup';
import { type Column, renderBadge, renderTable } from './table';

type ResidualRow = StakeTarget & { residual: Guidance; isInTolerance: boolean };

/** A difference is measured − design, whereas `residual` leads from the measurement to the design. */
function listColumns(report: Report): Column<ResidualRow>[] {
  const { t, formatters } = report;
  return [
    { title: t('report.stakeOut.target'), style: 'name', getCell: (row) => row.name },
    ...listAxisColumns<ResidualRow>(report, ({ x, y }) => [x, y]),
    {
      title: 'Z (m)',
      style: 'number',
      getCell: ({ z }) => (z === null ? null : formatters.formatNumber(z, METRE_DECIMAL_COUNT)),
    },
    createLengthColumn(report, 'ΔE', ({ residual }) => -residual.eastM),
    createLengthColumn(report, 'ΔN', ({ residual }) => -residual.northM),
    createLengthColumn(report, 'ΔZ', ({ residual: { height } }) =>
      height.status === 'known' ? height.cutM : null,
    ),
    createLengthColumn(report, t('report.stakeOut.residual'), (row) => row.residual.distanceM),
    createAccuracyColumn(report, 'horizontalAccuracyM'),
    {
      title: t('report.stakeOut.tolerance'),
      style: 'compact',
      getCell: (row) =>
        row.isInTolerance
          ? renderBadge(t('report.stakeOut.within'), 'success')
          : renderBadge(t('report.stakeOut.outside'), 'danger'),
    },
  ];
}

/** Returns `null` when no target is staked. */
export function renderStakeOutSection(report: Report): Markup | null {
  const { project, stakeTargets, t, formatters } = report;
  const rows = stakeTargets.flatMap((target) => {
    const residual = computeResidual(target, project);
    if (!residual) return [];
    const isInTolerance = getTargetStatus(target, project.stakeToleranceM) === 'within';
    return { ...target, residual, isInTolerance };
  });
  if (rows.length === 0) return null;

  const summary = t('report.stakeOut.summary', {
    stakedCount: rows.length,
    targetCount: stakeTargets.length,
    withinCount: rows.filter((row) => row.isInTolerance).length,
    tolerance: formatters.formatLength(project.stakeToleranceM, METRE_DECIMAL_COUNT),
  });
  return markup`<h2>${t('report.stakeOut.title')}</h2><p class="lead">${summary}</p>
${renderTable(report, listColumns(report), rows)}`;
}
