import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlanThumbnail } from '@/components/map/PlanThumbnail';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Row } from '@/components/shared/Row';
import { getCrs } from '@/domain/geodesy/crs';
import type { ColoredGeometry } from '@/domain/geometry/thumbnail';
import type { Project } from '@/domain/projects/types';
import { countStakedTargets, getTargetStatus } from '@/domain/stakeOut/targets';
import type { StakeTarget } from '@/domain/stakeOut/types';
import { colors } from '@/theme/colors';

import { TARGET_STATUS_ICONS } from './targetStatusIcons';

interface ProgressCardProps {
  project: Project;
  targets: StakeTarget[];
}

export function ProgressCard({ project, targets }: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const stakedCount = countStakedTargets(targets);
  const outsideCount = targets.filter(
    (target) => getTargetStatus(target, project.stakeToleranceM) === 'outside',
  ).length;
  const planItems = useMemo(
    () =>
      targets.map((target): ColoredGeometry => ({
        geometry: { type: 'Point', coordinates: [target.x, target.y] },
        color: TARGET_STATUS_ICONS[getTargetStatus(target, project.stakeToleranceM)].color,
      })),
    [targets, project.stakeToleranceM],
  );
  const progressText = t('stakeOut.list.progress', { count: stakedCount, total: targets.length });

  return (
    <Card>
      <Row style={styles.heading}>
        <AppText variant="heading">{progressText}</AppText>
        {outsideCount > 0 && (
          <Badge
            intent="danger"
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
      {targets.length > 1 && (
        <PlanThumbnail
          items={planItems}
          isGeographic={getCrs(project.crsCode).isGeographic}
          label={t('stakeOut.list.plan')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', justifyContent: 'space-between' },
});
