import { type LongTask, useLongTask } from '@/hooks/useLongTask';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { deleteProject } from '@/services/projects/deleteProject';
import { duplicateProject } from '@/services/projects/duplicateProject';
import { updateProject } from '@/storage/projects/projectRepository';

export function useRenameProject(projectId: string): ServiceMutation<string> {
  return useServiceMutation(({ database }, name) =>
    database.write((transaction) => updateProject(transaction, projectId, { name })),
  );
}

export function useDeleteProject(): ServiceMutation<string> {
  return useServiceMutation(deleteProject);
}

export function useDuplicateProject(): LongTask<string, string> {
  return useLongTask(duplicateProject);
}
