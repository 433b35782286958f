import type { ProjectSettings } from '@/domain/projects/types';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { createProject } from '@/services/projects/createProject';
import { updateProjectSettings } from '@/services/projects/updateProjectSettings';

/** Creates a project when `projectId` is undefined. The result is the id of the saved project. */
export function useSaveProject(projectId?: string): ServiceMutation<ProjectSettings, string> {
  return useServiceMutation(async (services, settings) => {
    if (projectId === undefined) {
      return (await createProject(services, settings)).id;
    }
    await updateProjectSettings(services, projectId, settings);
    return projectId;
  });
}
