import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VisibilityButton } from '@/components/layers/VisibilityButton';
import { Icon } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { TRACK_COLOR } from '@/domain/tracks/types';
import { useTrackFigures } from '@/hooks/tracks/useTrackFigures';
import { useEditTrack, useSessionOfTrack } from '@/hooks/tracks/useTracks';
import { useFormatters } from '@/hooks/useFormatters';

import { TrackMenu } from './TrackMenu';
import type { TrackProps } from './types';

export function TrackRow({ track }: TrackProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { summary } = useTrackFigures(track);
  const isRunning = useSessionOfTrack(track.id) !== null;
  const edit = useEditTrack(track.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { name, visible } = track;

  return (
    <>
      <ListRow
        leading={<Icon name="map-marker-path" color={TRACK_COLOR} />}
        title={name}
        subtitle={`${summary} · ${isRunning ? t('tracks.running') : formatDate(track.startedAt)}`}
        onPress={() => setIsMenuOpen(true)}
        trailing={
          <VisibilityButton
            name={name}
            isVisible={visible}
            onPress={() => edit.run({ visible: !visible })}
          />
        }
      />
      {isMenuOpen && <TrackMenu track={track} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
