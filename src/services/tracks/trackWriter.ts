import pLimit from 'p-limit';

import type { PositionSample, PositionSource } from '@/domain/position/types';
import { createTrackSampler } from '@/domain/tracks/trackSampler';
import type { Track, TrackPoint, TrackTotals } from '@/domain/tracks/types';
import type { Database } from '@/storage/Database';
import { appendTrackPoints } from '@/storage/tracks/trackRepository';

interface TrackWriterEvents {
  onCommit(points: TrackPoint[], totals: TrackTotals): void;
  onError(error: unknown): void;
}

export interface TrackWriter {
  addSample(sample: PositionSample, source: PositionSource): void;
  /** Commits the pending points, and rejects if it cannot. */
  flushPoints(): Promise<void>;
}

/** Commits each point at once. After a failed write, points stay pending until the next one. */
export function createTrackWriter(
  database: Database,
  track: Track,
  events: TrackWriterEvents,
): TrackWriter {
  const enqueue = pLimit(1);
  const sampler = createTrackSampler(track);
  const pendingPoints: TrackPoint[] = [];

  async function writePendingPoints(): Promise<void> {
    const points = [...pendingPoints];
    const totals = sampler.getTotals();
    if (points.length > 0) {
      await database.write((transaction) =>
        appendTrackPoints(transaction, track.id, points, totals),
      );
      pendingPoints.splice(0, points.length);
      events.onCommit(points, totals);
    }
  }

  return {
    addSample(sample, source) {
      const point = sampler.addSample(sample, source);
      if (point) {
        pendingPoints.push(point);
        enqueue(writePendingPoints).catch(events.onError);
      }
    },
    flushPoints: () => enqueue(writePendingPoints),
  };
}
