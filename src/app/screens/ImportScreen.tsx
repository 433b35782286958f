import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileChooser } from '@/components/import/FileChooser';
import { FilePreview } from '@/components/import/FilePreview';
import { ImportSummary } from '@/components/import/ImportSummary';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { useImportSession } from '@/hooks/import/useImportSession';
import { useProjectQuery } from '@/hooks/projects/useProjectQueries';

type ImportScreenProps = StaticScreenProps<{ projectId: string }>;

export function ImportScreen({ route }: ImportScreenProps): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectQuery = useProjectQuery(projectId);
  const session = useImportSession();
  const { currentFile, results } = session;

  if (currentFile) {
    return (
      <QueryBoundary query={projectQuery} screenTitle={t('import.title')}>
        {(project) => (
          <FilePreview
            key={currentFile.number}
            project={project}
            file={currentFile}
            onFinish={(result) => void session.finishFile(result)}
          />
        )}
      </QueryBoundary>
    );
  }
  if (results.length > 0) {
    return (
      <ImportSummary
        projectId={projectId}
        results={results}
        onImportAgain={session.clearResults}
        onDone={() => navigation.goBack()}
      />
    );
  }
  return <FileChooser session={session} projectId={projectId} />;
}
