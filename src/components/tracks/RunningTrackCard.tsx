import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { Figure } from '@/components/shared/Figure';
import { Notice } from '@/components/shared/Notice';
import { Row } from '@/components/shared/Row';
import { useProjectQuery } from '@/hooks/projects/useProjectQueries';
import { useTrackFigures } from '@/hooks/tracks/useTrackFigures';
import { useTracksQuery } from '@/hooks/tracks/useTracks';
import { useFormatters } from '@/hooks/useFormatters';
import type { TrackSession } from '@/services/tracks/trackService';

import { TrackPlan } from './TrackPlan';
import { TrackWarnings } from './TrackWarnings';
import type { ProjectTracksProps } from './types';

interface RunningTrackCardProps extends ProjectTracksProps {
  session: TrackSession;
}

export function RunningTrackCard({ projectId, session }: RunningTrackCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAccuracy, formatInputNumber, formatNumber } = useFormatters();
  const { track } = session;
  const { length, duration, pointCount } = useTrackFigures(track);
  const name =
    useTracksQuery(track.projectId).data?.find(({ id }) => id === track.id)?.name ?? track.name;
  const projectName = useProjectQuery(track.projectId).data?.name;
  const interval =
    track.intervalM === null
      ? `${formatInputNumber(track.intervalSec)} s`
      : formatAccuracy(track.intervalM);

  return (
    <>
      <Card>
        <Row style={styles.heading}>
          <AppText variant="heading">{name}</AppText>
          <Badge intent="danger" icon="record-circle" label={t('tracks.running')} />
        </Row>
        <Row>
          <Figure label={t('tracks.figures.length')} {...length} />
          <Figure label={t('tracks.figures.duration')} value={duration} />
          <Figure isNarrow label={t('tracks.figures.points')} value={formatNumber(pointCount)} />
        </Row>
        <TrackPlan track={track} />
        <AppText variant="caption" isMuted>
          {t('tracks.settings.summary', {
            interval,
            accuracy: formatAccuracy(track.accuracyThresholdM),
          })}
        </AppText>
      </Card>
      {track.projectId !== projectId && projectName !== undefined && (
        <Notice intent="info" message={t('tracks.otherProject', { projectName })} />
      )}
      <TrackWarnings session={session} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', justifyContent: 'space-between' },
});
