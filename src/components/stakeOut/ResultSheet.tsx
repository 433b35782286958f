import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { getTargetStatus } from '@/domain/stakeOut/targets';
import { useSelectGoal } from '@/hooks/stakeOut/useStakeGoal';
import type { StakeResult } from '@/services/stakeOut/markStaked';

import { ResidualSummary } from './ResidualSummary';
import type { GoalProps } from './types';

interface ResultSheetProps extends GoalProps {
  result: StakeResult;
  onClose: () => void;
}

export function ResultSheet({ project, goal, result, onClose }: ResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selectGoal = useSelectGoal();
  const { target, nextGoal } = result;
  const isWithinTolerance = getTargetStatus(target, project.stakeToleranceM) === 'within';
  const isListComplete = goal.selection.type === 'target' && !nextGoal;
  const lastLabel = t(isListComplete ? 'stakeOut.actions.showList' : 'common.continue');

  function handleContinue(): void {
    onClose();
    if (nextGoal) {
      selectGoal(nextGoal.selection);
    } else if (isListComplete) {
      navigation.navigate('StakeTargets', { projectId: project.id }, { pop: true });
    }
  }

  return (
    <Sheet
      title={t('stakeOut.result.title', { name: target.name })}
      subtitle={isListComplete ? t('stakeOut.result.allStaked') : undefined}
      onClose={onClose}
      footer={
        <Row isSingleLine>
          {!isWithinTolerance && (
            <Button variant="outline" label={t('stakeOut.result.stakeAgain')} onPress={onClose} />
          )}
          <Button
            isWide
            icon="arrow-right"
            label={
              nextGoal
                ? t(
                    `stakeOut.result.next.${nextGoal.selection.type === 'target' ? 'target' : 'vertex'}`,
                    { name: nextGoal.title, number: nextGoal.index + 1 },
                  )
                : lastLabel
            }
            onPress={handleContinue}
          />
        </Row>
      }
    >
      <ResidualSummary project={project} target={target} />
    </Sheet>
  );
}
