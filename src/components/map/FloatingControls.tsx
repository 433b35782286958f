import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackgroundChip } from '@/components/backgrounds/BackgroundChip';
import { MapAttribution } from '@/components/backgrounds/MapAttribution';
import { InstrumentChips } from '@/components/devices/InstrumentChips';
import { DigitizeButton } from '@/components/recording/DigitizeButton';
import { RecordingRail } from '@/components/recording/RecordingRail';
import { UnfinishedWorkBanner } from '@/components/recording/UnfinishedWorkBanner';
import { Divider } from '@/components/shared/Divider';
import { StakeOutButton } from '@/components/stakeOut/StakeOutButton';
import { InterruptedTrackCard } from '@/components/tracks/InterruptedTrackCard';
import { RunningTrackRail } from '@/components/tracks/RunningTrackRail';
import { TrackButton } from '@/components/tracks/TrackButton';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { sizes, spacing } from '@/theme/metrics';

import { CameraRail } from './CameraRail';
import { MapButton } from './MapButton';
import { useActiveTool } from './mapTools';
import { MatchesChip } from './MatchesChip';
import { Rail } from './Rail';
import { ScaleBar } from './ScaleBar';
import type { MapPartProps } from './types';

/** Everything that floats over the map. The rails are hidden while a tool is open. */
export function FloatingControls({ project, layers }: MapPartProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tool = useActiveTool();
  const isWideLayout = useIsWideLayout();
  const isLandscapePhone = useIsLandscapePhone();
  const resumeOffers = !tool && (
    <>
      <UnfinishedWorkBanner projectId={project.id} />
      <InterruptedTrackCard projectId={project.id} />
    </>
  );

  return (
    <View style={styles.frame}>
      {!isWideLayout && resumeOffers}
      <View style={styles.columns}>
        <View style={styles.leftColumn}>
          <View style={styles.topLeft}>
            {!tool && (
              <Rail>
                <MapButton
                  icon="layers-outline"
                  label={t('layers.title')}
                  onPress={() => navigation.navigate('Layers', { projectId: project.id })}
                />
                <Divider />
                <TrackButton projectId={project.id} />
              </Rail>
            )}
            {tool && <RunningTrackRail projectId={project.id} />}
            <View style={styles.notices}>
              {isWideLayout && resumeOffers}
              <View style={styles.chips}>
                <InstrumentChips project={project} />
                <MatchesChip />
                {layers.map((layer) => (
                  <BackgroundChip key={layer.id} layer={layer} />
                ))}
              </View>
            </View>
          </View>
          {!tool?.isInspector && <CameraRail />}
        </View>
        {!tool && (
          <View style={[styles.rightRails, isLandscapePhone && styles.horizontalRails]}>
            <Rail>
              <StakeOutButton project={project} />
              <Divider />
              <DigitizeButton project={project} layers={layers} />
            </Rail>
            <RecordingRail projectId={project.id} />
          </View>
        )}
      </View>
      <View style={styles.captions}>
        <ScaleBar />
        <MapAttribution layers={layers} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    gap: spacing.sm,
    padding: 10,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  columns: { flex: 1, flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  leftColumn: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  topLeft: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  notices: { flex: 1, maxWidth: sizes.sidePanelWidth, gap: spacing.sm, pointerEvents: 'box-none' },
  chips: { alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  // On a low map, the rails stand side by side.
  rightRails: {
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    inset: 0,
  },
  horizontalRails: { alignItems: 'flex-end', gap: spacing.sm },
  captions: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
});
