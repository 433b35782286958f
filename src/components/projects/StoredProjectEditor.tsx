import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { useProjectQuery } from '@/hooks/projects/useProjectQueries';

import { ProjectEditor } from './ProjectEditor';

interface StoredProjectEditorProps {
  projectId: string;
}

export function StoredProjectEditor({ projectId }: StoredProjectEditorProps): ReactElement {
  const { t } = useTranslation();
  const projectQuery = useProjectQuery(projectId);
  return (
    <QueryBoundary query={projectQuery} screenTitle={t('geodesy.editor.editTitle')}>
      {(project) => <ProjectEditor project={project} />}
    </QueryBoundary>
  );
}
