import sumBy from 'lodash/sumBy';

import { AppError } from '@/domain/errors/AppError';
import { toWriteError } from '@/domain/errors/writeError';
import { assertFileSize, assertFreeSpace } from '@/formats/errors';
import { createNoticeLog, type Notice, type NoticeLog } from '@/formats/notices';
import { createUnsupportedFileError, findReader } from '@/formats/registry';
import { getBaseName, getExtension, getFileName } from '@/formats/shared/fileNames';
import { SIDECAR_EXTENSIONS } from '@/formats/shp/shpReader';
import { extractZip } from '@/formats/zip/extractZip';
import type { FileStore, PickedFile } from '@/platform/files';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import { getFileSizeBytes } from '@/services/files/getFileSizeBytes';
import type { ServiceContext } from '@/services/ServiceContext';
import { reportProgress, type TaskControl } from '@/services/tasks/taskControl';
import { createTemporaryPath } from '@/storage/paths';

/** In an archive that also holds other supported files, these are its documentation. */
const GENERIC_EXTENSIONS = ['txt', 'json'];

/** Temporary copies of the files that the user chose. `discardSource` deletes them. */
export interface ImportSource {
  directory: string;
  /** The files to import one by one: neither sidecar files nor the archives that held them. */
  paths: string[];
  /** Lists the other files of the archives. */
  warnings: Notice[];
}

export function isZipFile(path: string): boolean {
  return getExtension(path) === 'zip';
}

function isSidecarFile(path: string): boolean {
  return SIDECAR_EXTENSIONS.includes(getExtension(path));
}

export function isSidecarOf(mainName: string, name: string): boolean {
  return isSidecarFile(name) && `${getBaseName(name)}.shp`.toLowerCase() === mainName.toLowerCase();
}

function assertSizeLimit({ name, sizeBytes }: Pick<PickedFile, 'name' | 'sizeBytes'>): void {
  assertFileSize(name, sizeBytes ?? 0, findReader(name)?.maxSizeBytes ?? Infinity);
}

function assertImportable(pickedFiles: PickedFile[]): void {
  const names = pickedFiles.map((file) => file.name);
  if (!names.some((name) => isZipFile(name) || findReader(name))) {
    throw names.some(isSidecarFile)
      ? new AppError('import.errors.shpMissing', `No .shp file among names=${names.join(',')}`)
      : createUnsupportedFileError(names[0] ?? '');
  }
  pickedFiles.forEach(assertSizeLimit);
}

/** Leaves out hidden files, and those named after a data file, such as its index or metadata. */
function listSkippedNames(entryNames: string[], dataNames: string[]): string[] {
  const prefixes = ['.', ...dataNames.map((name) => `${getBaseName(name).toLowerCase()}.`)];
  return entryNames.filter(
    (name) => !prefixes.some((prefix) => getFileName(name).toLowerCase().startsWith(prefix)),
  );
}

async function unpackArchive(
  files: FileStore,
  path: string,
  warnings: NoticeLog,
  control: TaskControl,
): Promise<string[]> {
  const outputDirectory = `${path}.content`;
  const { extractedNames, entryNames } = await extractZip(files, path, outputDirectory, {
    // macOS adds a `._name` file of metadata for each file that it compresses.
    isEntryIncluded: (name) =>
      !getFileName(name).startsWith('._') &&
      (isSidecarFile(name) || findReader(name) !== undefined),
    validateEntry: assertSizeLimit,
    onProgress: (fraction) => reportProgress(control, fraction),
  });
  const readableNames = extractedNames.filter((name) => findReader(name));
  if (readableNames.length === 0) {
    const values = { fileName: getFileName(path) };
    throw new AppError('import.errors.emptyArchive', `No supported entry in path=${path}`, values);
  }
  const specificNames = readableNames.filter(
    (name) => !GENERIC_EXTENSIONS.includes(getExtension(name)),
  );
  const dataNames = specificNames.length > 0 ? specificNames : readableNames;
  for (const name of listSkippedNames(entryNames, dataNames)) {
    warnings.addNotice('fileSkipped', { text: name });
  }
  return dataNames.map((name) => `${outputDirectory}/${name}`);
}

export function discardSource(context: ServiceContext, source: ImportSource): Promise<void> {
  return deleteUnusedFiles(context, [source.directory]);
}

/** Copies the files to one directory, so that the parts of a shapefile meet, and unpacks archives. */
export async function stageFiles(
  context: ServiceContext,
  pickedFiles: PickedFile[],
  control: TaskControl = {},
): Promise<ImportSource> {
  const { files } = context.platform;
  assertImportable(pickedFiles);
  assertFreeSpace(
    sumBy(pickedFiles, (file) => file.sizeBytes ?? 0),
    await files.getFreeBytes(),
  );
  const directory = createTemporaryPath();
  const paths: string[] = [];
  const warnings = createNoticeLog();
  try {
    for (const { name, uri } of pickedFiles) {
      const path = `${directory}/${name.replace(/[/\\]|^\.+$/g, '_')}`;
      await files.copyFromUri(uri, path);
      // A document provider may not report the size beforehand.
      assertSizeLimit({ name, sizeBytes: await getFileSizeBytes(files, path) });
      await reportProgress(control, 0);
      if (isZipFile(name)) paths.push(...(await unpackArchive(files, path, warnings, control)));
      else if (findReader(name)) paths.push(path);
    }
    return { directory, paths, warnings: warnings.listNotices() };
  } catch (error) {
    await deleteUnusedFiles(context, [directory]);
    throw toWriteError(error);
  }
}
