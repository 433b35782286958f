import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionNotice } from '@/components/position/PositionNotice';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { InterruptedTrackCard } from '@/components/tracks/InterruptedTrackCard';
import { RunningTrackCard } from '@/components/tracks/RunningTrackCard';
import { TrackSection } from '@/components/tracks/TrackSection';
import { TrackSettingsSection } from '@/components/tracks/TrackSettingsSection';
import { useEndTrack, useStartTrack, useTrackSession } from '@/hooks/tracks/useTracks';

export function TracksScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const session = useTrackSession((runningSession) => runningSession);
  const starting = useStartTrack();
  const ending = useEndTrack();

  return (
    <Screen
      title={t('tracks.title')}
      footer={
        session ? (
          <Button
            variant="dangerOutline"
            icon="stop"
            label={t('tracks.stop')}
            isBusy={starting.isPending || ending.isPending}
            onPress={() => ending.run(session.track.id)}
          />
        ) : (
          <Button
            variant="accent"
            icon="record-circle-outline"
            label={t('tracks.start')}
            isBusy={starting.isPending || ending.isPending}
            onPress={() => starting.run(projectId)}
          />
        )
      }
    >
      <ScrollBody>
        {session ? (
          <RunningTrackCard projectId={projectId} session={session} />
        ) : (
          <>
            <InterruptedTrackCard projectId={projectId} />
            <PositionNotice />
            <TrackSettingsSection />
          </>
        )}
        <TrackSection projectId={projectId} />
      </ScrollBody>
    </Screen>
  );
}
