import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LostDeviceBanner } from '@/components/position/LostDeviceBanner';
import { PositionStatusBar } from '@/components/position/PositionStatusBar';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { SafeArea } from '@/components/shared/SafeArea';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import type { Project } from '@/domain/projects/types';
import { useReturnToMap } from '@/hooks/map/useReturnToMap';
import { useStakeGoal } from '@/hooks/stakeOut/useStakeGoal';
import { colors } from '@/theme/colors';

import { GoalActions } from './GoalActions';
import { GuidanceBody } from './GuidanceBody';

interface GuidancePageProps {
  project: Project;
}

export function GuidancePage({ project }: GuidancePageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const returnToMap = useReturnToMap(project.id);
  const goal = useStakeGoal(project);

  return (
    <View style={styles.page}>
      <ScreenHeader
        title={t('stakeOut.title')}
        headerActions={
          <>
            <IconButton
              icon="map-outline"
              label={t('stakeOut.actions.showMap')}
              onPress={() => returnToMap({ type: 'startTool', toolId: 'stakeOut' })}
            />
            <IconButton
              icon="format-list-checks"
              label={t('stakeOut.actions.showList')}
              onPress={() =>
                navigation.navigate('StakeTargets', { projectId: project.id }, { pop: true })
              }
            />
          </>
        }
      />
      <LostDeviceBanner />
      <SafeArea edges={['left', 'right']} style={styles.content}>
        {goal ? (
          <GuidanceBody
            project={project}
            goal={goal}
            actions={<GoalActions project={project} goal={goal} />}
          />
        ) : (
          <EmptyState
            icon="flag-outline"
            title={t('stakeOut.noGoal.title')}
            message={t('stakeOut.noGoal.message')}
          />
        )}
      </SafeArea>
      <View style={styles.statusBar}>
        <PositionStatusBar project={project} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  content: { flex: 1, width: '100%', maxWidth: 900, alignSelf: 'center' },
  statusBar: { borderTopWidth: 2, borderColor: colors.brand },
});
