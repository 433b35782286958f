import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { deleteProject } from '@/services/projects/deleteProject';
import { updateProject } from '@/storage/projects/projectRepository';

export function useRenameProject(projectId: string): ServiceMutation<string> {
  return useServiceMutation(({ database }, name) =>
    database.write((transaction) => updateProject(transaction, projectId, { name })),
  );
}

export function useDeleteProject(): ServiceMutation<string> {
  return useServiceMutation(deleteProject);
}
