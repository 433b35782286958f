import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Row } from '@/components/shared/Row';
import { useEndTrack, useInterruptedTrack, useResumeTrack } from '@/hooks/tracks/useTracks';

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
    <Notice
      intent="warning"
      icon="map-marker-path"
      title={t('tracks.interrupted.title', { name: track.name })}
      message={t('tracks.interrupted.message')}
    >
      <Row>
        <Button
          variant="outline"
          isWide
          label={t('tracks.interrupted.end')}
          onPress={() => ending.run(track.id)}
        />
        <Button
          isWide
          label={t('tracks.interrupted.resume')}
          isBusy={resuming.isPending}
          onPress={() => resuming.run(track.id)}
        />
      </Row>
    </Notice>
  );
}
