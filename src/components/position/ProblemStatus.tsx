import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import type { PositionProblem } from '@/domain/position/types';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { StatusPill } from './StatusPill';

interface ProblemStatusProps {
  problem: PositionProblem;
  sourceName: string;
}

export function ProblemStatus({ problem, sourceName }: ProblemStatusProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.status}>
      <StatusPill label={t(`position.problems.${problem}.status`)} color={colors.highlight} />
      <AppText variant="caption" isMuted numberOfLines={1} style={styles.sourceName}>
        {sourceName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sourceName: { flex: 1, textAlign: 'right' },
});
