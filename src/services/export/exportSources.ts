import sumBy from 'lodash/sumBy';

import { AppError } from '@/domain/errors/AppError';
import { toWriteError } from '@/domain/errors/writeError';
import { WGS84_CRS_CODE } from '@/domain/geodesy/crsCatalogue';
import { assertFreeSpace } from '@/formats/errors';
import { createNoticeLog, type NoticeLog } from '@/formats/notices';
import { FORMAT_WRITERS, resolveOutputCrs } from '@/formats/registry';
import { getFileName, toSafeBaseName } from '@/formats/shared/fileNames';
import { createNameAllocator } from '@/formats/shared/uniqueNames';
import { assertZipLimits, writeZip } from '@/formats/zip/writeZip';
import type { FileStore } from '@/platform/files';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import type { ServiceContext } from '@/services/ServiceContext';
import { reportProgress, type TaskControl } from '@/services/tasks/taskControl';
import { createTemporaryPath, TEMPORARY_DIRECTORY } from '@/storage/paths';

import { mergeSources } from './mergeSources';
import { toOutputLayer } from './outputLayer';
import type { Attachment, ExportResult, ExportSource, FormatSettings } from './types';

/** Another app may read a shared file after the share sheet closes, so it stays until a restart. */
export const EXPORTS_DIRECTORY = `${TEMPORARY_DIRECTORY}/exports`;

interface SourceExport {
  /** Names the file. It may be any text. */
  name: string;
  projectCrsCode: string;
  settings: FormatSettings;
  sources: ExportSource[];
  vertexSources?: ExportSource[];
  attachments?: Attachment[];
  losses?: NoticeLog;
}

function listTables({ name, settings, sources, vertexSources = [] }: SourceExport): ExportSource[] {
  const isMerged = settings.mergesLayers && FORMAT_WRITERS[settings.formatId].canMergeLayers;
  const allocateName = createNameAllocator();
  const nameTables = (group: ExportSource[], suffix: string): ExportSource[] =>
    (isMerged ? mergeSources(group, name) : group).map((source) => ({
      ...source,
      name: allocateName(toSafeBaseName(source.name) + suffix),
    }));
  return [...nameTables(sources, ''), ...nameTables(vertexSources, '_vertices')];
}

async function describeFile(files: FileStore, path: string): Promise<Attachment> {
  const entry = await files.getEntry(path);
  return { entryName: getFileName(path), path, sizeBytes: entry?.sizeBytes ?? 0 };
}

async function zipFiles(
  files: FileStore,
  archivePath: string,
  entries: Attachment[],
  onProgress: (fraction: number) => Promise<void>,
): Promise<void> {
  const totalBytes = sumBy(entries, (entry) => entry.sizeBytes);
  assertZipLimits(entries.length, totalBytes);
  assertFreeSpace(totalBytes, await files.getFreeBytes());
  let copiedBytes = 0;
  function handleChunk(byteCount: number): Promise<void> {
    copiedBytes += byteCount;
    return onProgress(copiedBytes / totalBytes);
  }
  await files.writeFile(archivePath, (sink) =>
    writeZip(sink, async (zip) => {
      for (const { entryName, path } of entries) {
        await files.readFile(path, (source) => zip.addFile(entryName, source, handleChunk));
      }
    }),
  );
}

/** Writes `sources` to one file, which is a ZIP archive when the format or the media need several. */
export async function exportSources(
  context: ServiceContext,
  request: SourceExport,
  control: TaskControl = {},
): Promise<ExportResult> {
  const { settings, sources, attachments = [], losses = createNoticeLog() } = request;
  const { files, sql } = context.platform;
  const featureCount = sumBy(sources, (source) => source.featureCount);
  if (featureCount === 0) {
    throw new AppError('export.errors.nothingToExport', 'The sources have featureCount=0');
  }
  const writer = FORMAT_WRITERS[settings.formatId];
  const isWgs84 = resolveOutputCrs(writer, settings.outputCrs) === 'wgs84';
  const crsCode = isWgs84 ? WGS84_CRS_CODE : request.projectCrsCode;
  const baseName = toSafeBaseName(request.name);
  const outputDirectory = createTemporaryPath();

  const writingShare = attachments.length > 0 ? 0.2 : 0.9;
  let visitedCount = 0;
  function handleBatch(batchSize: number): Promise<void> {
    visitedCount += batchSize;
    return reportProgress(control, writingShare * Math.min(1, visitedCount / featureCount));
  }

  try {
    const paths = await writer.write({
      files,
      sql,
      outputDirectory,
      baseName,
      layers: listTables(request).map((table) => toOutputLayer(table, crsCode, handleBatch)),
      crsCode,
      options: { csvDialect: settings.csvDialect },
      hasAttachments: attachments.length > 0,
      losses,
      onChunk: () => handleBatch(0),
    });
    const onlyPath = paths.length + attachments.length === 1 ? paths[0] : undefined;
    const archiveType = writer.archiveType ?? {
      extension: `${writer.extension}.zip`,
      mimeType: 'application/zip',
    };
    const fileName = onlyPath ? getFileName(onlyPath) : `${baseName}.${archiveType.extension}`;
    const path = `${EXPORTS_DIRECTORY}/${fileName}`;
    if (onlyPath) {
      await files.moveFile(onlyPath, path);
    } else {
      const dataFiles = await Promise.all(paths.map((dataPath) => describeFile(files, dataPath)));
      await zipFiles(files, path, [...dataFiles, ...attachments], (fraction) =>
        reportProgress(control, writingShare + (1 - writingShare) * fraction),
      );
    }
    return {
      path,
      mimeType: onlyPath ? writer.mimeType : archiveType.mimeType,
      sizeBytes: (await describeFile(files, path)).sizeBytes,
      crsCode,
      layerCount: sources.length,
      featureCount,
      mediaCount: attachments.length,
      losses: losses.listNotices(),
    };
  } catch (error) {
    throw toWriteError(error);
  } finally {
    await deleteUnusedFiles(context, [outputDirectory]);
  }
}
