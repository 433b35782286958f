import { ARCHIVE_MIME_TYPE } from '@/formats/jalon/archiveLayout';
import type { ServiceContext } from '@/services/ServiceContext';
import { getProject, updateProject } from '@/storage/projects/projectRepository';

import type { WrittenArchive } from './writeArchive';

export interface ArchiveDelivery {
  archive: WrittenArchive;
  destination: 'shareSheet' | 'directory';
}

/** Hands the archive to the system and records the backup. Returns false if the user cancelled. */
export async function deliverArchive(
  { platform, database }: ServiceContext,
  { archive, destination }: ArchiveDelivery,
): Promise<boolean> {
  if (destination === 'shareSheet') {
    await platform.fileDialogs.shareFile(archive.path, ARCHIVE_MIME_TYPE);
  } else if (
    (await platform.fileDialogs.saveToDirectory(archive.path, ARCHIVE_MIME_TYPE)) === 'cancelled'
  ) {
    return false;
  }
  await database.write(async (transaction) => {
    const { updatedAt } = await getProject(transaction, archive.projectId);
    await updateProject(transaction, archive.projectId, {
      lastBackupAt: archive.createdAt,
      updatedAt,
    });
  });
  return true;
}
