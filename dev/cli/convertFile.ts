import { copyFileSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createNodePlatform } from '@dev/fakes/createNodePlatform';

import { AppError } from '@/domain/errors/AppError';
import { identifyCrs } from '@/domain/geodesy/identifyCrs';
import { isCompleteMapping } from '@/formats/csv/columnMapping';
import { ARCHIVE_EXTENSION } from '@/formats/jalon/archiveLayout';
import type { Notice } from '@/formats/notices';
import { EXPORT_FORMAT_IDS, type ExportFormatId, FORMAT_WRITERS } from '@/formats/registry';
import { getBaseName, getExtension } from '@/formats/shared/fileNames';
import type { ReadQuestions } from '@/formats/types';
import { describeNotice, describeNoticeItem } from '@/i18n/describeNotice';
import type { PickedFile } from '@/platform/files';
import { writeArchive } from '@/services/archive/writeArchive';
import { exportLayers } from '@/services/export/exportLayers';
import { DEFAULT_EXPORT_SETTINGS } from '@/services/export/types';
import { importFile } from '@/services/import/importFile';
import { isSidecarOf, stageFiles } from '@/services/import/stageFiles';
import { DEFAULT_IMPORT_CHOICES } from '@/services/import/types';
import { createServiceContext, type ServiceContext } from '@/services/ServiceContext';
import { insertProject } from '@/storage/projects/projectRepository';

import { createToolProjectSettings } from './toolProject';

interface Conversion {
  inputPath: string;
  outputPath: string;
  crs: string;
  /** Replaces the CRS that the input declares. */
  sourceCrs?: string;
  onWarning: (text: string) => void;
}

function findFormatId(outputPath: string): ExportFormatId {
  const extension = getExtension(outputPath.replace(/\.zip$/i, ''));
  const formatId = EXPORT_FORMAT_IDS.find((id) => FORMAT_WRITERS[id].extension === extension);
  if (!formatId || (formatId === 'shp') !== (getExtension(outputPath) === 'zip')) {
    throw new Error(`No writer for the extension of outputPath=${outputPath}`);
  }
  return formatId;
}

function listInputFiles(inputPath: string): PickedFile[] {
  const inputName = basename(inputPath);
  const sidecarNames = readdirSync(dirname(inputPath)).filter((name) =>
    isSidecarOf(inputName, name),
  );
  return [inputName, ...sidecarNames].map((name) => {
    const path = join(dirname(inputPath), name);
    return { name, sizeBytes: statSync(path).size, uri: pathToFileURL(path).href };
  });
}

/** States what the preview would ask the user to confirm. */
function reportQuestions(
  { csvLayout, declaredUnit }: ReadQuestions,
  { onWarning }: Conversion,
): void {
  if (csvLayout && !isCompleteMapping(csvLayout.mapping)) {
    const columns = csvLayout.columnNames.join(', ');
    throw new AppError('import.errors.columnsRequired', `columnNames=${columns}`, { columns });
  }
  if (csvLayout?.isAmbiguous) {
    const { name: _name, ...mapping } = csvLayout.mapping;
    const names = csvLayout.columnNames.filter((_, index) =>
      Object.values(mapping).includes(index),
    );
    onWarning(`Several columns could hold the coordinates. Read from: ${names.join(', ')}`);
  }
  if (declaredUnit) {
    onWarning(`The file declares the unit ${declaredUnit.symbol}. Coordinates were not rescaled`);
  }
}

/** Returns the `FileStore` path of the result. */
async function importAndExport(context: ServiceContext, conversion: Conversion): Promise<string> {
  const { inputPath, outputPath, crs, sourceCrs, onWarning } = conversion;
  const { t } = context.i18n;
  function reportNotice(notice: Notice): void {
    const items = notice.items.map((item) => describeNoticeItem(t, item));
    onWarning([describeNotice(t, notice), ...items].join('\n  '));
  }

  const crsCode = sourceCrs === undefined ? null : identifyCrs(sourceCrs).code;
  const choices = { ...DEFAULT_IMPORT_CHOICES, crsCode, overridesDeclaredCrs: true };
  const projectName = getBaseName(basename(outputPath, '.zip'));
  const { id: projectId } = await context.database.write((transaction) =>
    insertProject(transaction, createToolProjectSettings(projectName, identifyCrs(crs).code)),
  );

  const layerIds: string[] = [];
  const source = await stageFiles(context, listInputFiles(inputPath));
  source.warnings.forEach(reportNotice);
  for (const path of source.paths) {
    const imported = await importFile(context, { projectId, path, choices });
    reportQuestions(imported.questions, conversion);
    imported.warnings.forEach(reportNotice);
    layerIds.push(...imported.layerIds);
  }
  if (getExtension(outputPath) === ARCHIVE_EXTENSION) {
    return (await writeArchive(context, { projectId, includesRasters: true })).path;
  }
  const settings = { ...DEFAULT_EXPORT_SETTINGS, formatId: findFormatId(outputPath) };
  const scopes = layerIds.map((layerId) => ({ layerId }));
  const exported = await exportLayers(context, { projectId, scopes, settings });
  exported.losses.forEach(reportNotice);
  return exported.path;
}

/** Imports a file into a temporary project and exports that project, with the app's own services. */
export async function convertFile(conversion: Conversion): Promise<void> {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'jalon-convert-'));
  const context = await createServiceContext(createNodePlatform(rootDirectory));
  try {
    const resultPath = await importAndExport(context, conversion);
    copyFileSync(join(rootDirectory, resultPath), conversion.outputPath);
  } finally {
    await context.database.close();
    rmSync(rootDirectory, { recursive: true, force: true });
  }
}
