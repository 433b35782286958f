import { runWithPasswordCleanup } from '@/services/backgrounds/wmsLogins';
import { deleteOrphanLayerDirectories } from '@/services/cleanup/deleteUnusedFiles';
import type { ServiceContext } from '@/services/ServiceContext';
import { deleteProjectRow } from '@/storage/projects/projectRepository';

/** Deletes a project with everything in it, and then the files of its layers. */
export async function deleteProject(context: ServiceContext, projectId: string): Promise<void> {
  await runWithPasswordCleanup(context, () =>
    context.database.write((transaction) => deleteProjectRow(transaction, projectId)),
  );
  await deleteOrphanLayerDirectories(context);
}
