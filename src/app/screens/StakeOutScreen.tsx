import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { GuidancePage } from '@/components/stakeOut/GuidancePage';
import { useProjectQuery } from '@/hooks/projects/useProjectQueries';

export function StakeOutScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { t } = useTranslation();
  const projectQuery = useProjectQuery(route.params.projectId);

  return (
    <QueryBoundary query={projectQuery} screenTitle={t('stakeOut.title')}>
      {(project) => <GuidancePage project={project} />}
    </QueryBoundary>
  );
}
