import type { ReactElement } from 'react';

import { Rail } from '@/components/map/Rail';
import { useTrackSession } from '@/hooks/tracks/useTracks';

import { TrackButton } from './TrackButton';
import type { ProjectTracksProps } from './types';

/** Keeps a running track in sight while a tool hides the rails. */
export function RunningTrackRail({ projectId }: ProjectTracksProps): ReactElement | null {
  const isRunning = useTrackSession((session) => session !== null);
  return isRunning ? (
    <Rail>
      <TrackButton projectId={projectId} />
    </Rail>
  ) : null;
}
