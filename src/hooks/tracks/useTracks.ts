import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Bounds } from '@/domain/geometry/types';
import type { TrackVertex } from '@/domain/tracks/trackGeometry';
import type { Track } from '@/domain/tracks/types';
import { type LongTask, useLongTask } from '@/hooks/useLongTask';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useServices } from '@/hooks/useServices';
import type { ExportResult } from '@/services/export/types';
import { exportTrack, type TrackExport } from '@/services/tracks/exportTrack';
import { readTrackVertices, revealTrack } from '@/services/tracks/readTrack';
import type { TrackSession } from '@/services/tracks/trackService';
import {
  deleteTrackRow,
  listTracks,
  type TrackChanges,
  updateTrack,
} from '@/storage/tracks/trackRepository';

export function useTracksQuery(projectId: string): UseQueryResult<Track[]> {
  return useServiceQuery({
    queryKey: ['tracks', projectId],
    topics: ['tracks'],
    loadData: ({ database }) => database.read((session) => listTracks(session, projectId)),
  });
}

/** `selectValue` receives `null` while no track runs. */
export function useTrackSession<Value>(
  selectValue: (session: TrackSession | null) => Value,
): Value {
  return useStore(useServices().tracks.store, (state) => selectValue(state.session));
}

/** Returns the session of `trackId` while it runs. It then renders its caller for each point. */
export function useSessionOfTrack(trackId: string): TrackSession | null {
  return useTrackSession((session) => (session?.track.id === trackId ? session : null));
}

/** Returns the latest track that a kill interrupted, while no track runs. */
export function useInterruptedTrack(projectId: string): Track | undefined {
  const isRunning = useTrackSession((session) => session !== null);
  const { data, isFetching } = useTracksQuery(projectId);
  return isRunning || isFetching ? undefined : data?.find((track) => track.endedAt === null);
}

function useTrackVerticesQuery({ id, pointCount }: Track): UseQueryResult<TrackVertex[]> {
  return useServiceQuery({
    queryKey: ['trackVertices', id, pointCount],
    topics: [],
    keepsPreviousData: true,
    loadData: (services) => readTrackVertices(services, { id, pointCount }),
  });
}

/** Returns the stored points, then the in-memory chunks of the running session. */
export function useTrackChunks(track: Track): TrackVertex[][] {
  const session = useSessionOfTrack(track.id);
  const storedVertices = useTrackVerticesQuery(session?.track ?? track).data ?? [];
  return session ? [storedVertices, ...session.fullChunks, session.lastChunk] : [storedVertices];
}

export function useStartTrack(): ServiceMutation<string> {
  return useServiceMutation(({ tracks }, projectId) => tracks.startTrack(projectId));
}

export function useResumeTrack(): ServiceMutation<string> {
  return useServiceMutation(({ tracks }, trackId) => tracks.resumeTrack(trackId));
}

export function useEndTrack(): ServiceMutation<string> {
  return useServiceMutation(({ tracks }, trackId) => tracks.endTrack(trackId));
}

export function useDeleteTrack(): ServiceMutation<string> {
  return useServiceMutation(({ database }, trackId) =>
    database.write((transaction) => deleteTrackRow(transaction, trackId)),
  );
}

export function useEditTrack(trackId: string): ServiceMutation<TrackChanges> {
  return useServiceMutation(({ database }, changes) =>
    database.write((transaction) => updateTrack(transaction, trackId, changes)),
  );
}

export function useExportTrack(): LongTask<TrackExport, ExportResult> {
  return useLongTask(exportTrack);
}

export function useRevealTrack(): ServiceMutation<string, Bounds> {
  return useServiceMutation(revealTrack);
}
