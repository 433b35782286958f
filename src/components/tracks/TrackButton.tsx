import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapButton } from '@/components/map/MapButton';
import { useTrackSession } from '@/hooks/tracks/useTracks';
import { colors } from '@/theme/colors';

import type { ProjectTracksProps } from './types';

/** Shows that a track runs, also when it belongs to another project. */
export function TrackButton({ projectId }: ProjectTracksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRunning = useTrackSession((session) => session !== null);
  const hasWriteError = useTrackSession((session) => Boolean(session?.writeError));
  const handlePress = (): void => navigation.navigate('Tracks', { projectId });

  if (!isRunning) {
    return (
      <MapButton
        icon="map-marker-path"
        label={t('tracks.button')}
        accessibilityLabel={t('tracks.title')}
        onPress={handlePress}
      />
    );
  }
  return (
    <MapButton
      icon={hasWriteError ? 'alert' : 'record-circle'}
      iconColor={colors.danger}
      label={t('tracks.running')}
      accessibilityLabel={t('tracks.runningLabel')}
      hint={hasWriteError ? t('tracks.writeFailure.title') : undefined}
      onPress={handlePress}
    />
  );
}
