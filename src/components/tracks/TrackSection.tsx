import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Section } from '@/components/shared/Section';
import { useTracksQuery } from '@/hooks/tracks/useTracks';

import { TrackRow } from './TrackRow';
import type { ProjectTracksProps } from './types';

/** The tracks of a project, on the Track log and Layers screens. It is empty without tracks. */
export function TrackSection({ projectId }: ProjectTracksProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary query={useTracksQuery(projectId)}>
      {(tracks) =>
        tracks.length > 0 && (
          <Section title={t('tracks.list')}>
            <ListCard>
              {tracks.map((track) => (
                <TrackRow key={track.id} track={track} />
              ))}
            </ListCard>
          </Section>
        )
      }
    </QueryBoundary>
  );
}
