import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ProjectEditor } from '@/components/project/ProjectEditor';
import { StoredProjectEditor } from '@/components/project/StoredProjectEditor';

type ProjectEditorScreenProps = StaticScreenProps<{ projectId?: string }>;

export function ProjectEditorScreen({ route }: ProjectEditorScreenProps): ReactElement {
  const { projectId } = route.params;
  return projectId === undefined ? (
    <ProjectEditor project={null} />
  ) : (
    <StoredProjectEditor projectId={projectId} />
  );
}
