import type { ReactElement } from 'react';

import { useSessionOfTrack, useTrackVerticesQuery } from '@/hooks/tracks/useTracks';

import { TrackLine } from './TrackLine';
import type { TrackProps } from './types';

/** Draws the points from before the running session out of the database, and the rest from memory. */
export function TrackOverlay({ track }: TrackProps): ReactElement {
  const session = useSessionOfTrack(track.id);
  const storedVertices = useTrackVerticesQuery(session?.track ?? track).data;
  const chunks = session ? [...session.fullChunks, session.lastChunk] : [];

  return (
    <>
      {storedVertices && <TrackLine id={`track-${track.id}`} vertices={storedVertices} />}
      {chunks.map((vertices, index) => (
        <TrackLine key={index} id={`track-${track.id}-${index}`} vertices={vertices} />
      ))}
    </>
  );
}
