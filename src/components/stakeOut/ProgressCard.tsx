import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Row } from '@/components/shared/Row';
import type { Project } from '@/domain/projects/types';
import { countStakedTargets } from '@/domain/stakeOut/targets';
import type { StakeTarget } from '@/domain/stakeOut/types';
import { colors } from '@/theme/colors';

interface ProgressCardProps {
  project: Project;
  targets: StakeTarget[];
}

export function ProgressCard({ project, targets }: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const stakedCount = countStakedTargets(targets);
  const outsideCount = targets.filter(
    ({ residualM }) => (residualM ?? 0) > project.stakeToleranceM,
  ).length;
  const progressText = t('stakeOut.list.progress', { count: stakedCount, total: targets.length });

  return (
    <Card>
      <Row style={styles.heading}>
        <AppText variant="heading">{progressText}</AppText>
        {outsideCount > 0 && (
          <Badge
            intent="warning"
            icon="alert-outline"
            label={t('stakeOut.list.outsideCount', { count: outsideCount })}
          />
        )}
      </Row>
      <ProgressBar
        fraction={stakedCount / targets.length}
        label={progressText}
        color={colors.success}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', justifyContent: 'space-between' },
});
