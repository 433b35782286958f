import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanThumbnail } from '@/components/map/PlanThumbnail';
import { buildTrackLine } from '@/domain/tracks/trackGeometry';
import { TRACK_COLOR } from '@/domain/tracks/types';
import { useTrackChunks } from '@/hooks/tracks/useTracks';

import type { TrackProps } from './types';

/** It is empty until the track has a segment. */
export function TrackPlan({ track }: TrackProps): ReactElement | null {
  const { t } = useTranslation();
  const lines = compact(useTrackChunks(track).map(buildTrackLine));
  const items = lines.map((geometry) => ({ geometry, color: TRACK_COLOR }));

  return items.length > 0 ? (
    <PlanThumbnail items={items} isGeographic label={t('tracks.plan')} />
  ) : null;
}
