import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportForm } from '@/components/report/ReportForm';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Screen } from '@/components/shared/Screen';
import { useReportSourcesQuery } from '@/hooks/report/useReport';

type ReportScreenProps = StaticScreenProps<{ projectId: string }>;

export function ReportScreen({ route }: ReportScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sourcesQuery = useReportSourcesQuery(route.params.projectId);

  return (
    <QueryBoundary query={sourcesQuery} screenTitle={t('report.title')}>
      {(sources) =>
        sources.candidates.length > 0 || sources.stakedCount > 0 ? (
          <ReportForm {...sources} />
        ) : (
          <Screen title={t('report.title')}>
            <EmptyState
              icon="file-document-outline"
              title={t('report.empty.title')}
              message={t('report.empty.message')}
            >
              <Button label={t('export.empty.action')} onPress={() => navigation.goBack()} />
            </EmptyState>
          </Screen>
        )
      }
    </QueryBoundary>
  );
}
