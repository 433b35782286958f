import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { ResumeCard } from '@/components/shared/ResumeCard';
import { useEndTrack, useInterruptedTrack, useResumeTrack } from '@/hooks/tracks/useTracks';
import { colors } from '@/theme/colors';
import { shadows } from '@/theme/metrics';

import type { ProjectTracksProps } from './types';

/** Offers to resume or end the track that a kill interrupted. It is empty without one. */
export function InterruptedTrackCard({ projectId }: ProjectTracksProps): ReactElement | null {
  const { t } = useTranslation();
  const track = useInterruptedTrack(projectId);
  const resuming = useResumeTrack();
  const ending = useEndTrack();
  if (!track) {
    return null;
  }

  return (
    <ResumeCard
      title={t('tracks.interrupted.title')}
      subtitle={track.name}
      declineButton={
        <IconButton
          icon="stop-circle-outline"
          color={colors.danger}
          label={t('tracks.interrupted.end')}
          onPress={() => ending.run(track.id)}
        />
      }
      isBusy={resuming.isPending}
      onResume={() => resuming.run(track.id)}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: shadows.floating },
});
