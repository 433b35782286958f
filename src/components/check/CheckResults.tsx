import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import type { CheckResult, FeatureFinding } from '@/domain/check/types';
import { useReturnToMap } from '@/hooks/map/useReturnToMap';

import { FindingSection } from './FindingSection';
import { PassedChecks } from './PassedChecks';

interface CheckResultsProps {
  projectId: string;
  result: CheckResult;
}

export function CheckResults({ projectId, result }: CheckResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const returnToMap = useReturnToMap(projectId);
  const [failedGroups, passedGroups] = partition(result.groups, (group) => group.totalCount > 0);
  const findingCount = sumBy(failedGroups, (group) => group.totalCount);
  const doneButton = <Button label={t('common.done')} onPress={() => navigation.goBack()} />;

  function handleSelect({ kind, featureId, coordinate }: FeatureFinding): void {
    // The map's banner of unfinished work resumes a draft, and a Feature sheet would hide it.
    returnToMap({
      type: 'showLocation',
      coordinate,
      featureId: kind === 'draft' ? null : featureId,
    });
  }

  if (result.featureCount === 0 && findingCount === 0) {
    return (
      <Screen title={t('check.title')} footer={doneButton}>
        <EmptyState
          icon="clipboard-check-outline"
          title={t('check.empty.title')}
          message={t('check.empty.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('check.title')}
      subtitle={t('check.checkedCount', { count: result.featureCount })}
      footer={doneButton}
    >
      <ScrollBody>
        {findingCount === 0 ? (
          <Notice intent="success" title={t('check.noFindings')} />
        ) : (
          <Notice
            intent="warning"
            title={t('check.findingCount', { count: findingCount })}
            message={t('check.findingHint')}
          />
        )}
        {failedGroups.map((group) => (
          <FindingSection key={group.kind} group={group} onSelect={handleSelect} />
        ))}
        {passedGroups.length > 0 && (
          <PassedChecks kinds={passedGroups.map((group) => group.kind)} />
        )}
      </ScrollBody>
    </Screen>
  );
}
