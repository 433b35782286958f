import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { useGoalStepper } from '@/hooks/stakeOut/useGoalStepper';
import { spacing } from '@/theme/metrics';

import type { GoalProps } from './types';

interface GoalCardProps extends GoalProps {
  /** Shown beside the title. */
  children?: ReactNode;
}

export function GoalCard({ project, goal, children }: GoalCardProps): ReactElement {
  const { t } = useTranslation();
  const { subtitle, stepGoal } = useGoalStepper(project.id, goal);
  const isOnlyGoal = goal.count === 1;

  return (
    <Card style={styles.card}>
      <IconButton
        icon="chevron-left"
        label={t('stakeOut.goal.previous')}
        isDisabled={isOnlyGoal}
        onPress={() => stepGoal(-1)}
      />
      <View accessible aria-live="polite" style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="heading" numberOfLines={1} style={styles.text}>
            {goal.title}
          </AppText>
          {children}
        </View>
        <AppText variant="caption" isMuted numberOfLines={1} style={styles.text}>
          {subtitle}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        label={t('stakeOut.goal.next')}
        isDisabled={isOnlyGoal}
        onPress={() => stepGoal(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 6 },
  texts: { flex: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1, textAlign: 'center' },
});
