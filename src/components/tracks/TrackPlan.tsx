import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanThumbnail } from '@/components/map/PlanThumbnail';
import { buildTrackLine, downsampleVertices } from '@/domain/tracks/trackGeometry';
import { TRACK_COLOR } from '@/domain/tracks/types';
import { useTrackChunks } from '@/hooks/tracks/useTracks';

import type { TrackProps } from './types';

/** A running track is drawn again for each point. */
const MAX_VERTEX_COUNT = 300;

/** It is empty until the track has a segment. */
export function TrackPlan({ track }: TrackProps): ReactElement | null {
  const { t } = useTranslation();
  const chunks = useTrackChunks(track);
  const step = Math.ceil(sumBy(chunks, 'length') / MAX_VERTEX_COUNT);
  const lines = compact(
    chunks.map((vertices) => buildTrackLine(downsampleVertices(vertices, step))),
  );
  const items = lines.map((geometry) => ({ geometry, color: TRACK_COLOR }));

  return items.length > 0 ? (
    <PlanThumbnail items={items} isGeographic label={t('tracks.plan')} />
  ) : null;
}
