import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '@/domain/errors/AppError';
import { findNumberedName } from '@/domain/text/findNumberedName';
import {
  appendToChunks,
  EMPTY_TRACK_CHUNKS,
  type TrackChunks,
} from '@/domain/tracks/trackGeometry';
import type { Track, TrackTotals } from '@/domain/tracks/types';
import type { PositioningService } from '@/services/positioning/positioningService';
import type { ServiceContext } from '@/services/ServiceContext';
import {
  findTrack,
  getTrack,
  insertTrack,
  listTracks,
  markTrackEnded,
} from '@/storage/tracks/trackRepository';

import {
  startTrackFeed,
  stopBackgroundUpdates,
  type TrackFeed,
  type TrackSources,
} from './trackFeed';
import { createTrackWriter, type TrackWriter } from './trackWriter';

/** Holds committed points only. */
export interface TrackSession extends TrackChunks {
  /** As it was when the session started. The chunks hold the points logged since. */
  track: Track;
  totals: TrackTotals;
  runsInBackground: boolean;
  /** The failure of the latest write, or `null`. */
  writeError: unknown;
}

/** The one running track. It outlives screens, and logs to its own project whichever is open. */
export interface TrackService {
  store: StoreApi<{ session: TrackSession | null }>;
  /** Uses the settings in the preferences. It does nothing while a track runs. */
  startTrack(projectId: string): Promise<void>;
  /** Continues a track in a new segment. It does nothing while a track runs. */
  resumeTrack(trackId: string): Promise<void>;
  /** Ends a running or interrupted track. A track whose points cannot be stored keeps running. */
  endTrack(trackId: string): Promise<void>;
  /** Leaves a running track open, so that the next launch offers to resume it. */
  dispose(): Promise<void>;
}

async function createTrack(
  { database, preferences, i18n }: ServiceContext,
  projectId: string,
): Promise<Track> {
  return database.write(async (transaction) => {
    const otherTracks = await listTracks(transaction, projectId);
    const track: Track = {
      ...preferences.store.getState().trackSettings,
      id: createUuid(),
      projectId,
      name: findNumberedName(otherTracks, (number) => i18n.t('tracks.defaultName', { number })),
      visible: true,
      startedAt: new Date().toISOString(),
      endedAt: null,
      pointCount: 0,
      lengthM: 0,
      durationMs: 0,
    };
    await insertTrack(transaction, track);
    return track;
  });
}

/** A receiver needs the access only for the background task. */
async function requireLocationAccess(positioning: PositioningService): Promise<void> {
  const access = await positioning.requestLocationAccess();
  if (access !== 'granted' && !positioning.getState().source.isReceiver) {
    throw new AppError('tracks.errors.locationRequired', `Cannot log with access=${access}`);
  }
}

export function createTrackService(context: ServiceContext, sources: TrackSources): TrackService {
  const { database } = context;
  const enqueue = pLimit(1);
  const store = createStore<{ session: TrackSession | null }>(() => ({ session: null }));
  let running: { trackId: string; writer: TrackWriter; feed: TrackFeed } | null = null;

  async function openSession(loadTrack: () => Promise<Track>): Promise<void> {
    if (running) {
      return;
    }
    await requireLocationAccess(sources.positioning);
    const track = await loadTrack();

    function updateSession(getChanges: (session: TrackSession) => Partial<TrackSession>): void {
      const { session } = store.getState();
      if (session?.track === track) {
        store.setState({ session: { ...session, ...getChanges(session) } });
      }
    }

    store.setState({
      session: {
        ...EMPTY_TRACK_CHUNKS,
        track,
        totals: track,
        runsInBackground: true,
        writeError: null,
      },
    });
    const writer = createTrackWriter(database, track, {
      onCommit: (points, totals) =>
        updateSession((session) => ({
          ...points.reduce<TrackChunks>(appendToChunks, session),
          totals,
          writeError: null,
        })),
      onError: (writeError) => updateSession(() => ({ writeError })),
    });
    const feed = await startTrackFeed(context, sources, writer.addSample);
    running = { trackId: track.id, writer, feed };
    updateSession(() => ({ runsInBackground: feed.runsInBackground }));
  }

  async function closeSession(): Promise<void> {
    await running?.feed.stop();
    running = null;
    store.setState({ session: null });
  }

  async function closeSessionOfDeletedTrack(): Promise<void> {
    const trackId = running?.trackId;
    if (trackId && !(await database.read((session) => findTrack(session, trackId)))) {
      await closeSession();
    }
  }

  async function finishTrack(trackId: string): Promise<void> {
    const writer = running?.trackId === trackId ? running.writer : null;
    await writer?.flushPoints();
    await database.write((transaction) => markTrackEnded(transaction, trackId));
    if (writer) {
      await closeSession();
    }
  }

  // The system keeps the task registered across a kill.
  void enqueue(() => stopBackgroundUpdates(context));
  const unsubscribe = database.subscribeToChanges((topics) => {
    if (topics.has('projects') || topics.has('tracks')) {
      enqueue(closeSessionOfDeletedTrack).catch((error: unknown) =>
        console.warn('Cannot read the running track', error),
      );
    }
  });

  return {
    store,
    startTrack: (projectId) => enqueue(openSession, () => createTrack(context, projectId)),
    resumeTrack: (trackId) =>
      enqueue(openSession, () => database.read((session) => getTrack(session, trackId))),
    endTrack: (trackId) => enqueue(finishTrack, trackId),
    dispose() {
      unsubscribe();
      return enqueue(closeSession);
    },
  };
}
