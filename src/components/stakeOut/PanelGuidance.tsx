import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { useGuidance } from '@/hooks/stakeOut/useGuidance';
import { useStakeFormatters } from '@/hooks/stakeOut/useStakeFormatters';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';

import { GoalCard } from './GoalCard';
import { GuidanceDial } from './GuidanceDial';
import { GuidanceFigures } from './GuidanceFigures';
import { GuidanceWarnings } from './GuidanceWarnings';
import type { GoalProps } from './types';

export function PanelGuidance({ project, goal }: GoalProps): ReactElement {
  const { formatDistance } = useStakeFormatters(project);
  const guidance = useGuidance(goal.design, project);
  const isWideLayout = useIsWideLayout();
  const isShortLayout = useIsShortLayout();
  const isWithinTolerance = guidance?.zone === 'withinTolerance';

  return (
    <>
      <GoalCard project={project} goal={goal}>
        <Badge
          intent={isWithinTolerance ? 'success' : 'info'}
          icon={isWithinTolerance ? 'check-circle' : undefined}
          label={formatDistance(guidance?.distanceM ?? null)}
        />
      </GoalCard>
      {guidance && isWideLayout && !isShortLayout && (
        <View style={styles.dial}>
          <GuidanceDial project={project} guidance={guidance} />
        </View>
      )}
      {guidance && <GuidanceFigures project={project} goal={goal} guidance={guidance} />}
      <GuidanceWarnings project={project} guidance={guidance} />
    </>
  );
}

const styles = StyleSheet.create({
  dial: { height: 280 },
});
