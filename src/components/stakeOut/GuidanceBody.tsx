import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Divider } from '@/components/shared/Divider';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { useGuidance } from '@/hooks/stakeOut/useGuidance';
import { useStakeFormatters } from '@/hooks/stakeOut/useStakeFormatters';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { GoalCard } from './GoalCard';
import { GuidanceDial } from './GuidanceDial';
import { GuidanceFigures } from './GuidanceFigures';
import { GuidanceWarnings } from './GuidanceWarnings';
import { ToleranceBadge } from './ToleranceBadge';
import type { GoalProps } from './types';

interface GuidanceBodyProps extends GoalProps {
  actions: ReactNode;
}

/** Renders for each displayed position. Without one, the warning takes the place of the dial. */
export function GuidanceBody({ project, goal, actions }: GuidanceBodyProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useStakeFormatters(project);
  const frame = useSafeAreaFrame();
  const guidance = useGuidance(goal.design, project);
  const isLandscape = frame.width > frame.height;
  const isWithinTolerance = guidance?.zone === 'withinTolerance';
  const distance = formatDistance(guidance?.distanceM ?? null);
  const direction = (
    <View style={isLandscape ? styles.sideDirection : guidance && styles.direction}>
      <GoalCard project={project} goal={goal} />
      {guidance && <GuidanceDial project={project} guidance={guidance} />}
    </View>
  );

  return (
    <View style={styles.columns}>
      {isLandscape && direction}
      <View style={styles.column}>
        <ScrollBody contentContainerStyle={styles.body}>
          {!isLandscape && direction}
          <View style={[styles.readouts, isLandscape && styles.sideReadouts]}>
            <View style={styles.distanceBlock}>
              {guidance && (
                <AppText
                  aria-label={t('stakeOut.figures.distance', { distance })}
                  variant="hero"
                  color={isWithinTolerance ? colors.success : colors.text}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1}
                >
                  {distance}
                </AppText>
              )}
              <ToleranceBadge project={project} isWithinTolerance={isWithinTolerance} />
            </View>
            <GuidanceWarnings project={project} guidance={guidance} />
            {guidance && <GuidanceFigures project={project} goal={goal} guidance={guidance} />}
          </View>
        </ScrollBody>
        <Divider />
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  direction: { flexGrow: 4, maxHeight: 500, gap: spacing.md },
  readouts: { flexGrow: 1, gap: spacing.xs },
  sideDirection: { flex: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
  sideReadouts: { justifyContent: 'center' },
  actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  distanceBlock: { alignItems: 'center' },
});
