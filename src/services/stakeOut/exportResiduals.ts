import { toWriteError } from '@/domain/errors/writeError';
import type { AttributeValue } from '@/domain/features/types';
import { getCrs } from '@/domain/geodesy/crs';
import type { Project } from '@/domain/projects/types';
import type { Guidance } from '@/domain/stakeOut/guidance';
import { computeResidual, getTargetStatus } from '@/domain/stakeOut/targets';
import type { StakeTarget } from '@/domain/stakeOut/types';
import { BYTE_ORDER_MARK, formatCsvRow } from '@/formats/csv/csvText';
import { csvWriter } from '@/formats/csv/csvWriter';
import type { CsvDialect } from '@/formats/csv/types';
import { writeText } from '@/formats/shared/bytes';
import { toSafeBaseName } from '@/formats/shared/fileNames';
import { DEGREE_SCALE, METRE_SCALE, roundToScale } from '@/formats/shared/precision';
import { EXPORTS_DIRECTORY } from '@/services/export/exportSources';
import {
  type ComputedColumn,
  defineColumn,
  describeHeightReferences,
} from '@/services/export/surveyColumns';
import type { ExportResult } from '@/services/export/types';
import type { ServiceContext } from '@/services/ServiceContext';
import { getProject } from '@/storage/projects/projectRepository';
import { listStakeTargets } from '@/storage/stakeOut/stakeTargetRepository';

type ResidualRow = StakeTarget & { residual: Guidance | null; toleranceM: number };

/** A difference is measured − design. `x`, `y` and `z` let the file be imported as targets again. */
const RESIDUAL_COLUMNS: ComputedColumn<ResidualRow>[] = [
  defineColumn('name', 'text', (row) => row.name),
  defineColumn('x', 'real', (row) => row.x),
  defineColumn('y', 'real', (row) => row.y),
  defineColumn('z', 'real', (row) => row.z),
  defineColumn('staked', 'boolean', (row) => row.staked),
  defineColumn('measured_x', 'real', (row) => row.measuredX),
  defineColumn('measured_y', 'real', (row) => row.measuredY),
  defineColumn('measured_z', 'real', (row) => row.measuredZ),
  defineColumn('delta_east_m', 'real', ({ residual }) => residual && -residual.eastM),
  defineColumn('delta_north_m', 'real', ({ residual }) => residual && -residual.northM),
  defineColumn('delta_z_m', 'real', ({ residual }) =>
    residual?.height.status === 'known' ? residual.height.cutM : null,
  ),
  defineColumn('residual_m', 'real', (row) => row.residualM),
  defineColumn('tolerance_m', 'real', (row) => row.toleranceM),
  defineColumn('in_tolerance', 'boolean', (row) =>
    row.residualM === null ? null : getTargetStatus(row, row.toleranceM) === 'within',
  ),
  defineColumn('accuracy_m', 'real', (row) => row.measurement?.horizontalAccuracyM),
  defineColumn('acc_estim', 'boolean', (row) => row.measurement?.isAccuracyEstimated),
  defineColumn('fix_type', 'text', (row) => row.measurement?.fixType),
  defineColumn('samples', 'integer', (row) => row.measurement?.sampleCount),
  defineColumn('height_ref', 'text', (row) =>
    describeHeightReferences([{ heightReference: row.measuredHeightReference }]),
  ),
  defineColumn('time_utc', 'text', (row) => row.stakedAt),
];

const HORIZONTAL_COLUMN_NAMES = ['x', 'y', 'measured_x', 'measured_y'];

function listCells(target: StakeTarget, project: Project): (AttributeValue | undefined)[] {
  const row = {
    ...target,
    residual: computeResidual(target, project),
    toleranceM: project.stakeToleranceM,
  };
  const { isGeographic } = getCrs(project.crsCode);
  return RESIDUAL_COLUMNS.map((column) => {
    const value = column.getValue(row);
    const isInDegrees = isGeographic && HORIZONTAL_COLUMN_NAMES.includes(column.name);
    return typeof value === 'number'
      ? roundToScale(value, isInDegrees ? DEGREE_SCALE : METRE_SCALE)
      : value;
  });
}

/** Writes one row for each target, staked or not, in the project's CRS. */
export async function exportResiduals(
  { database, platform, i18n }: ServiceContext,
  projectId: string,
  dialect: CsvDialect,
): Promise<Pick<ExportResult, 'path' | 'mimeType'>> {
  const project = await database.read((session) => getProject(session, projectId));
  const targets = await database.read((session) => listStakeTargets(session, projectId));
  const rows = [
    RESIDUAL_COLUMNS.map((column) => column.name),
    ...targets.map((target) => listCells(target, project)),
  ];
  const text = BYTE_ORDER_MARK + rows.map((cells) => formatCsvRow(cells, dialect)).join('');
  const baseName = toSafeBaseName(i18n.t('stakeOut.names.file', { projectName: project.name }));
  const path = `${EXPORTS_DIRECTORY}/${baseName}.${csvWriter.extension}`;
  try {
    await platform.files.writeFile(path, (sink) => writeText(sink, text));
  } catch (error) {
    throw toWriteError(error);
  }
  return { path, mimeType: csvWriter.mimeType };
}
