import type { Track } from '@/domain/tracks/types';

export interface TrackProps {
  track: Track;
}

export interface ProjectTracksProps {
  projectId: string;
}
