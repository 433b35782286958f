import type { Track } from '@/domain/tracks/types';
import { useFormatters } from '@/hooks/useFormatters';
import type { Quantity } from '@/i18n/formatters';

import { useSessionOfTrack } from './useTracks';

interface TrackFigures {
  length: Quantity;
  duration: string;
  pointCount: number;
  /** The length and the duration on one line. */
  summary: string;
}

/** Returns `h:mm:ss`. */
function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const padDigits = (value: number): string => String(Math.floor(value) % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${padDigits(totalSeconds / 60)}:${padDigits(totalSeconds)}`;
}

/** The figures of a running track are live. */
export function useTrackFigures(track: Track): TrackFigures {
  const { describeLength, formatLength } = useFormatters();
  const { lengthM, durationMs, pointCount } = useSessionOfTrack(track.id)?.totals ?? track;
  const duration = formatDuration(durationMs);
  return {
    length: describeLength(lengthM, 0),
    duration,
    pointCount,
    summary: `${formatLength(lengthM, 0)} · ${duration}`,
  };
}
