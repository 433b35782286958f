import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { findReader } from '@/formats/registry';
import type { FileEntry, PickedFile } from '@/platform/files';
import { EXPORTS_DIRECTORY } from '@/services/export/exportSources';
import type { ServiceContext } from '@/services/ServiceContext';

import { type ImportSource, isSidecarOf, isZipFile } from './stageFiles';

/** Keeps the files that were imported, so that the next project can load them too. */
const IMPORTS_DIRECTORY = 'imports';

export interface StoredFile extends Pick<
  FileEntry,
  'name' | 'path' | 'sizeBytes' | 'modifiedAtMs'
> {
  /** The file itself, and the sidecar files of a shapefile. */
  parts: FileEntry[];
}

function groupParts(entries: FileEntry[]): StoredFile[] {
  return entries
    .filter((entry) => !entry.isDirectory && (isZipFile(entry.name) || findReader(entry.name)))
    .map((entry) => {
      const parts = [entry, ...entries.filter((other) => isSidecarOf(entry.name, other.name))];
      return { ...entry, sizeBytes: sumBy(parts, (part) => part.sizeBytes), parts };
    });
}

/** Returns the earlier imports and this session's exports, the newest first. */
export async function listStoredFiles({ platform }: ServiceContext): Promise<StoredFile[]> {
  const directories = await Promise.all(
    [IMPORTS_DIRECTORY, EXPORTS_DIRECTORY].map((path) => platform.files.listDirectory(path)),
  );
  return sortBy(directories.flatMap(groupParts), (file) => -file.modifiedAtMs);
}

export function toPickedFiles({ platform }: ServiceContext, file: StoredFile): PickedFile[] {
  return file.parts.map(({ name, sizeBytes, path }) => ({
    name,
    sizeBytes,
    uri: platform.files.getUri(path),
  }));
}

export async function deleteStoredFile(
  { platform }: ServiceContext,
  file: StoredFile,
): Promise<void> {
  for (const part of file.parts) await platform.files.deleteEntry(part.path);
}

/** Moves the files of an imported source to the app's storage, replacing those of the same name. */
export async function storeSourceFiles(
  context: ServiceContext,
  source: ImportSource,
): Promise<void> {
  const { files } = context.platform;
  const storedFiles = groupParts(await files.listDirectory(IMPORTS_DIRECTORY));
  for (const file of groupParts(await files.listDirectory(source.directory))) {
    // The sidecar files of the older shapefile must not be read with the newer one.
    const olderFile = storedFiles.find(
      ({ name }) => name.toLowerCase() === file.name.toLowerCase(),
    );
    if (olderFile) await deleteStoredFile(context, olderFile);
    // The main file goes last, so that a shapefile is never listed without its other parts.
    for (const part of [...file.parts].reverse()) {
      await files.moveFile(part.path, `${IMPORTS_DIRECTORY}/${part.name}`);
    }
  }
}
