import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapPartProps } from '@/components/map/types';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { Panel } from '@/components/shared/Panel';
import { useMap } from '@/hooks/map/useMap';
import { useStakeGoal } from '@/hooks/stakeOut/useStakeGoal';
import { useStakeOutMap } from '@/hooks/stakeOut/useStakeOutMap';
import { colors } from '@/theme/colors';

import { GoalActions } from './GoalActions';
import { PanelGuidance } from './PanelGuidance';

export function StakeOutPanel({ project }: MapPartProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeTool } = useMap();
  const goal = useStakeGoal(project);
  useStakeOutMap(project, goal);

  return (
    <Panel
      title={t('stakeOut.title')}
      onClose={closeTool}
      headerActions={
        <IconButton
          icon="compass-outline"
          color={colors.action}
          label={t('stakeOut.actions.showDial')}
          onPress={() => navigation.navigate('StakeOut', { projectId: project.id })}
        />
      }
      footer={goal && <GoalActions project={project} goal={goal} />}
    >
      {goal ? (
        <PanelGuidance project={project} goal={goal} />
      ) : (
        <Notice
          intent="info"
          title={t('stakeOut.noGoal.title')}
          message={t('stakeOut.noGoal.message')}
        />
      )}
    </Panel>
  );
}
