import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportForm } from '@/components/export/ExportForm';
import { NoFeaturesPage } from '@/components/export/NoFeaturesPage';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { useExportCandidatesQuery } from '@/hooks/export/useExport';
import { useProjectQuery } from '@/hooks/projects/useProjectQueries';
import type { FeatureScope } from '@/storage/features/featureStatistics';

/** `selection` restricts the export to one layer, or to some of its features. */
type ExportScreenProps = StaticScreenProps<{ projectId: string; selection?: FeatureScope }>;

export function ExportScreen({ route }: ExportScreenProps): ReactElement {
  const { projectId, selection } = route.params;
  const { t } = useTranslation();
  const projectQuery = useProjectQuery(projectId);
  const candidatesQuery = useExportCandidatesQuery(projectId, selection);
  const title = t('export.title');

  return (
    <QueryBoundary query={projectQuery} screenTitle={title}>
      {(project) => (
        <QueryBoundary query={candidatesQuery} screenTitle={title}>
          {(candidates) =>
            candidates.length > 0 ? (
              <ExportForm project={project} candidates={candidates} />
            ) : (
              <NoFeaturesPage project={project} />
            )
          }
        </QueryBoundary>
      )}
    </QueryBoundary>
  );
}
