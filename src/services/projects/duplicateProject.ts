import { insertSnapshot } from '@/services/archive/insertSnapshot';
import { readStoredSnapshot } from '@/services/archive/readStoredSnapshot';
import type { ServiceContext } from '@/services/ServiceContext';
import type { TaskControl } from '@/services/tasks/taskControl';

import { findUnusedProjectName } from './findUnusedProjectName';

/** Copies a project with its files, and returns the id of the copy. The two share their templates. */
export async function duplicateProject(
  context: ServiceContext,
  projectId: string,
  control: TaskControl = {},
): Promise<string> {
  const snapshot = await readStoredSnapshot(context, projectId, { includesRasters: true });
  const now = new Date().toISOString();
  const project = {
    ...snapshot.header.project,
    name: await findUnusedProjectName(context, snapshot.header.project.name),
    lastBackupAt: null,
    createdAt: now,
    updatedAt: now,
  };
  const getNewId = await insertSnapshot(
    context,
    { ...snapshot, header: { ...snapshot.header, project } },
    { control, transferFile: context.platform.files.copyFile },
  );
  return getNewId(projectId);
}
