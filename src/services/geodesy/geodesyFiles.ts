import { ensureString } from 'ensure-string';

import { readGtx } from '@/formats/geoid/gtx';
import type { FileStore } from '@/platform/files';
import { type FileContent, pickFileContent } from '@/services/files/pickedFiles';
import type { ServiceContext } from '@/services/ServiceContext';

import { GEOIDS_DIRECTORY } from './loadGeoid';

const MAX_PRJ_MEGABYTES = 1;

/** A grid stays in memory while the app runs. */
const MAX_GTX_MEGABYTES = 50;

const MAX_GEOID_NAME_LENGTH = 40;

/** Returns `null` when the user cancels. */
export async function pickPrjText(context: ServiceContext): Promise<string | null> {
  const file = await pickFileContent(context, MAX_PRJ_MEGABYTES);
  return file && ensureString(file.bytes);
}

export async function listImportedGeoidIds({ platform }: ServiceContext): Promise<string[]> {
  const entries = await platform.files.listDirectory(GEOIDS_DIRECTORY);
  return entries
    .map(({ name }) => name)
    .filter((name) => name.endsWith('.gtx'))
    .sort();
}

/**
 * Stores a GTX grid, and returns its id. It never replaces a different grid of the same name,
 * because stored heights refer to the id.
 */
export async function storeGeoidFile(files: FileStore, file: FileContent): Promise<string> {
  const baseName = file.name
    .replace(/\.gtx$/i, '')
    .replace(/[^\w-]/g, '_')
    .slice(0, MAX_GEOID_NAME_LENGTH);
  for (let copyNumber = 1; ; copyNumber++) {
    const geoidId = copyNumber === 1 ? `${baseName}.gtx` : `${baseName}-${copyNumber}.gtx`;
    const path = `${GEOIDS_DIRECTORY}/${geoidId}`;
    if (!(await files.getEntry(path))) {
      await files.writeFile(path, (sink) => sink.writeBytes(file.bytes));
      return geoidId;
    }
    const storedBytes = await files.readBytes(path);
    if (
      storedBytes.length === file.bytes.length &&
      storedBytes.every((byte, index) => byte === file.bytes[index])
    ) {
      return geoidId;
    }
  }
}

/** Stores the GTX grid that the user picks, and returns its id. */
export async function importGeoid(context: ServiceContext): Promise<string | null> {
  const file = await pickFileContent(context, MAX_GTX_MEGABYTES);
  if (!file) {
    return null;
  }
  readGtx(file.bytes);
  return storeGeoidFile(context.platform.files, file);
}
