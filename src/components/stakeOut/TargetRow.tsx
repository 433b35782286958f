import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { computeGridVector } from '@/domain/geometry/measures';
import type { Project } from '@/domain/projects/types';
import { getTargetCoordinate, getTargetStatus } from '@/domain/stakeOut/targets';
import type { StakeTarget } from '@/domain/stakeOut/types';
import { usePositionState } from '@/hooks/position/usePosition';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/metrics';

import { TARGET_STATUS_ICONS } from './targetStatusIcons';

interface TargetRowProps {
  project: Project;
  target: StakeTarget;
  onPress: () => void;
  onDetailsPress: () => void;
}

export function TargetRow({
  project,
  target,
  onPress,
  onDetailsPress,
}: TargetRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAccuracy, formatLength } = useFormatters();
  const { crsCode, stakeToleranceM } = project;
  const { name, residualM } = target;
  const coordinate = getTargetCoordinate(target, crsCode);
  // Rounded inside the selector, so that the row renders only when its text changes.
  const distance = usePositionState(({ problem, position }) =>
    position && !problem && !target.staked
      ? formatLength(computeGridVector(position.coordinate, coordinate, crsCode).distanceM, 0)
      : null,
  );
  const status = getTargetStatus(target, stakeToleranceM);

  return (
    <View style={styles.row}>
      <ListCard>
        <ListRow
          leading={<Icon {...TARGET_STATUS_ICONS[status]} />}
          title={name}
          subtitle={
            distance
              ? t('stakeOut.list.distance', { distance })
              : t(`stakeOut.list.status.${status}`, { residual: formatAccuracy(residualM) })
          }
          onPress={onPress}
          trailing={
            <IconButton
              icon="dots-vertical"
              label={t('stakeOut.list.details', { name })}
              onPress={onDetailsPress}
            />
          }
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
