import { ensureString } from 'ensure-string';
import { z } from 'zod';

import { AppError } from '@/domain/errors/AppError';
import { createDamagedFileError } from '@/formats/errors';
import { getFileName } from '@/formats/shared/fileNames';
import { extractZip } from '@/formats/zip/extractZip';
import type { FileStore } from '@/platform/files';

import { ARCHIVE_FORMAT_NAME, ARCHIVE_VERSION, MANIFEST_ENTRY_NAME } from './archiveLayout';

const identitySchema = z.object({
  format: z.literal(ARCHIVE_FORMAT_NAME),
  version: z.int().min(1),
});

/** Names the entries of a layer, so it must be a single path segment. */
export const baseNameSchema = z.string().regex(/^[^./\\][^/\\]*$/);

/** Runs `parse`, and reports invalid JSON or a schema violation as damage to the archive. */
export function parseArchiveContent<Content>(archivePath: string, parse: () => Content): Content {
  try {
    return parse();
  } catch (error) {
    throw createDamagedFileError(archivePath, String(error), error);
  }
}

/** Unpacks only the manifest, so that another ZIP file or a newer version is refused at once. */
export async function readManifest<Manifest>(
  files: FileStore,
  archivePath: string,
  outputDirectory: string,
  schema: z.ZodType<Manifest>,
): Promise<Manifest> {
  const fileName = getFileName(archivePath);
  const { extractedNames } = await extractZip(files, archivePath, outputDirectory, {
    isEntryIncluded: (name) => name === MANIFEST_ENTRY_NAME,
  });
  const text =
    extractedNames.length === 0
      ? 'null'
      : ensureString(await files.readBytes(`${outputDirectory}/${MANIFEST_ENTRY_NAME}`));
  const manifest: unknown = parseArchiveContent(archivePath, () => JSON.parse(text));

  const identity = identitySchema.safeParse(manifest).data;
  if (!identity) {
    throw new AppError('archive.errors.notArchive', `${fileName} has no Jalon manifest`, {
      fileName,
    });
  }
  if (identity.version > ARCHIVE_VERSION) {
    const message = `${fileName}: version=${identity.version} exceeds ${ARCHIVE_VERSION}`;
    throw new AppError('archive.errors.newerVersion', message, { fileName });
  }
  return parseArchiveContent(archivePath, () => schema.parse(manifest));
}
