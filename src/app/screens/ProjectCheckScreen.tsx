import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckResults } from '@/components/check/CheckResults';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Screen } from '@/components/shared/Screen';
import { useProjectCheck } from '@/hooks/check/useProjectCheck';
import { describeError } from '@/i18n/describeError';

type ProjectCheckScreenProps = StaticScreenProps<{ projectId: string }>;

export function ProjectCheckScreen({ route }: ProjectCheckScreenProps): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { result, error, progressFraction, startCheck } = useProjectCheck(projectId);

  if (result) {
    return <CheckResults projectId={projectId} result={result} />;
  }
  if (error) {
    return (
      <Screen title={t('check.title')}>
        <EmptyState
          icon="alert-circle-outline"
          intent="danger"
          title={t('check.failed')}
          message={describeError(t, error)}
        >
          <Button label={t('common.retry')} onPress={startCheck} />
        </EmptyState>
      </Screen>
    );
  }
  const footer = (
    <>
      <ProgressBar fraction={progressFraction} label={t('check.progress')} />
      <Button variant="outline" label={t('common.cancel')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen title={t('check.title')} footer={footer}>
      <EmptyState icon="clipboard-search-outline" title={t('check.progress')} />
    </Screen>
  );
}
