import type { ReactElement } from 'react';

import { useTracksQuery } from '@/hooks/tracks/useTracks';

import { TrackOverlay } from './TrackOverlay';
import type { ProjectTracksProps } from './types';

export function TrackOverlays({ projectId }: ProjectTracksProps): ReactElement {
  const visibleTracks = useTracksQuery(projectId).data?.filter((track) => track.visible);
  return (
    <>
      {visibleTracks?.map((track) => (
        <TrackOverlay key={track.id} track={track} />
      ))}
    </>
  );
}
