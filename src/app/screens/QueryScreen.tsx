import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBuilder } from '@/components/query/QueryBuilder';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Screen } from '@/components/shared/Screen';
import { useQueryLayersQuery } from '@/hooks/query/useFeatureQueries';
import type { QueryLayer } from '@/services/query/listQueryLayers';

type QueryScreenProps = StaticScreenProps<{ projectId: string; layerId?: string }>;

export function QueryScreen({ route }: QueryScreenProps): ReactElement {
  const { projectId, layerId } = route.params;
  const { t } = useTranslation();

  function renderBuilder([firstLayer, ...otherLayers]: QueryLayer[]): ReactElement {
    return firstLayer ? (
      <QueryBuilder layers={[firstLayer, ...otherLayers]} requestedLayerId={layerId} />
    ) : (
      <Screen title={t('query.title')}>
        <EmptyState
          icon="filter-outline"
          title={t('query.noLayers.title')}
          message={t('query.noLayers.message')}
        />
      </Screen>
    );
  }

  return (
    <QueryBoundary query={useQueryLayersQuery(projectId)} screenTitle={t('query.title')}>
      {renderBuilder}
    </QueryBoundary>
  );
}
