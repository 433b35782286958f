import type { ReactElement } from 'react';

import { useTrackChunks } from '@/hooks/tracks/useTracks';

import { TrackLine } from './TrackLine';
import type { TrackProps } from './types';

export function TrackOverlay({ track }: TrackProps): ReactElement[] {
  return useTrackChunks(track).map((vertices, index) => (
    <TrackLine key={index} id={`track-${track.id}-${index}`} vertices={vertices} />
  ));
}
