import { toWriteError } from '@/domain/errors/writeError';
import { GEOID_ENTRY_NAME } from '@/formats/jalon/archiveLayout';
import { readManifest } from '@/formats/jalon/readManifest';
import { toSafeBaseName } from '@/formats/shared/fileNames';
import { extractZip } from '@/formats/zip/extractZip';
import type { FileStore, PickedFile } from '@/platform/files';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import { storeGeoidFile } from '@/services/geodesy/geodesyFiles';
import { findUnusedProjectName } from '@/services/projects/findUnusedProjectName';
import type { ServiceContext } from '@/services/ServiceContext';
import { createStageControl, reportProgress, type TaskControl } from '@/services/tasks/taskControl';
import { createTemporaryPath } from '@/storage/paths';

import { manifestSchema } from './archiveSchemas';
import { insertSnapshot } from './insertSnapshot';
import { readArchiveSnapshot } from './readArchiveSnapshot';
import { replaceGeoidId } from './replaceGeoidId';

/**
 * Adds the geoid grid that the user had imported, and returns its id on this device. The id changes
 * when a different grid has that name, which would give the project wrong heights.
 */
async function installGeoid(
  files: FileStore,
  directory: string,
  geoidId: string | null,
): Promise<string | null> {
  const entry = await files.getEntry(`${directory}/${GEOID_ENTRY_NAME}`);
  if (geoidId === null || !entry) {
    return geoidId;
  }
  return storeGeoidFile(files, { name: geoidId, bytes: await files.readBytes(entry.path) });
}

async function restoreArchive(
  context: ServiceContext,
  archivePath: string,
  control: TaskControl,
): Promise<string> {
  const { files } = context.platform;
  const directory = `${archivePath}.unpacked`;
  const manifest = await readManifest(files, archivePath, directory, manifestSchema);
  const unpackingControl = createStageControl(control, 0, 0.4);
  await extractZip(files, archivePath, directory, {
    onProgress: (fraction) => reportProgress(unpackingControl, fraction),
  });

  const project = {
    ...manifest.project,
    name: await findUnusedProjectName(context, manifest.project.name),
    lastBackupAt: manifest.createdAt,
  };
  const snapshot = await readArchiveSnapshot(files, {
    archivePath,
    directory,
    manifest: { ...manifest, project },
  });
  const geoidId = await installGeoid(files, directory, project.geoidId);
  const getNewId = await insertSnapshot(context, replaceGeoidId(snapshot, geoidId), {
    control: createStageControl(control, 0.4, 1),
    transferFile: files.moveFile,
  });
  return getNewId(project.id);
}

/** Adds the project of a `.jalon` file beside the existing ones, and returns its id. */
export async function openArchive(
  context: ServiceContext,
  pickedFile: PickedFile,
  control: TaskControl = {},
): Promise<string> {
  const workingDirectory = createTemporaryPath();
  const archivePath = `${workingDirectory}/${toSafeBaseName(pickedFile.name)}`;
  try {
    await context.platform.files.copyFromUri(pickedFile.uri, archivePath);
    return await restoreArchive(context, archivePath, control);
  } catch (error) {
    throw toWriteError(error);
  } finally {
    await deleteUnusedFiles(context, [workingDirectory]);
  }
}
