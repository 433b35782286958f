import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { getGeometryType } from '@/domain/geometry/coordinates';
import { useApproachSignals } from '@/hooks/stakeOut/useGuidance';
import { useSelectGoal } from '@/hooks/stakeOut/useStakeGoal';

import { MeasurementSheet } from './MeasurementSheet';
import type { GoalProps } from './types';

/** Mark staked and, for a line or a surface, the switch between its vertices and its outline. */
export function GoalActions({ project, goal }: GoalProps): ReactElement {
  const { t } = useTranslation();
  const selectGoal = useSelectGoal();
  const [isMeasuring, setIsMeasuring] = useState(false);
  const { selection } = goal;
  const isLine = selection.type === 'line';
  useApproachSignals(goal.design, project);

  return (
    <Row isSingleLine>
      {selection.type !== 'target' && getGeometryType(selection.feature.geometry) !== 'point' && (
        <Button
          variant="outline"
          icon={isLine ? 'map-marker-multiple-outline' : 'vector-line'}
          label={t(isLine ? 'stakeOut.actions.vertices' : 'stakeOut.actions.line')}
          accessibilityLabel={t(
            isLine ? 'stakeOut.actions.stakeVertices' : 'stakeOut.actions.stakeLine',
          )}
          onPress={() => selectGoal({ ...selection, type: isLine ? 'vertex' : 'line' })}
        />
      )}
      <Button
        variant="accent"
        icon="flag-checkered"
        isWide
        label={t('stakeOut.actions.markStaked')}
        onPress={() => setIsMeasuring(true)}
      />
      {isMeasuring && (
        <MeasurementSheet project={project} goal={goal} onClose={() => setIsMeasuring(false)} />
      )}
    </Row>
  );
}
