import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import type { IconName } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import type { Project } from '@/domain/projects/types';
import type { ApproachZone } from '@/domain/stakeOut/guidance';
import type { DialOrientation } from '@/domain/stakeOut/types';
import { usePreference } from '@/hooks/settings/usePreferences';
import { useDialHeading } from '@/hooks/stakeOut/useDialHeading';
import type { LiveGuidance } from '@/hooks/stakeOut/useGuidance';
import { colors, lightPalette } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

import { Bullseye } from './Bullseye';
import { DialFace } from './DialFace';
import { OrientationSheet } from './OrientationSheet';

const DISC_RADIUS = 90;
const ARROW_PATH = 'M0 -66L42 50L0 29L-42 50Z';

const ORIENTATION_ICONS: Record<DialOrientation, IconName> = {
  compass: 'compass-outline',
  walking: 'walk',
  north: 'alpha-n-circle-outline',
};

interface GuidanceDialProps {
  project: Project;
  guidance: LiveGuidance;
}

function getDiscColors(zone: ApproachZone): { fill: string; stroke: string } {
  return zone === 'withinTolerance'
    ? { fill: lightPalette.intents.success.background, stroke: colors.success }
    : { fill: lightPalette.intents.info.background, stroke: colors.action };
}

/** It takes the spare height of its parent. */
export function GuidanceDial({ project, guidance }: GuidanceDialProps): ReactElement {
  const { t } = useTranslation();
  const orientation = usePreference('dialOrientation');
  const [isChoosing, setIsChoosing] = useState(false);
  const { headingDeg, problem } = useDialHeading(guidance.position, project.crsCode);
  const discColors = getDiscColors(guidance.zone);
  const arrowColor = guidance.zone === 'withinTolerance' ? colors.success : colors.brand;
  const arrow = (
    <Path
      d={ARROW_PATH}
      fill={arrowColor}
      stroke={arrowColor}
      strokeWidth={6}
      strokeLinejoin="round"
    />
  );

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t(`stakeOut.dial.${guidance.zone}`)}
        style={styles.dial}
      >
        <Svg viewBox="-136 -136 272 272" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <G transform={`rotate(${-headingDeg})`}>
            <DialFace />
            <Circle r={DISC_RADIUS} strokeWidth={2} {...discColors} />
            {guidance.zone === 'near' && (
              <Bullseye
                radius={DISC_RADIUS}
                guidance={guidance}
                toleranceM={project.stakeToleranceM}
              >
                {arrow}
              </Bullseye>
            )}
            {guidance.zone !== 'near' && (
              <G transform={`rotate(${guidance.bearingDeg})`}>{arrow}</G>
            )}
          </G>
        </Svg>
      </View>
      <View style={styles.orientation}>
        <IconButton
          icon={ORIENTATION_ICONS[orientation]}
          color={colors.action}
          label={t('stakeOut.orientation.title')}
          onPress={() => setIsChoosing(true)}
        />
      </View>
      {problem && (
        <AppText variant="caption" isMuted style={styles.problem}>
          {t(`stakeOut.orientation.problems.${problem}`)}
        </AppText>
      )}
      {isChoosing && <OrientationSheet onClose={() => setIsChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, maxHeight: 420, gap: spacing.xs },
  dial: { flexGrow: 1, minHeight: 132 },
  orientation: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  problem: { textAlign: 'center' },
});
