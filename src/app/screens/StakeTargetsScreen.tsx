import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { TargetListPage } from '@/components/stakeOut/TargetListPage';
import { useProjectQuery } from '@/hooks/projects/useProjectQueries';
import { useStakeTargetsQuery } from '@/hooks/stakeOut/useStakeTargets';

export function StakeTargetsScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { t } = useTranslation();
  const projectQuery = useProjectQuery(route.params.projectId);
  const targetsQuery = useStakeTargetsQuery(route.params.projectId);
  const title = t('stakeOut.list.title');

  return (
    <QueryBoundary query={projectQuery} screenTitle={title}>
      {(project) => (
        <QueryBoundary query={targetsQuery} screenTitle={title}>
          {(targets) => <TargetListPage project={project} targets={targets} />}
        </QueryBoundary>
      )}
    </QueryBoundary>
  );
}
