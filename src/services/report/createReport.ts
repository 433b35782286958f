import { toBase64 } from '@exodus/bytes/base64.js';
import isEqual from 'lodash/isEqual';

import { AppError } from '@/domain/errors/AppError';
import { toWriteError } from '@/domain/errors/writeError';
import { EMPTY_JOB_DETAILS } from '@/domain/projects/types';
import { countStakedTargets } from '@/domain/stakeOut/targets';
import { toSafeBaseName } from '@/formats/shared/fileNames';
import { getFileSizeBytes } from '@/services/files/getFileSizeBytes';
import type { ServiceContext } from '@/services/ServiceContext';
import { createUserFormatters } from '@/services/settings/createUserFormatters';
import { createStageControl, reportProgress, type TaskControl } from '@/services/tasks/taskControl';
import { createTemporaryPath } from '@/storage/paths';
import { getProject, updateProject } from '@/storage/projects/projectRepository';
import { listStakeTargets } from '@/storage/stakeOut/stakeTargetRepository';

import { buildReportHtml } from './html/buildReportHtml';
import { A4_PAGE, REPORT_FONTS } from './html/styles';
import { loadBaseGeometries } from './loadBaseGeometries';
import { loadReportLayers } from './loadReportLayers';
import { loadReportPhotos } from './loadReportPhotos';
import type { Report, ReportFile, ReportRequest } from './types';

/**
 * Android's web view loads the HTML as a Base64 data URL, which Chromium limits to 20 MiB
 * (`kMaxLengthOfDataURLString`). The remainder allows for characters of several bytes.
 */
const MAX_HTML_LENGTH = 14_000_000;

function loadFonts({ platform }: ServiceContext): Promise<Report['fonts']> {
  return Promise.all(
    Object.values(REPORT_FONTS).map(async (name) => ({
      name,
      base64: toBase64(await platform.printer.readFontBytes(name)),
    })),
  );
}

async function loadReport(
  context: ServiceContext,
  { projectId, layerIds, includesVertices, includesStakeOut, includesPhotos }: ReportRequest,
  control: TaskControl,
): Promise<Report & { missingPhotoCount: number }> {
  const { database, platform, i18n } = context;
  const layers = await loadReportLayers(context, layerIds, createStageControl(control, 0, 0.2));
  const stakeTargets = includesStakeOut
    ? await database.read((session) => listStakeTargets(session, projectId))
    : [];
  if (layers.length === 0 && countStakedTargets(stakeTargets) === 0) {
    throw new AppError('report.errors.noContent', `layerIds=${layerIds.join()} have no features`);
  }
  const project = await database.read((session) => getProject(session, projectId));
  const photoControl = createStageControl(control, 0.2, 1);
  return {
    ...(await loadReportPhotos(context, includesPhotos ? layers : [], photoControl)),
    project,
    issuedAt: new Date().toISOString(),
    layers,
    stakeTargets,
    baseGeometries: await loadBaseGeometries(context, { project, layers, stakeTargets }),
    fonts: await loadFonts(context),
    includesVertices,
    repeatsTableHeaders: platform.printer.repeatsTableHeaders,
    t: i18n.t,
    formatters: createUserFormatters(context),
  };
}

/** Unchanged details are not written, because a write marks the project's backup as outdated. */
function saveJobDetails(
  { database }: ServiceContext,
  { projectId, jobDetails }: ReportRequest,
): Promise<void> {
  return database.write(async (transaction) => {
    const project = await getProject(transaction, projectId);
    if (!isEqual(project.jobDetails ?? EMPTY_JOB_DETAILS, jobDetails)) {
      await updateProject(transaction, projectId, { jobDetails });
    }
  });
}

/** Saves the job details with the project, and prints the report to a temporary file. */
export async function createReport(
  context: ServiceContext,
  request: ReportRequest,
  control: TaskControl = {},
): Promise<ReportFile> {
  const { platform } = context;
  await saveJobDetails(context, request);
  const report = await loadReport(context, request, createStageControl(control, 0, 0.7));
  const html = buildReportHtml(report);
  if (html.length > MAX_HTML_LENGTH) {
    throw new AppError(
      'report.errors.tooLarge',
      `html.length=${html.length} exceeds MAX_HTML_LENGTH=${MAX_HTML_LENGTH}`,
    );
  }
  await reportProgress(control, 0.8);

  const baseName = toSafeBaseName(`${report.project.name} - ${report.t('report.title')}`);
  const file = await platform.printer
    .printDocument(html, A4_PAGE, `${createTemporaryPath()}/${baseName}`)
    .catch((error: unknown) => {
      throw toWriteError(error);
    });
  await reportProgress(control, 1);
  const sizeBytes = await getFileSizeBytes(platform.files, file.path);
  return { ...file, sizeBytes, missingPhotoCount: report.missingPhotoCount };
}
