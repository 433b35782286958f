import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ProjectEditor } from '@/components/projects/ProjectEditor';
import { StoredProjectEditor } from '@/components/projects/StoredProjectEditor';

type ProjectEditorScreenProps = StaticScreenProps<{ projectId?: string }>;

export function ProjectEditorScreen({ route }: ProjectEditorScreenProps): ReactElement {
  const { projectId } = route.params;
  return projectId === undefined ? (
    <ProjectEditor project={null} />
  ) : (
    <StoredProjectEditor projectId={projectId} />
  );
}
