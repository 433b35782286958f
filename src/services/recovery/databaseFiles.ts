import { AppError } from '@/domain/errors/AppError';
import { getFileName } from '@/formats/shared/fileNames';
import { writeZip } from '@/formats/zip/writeZip';
import type { Platform } from '@/platform/Platform';
import { LAYERS_DIRECTORY, TEMPORARY_DIRECTORY } from '@/storage/paths';

const RECOVERY_ARCHIVE_PATH = `${TEMPORARY_DIRECTORY}/jalon-data.zip`;

/**
 * SQLite opens an empty file as a new database, and start-up would then delete every photo and
 * raster as unused.
 */
export async function assertDatabaseNotTruncated({ files, sql }: Platform): Promise<void> {
  const isEmpty = (await files.getEntry(sql.appDatabasePath))?.sizeBytes === 0;
  if (isEmpty && (await files.listDirectory(LAYERS_DIRECTORY)).length > 0) {
    throw new AppError(
      'storage.errors.damaged',
      'The database has sizeBytes=0, but layers have files',
    );
  }
}

/**
 * Shares the closed database. A write-ahead log that SQLite could not checkpoint holds the latest
 * commits, so the two files then go into one ZIP archive.
 */
export async function shareDatabaseFiles({ files, fileDialogs, sql }: Platform): Promise<void> {
  const walPath = `${sql.appDatabasePath}-wal`;
  if (!(await files.getEntry(walPath))?.sizeBytes) {
    return fileDialogs.shareFile(sql.appDatabasePath, 'application/vnd.sqlite3');
  }
  await files.writeFile(RECOVERY_ARCHIVE_PATH, (sink) =>
    writeZip(sink, async (zip) => {
      for (const path of [sql.appDatabasePath, walPath]) {
        await files.readFile(path, (source) => zip.addFile(getFileName(path), source));
      }
    }),
  );
  await fileDialogs.shareFile(RECOVERY_ARCHIVE_PATH, 'application/zip');
}
