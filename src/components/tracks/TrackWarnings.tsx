import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionNotice } from '@/components/position/PositionNotice';
import { Notice } from '@/components/shared/Notice';
import { OpenSettingsButton } from '@/components/shared/OpenSettingsButton';
import { usePositionState } from '@/hooks/position/usePosition';
import { describeError } from '@/i18n/describeError';
import type { TrackSession } from '@/services/tracks/trackService';

interface TrackWarningsProps {
  session: TrackSession;
}

/** Says why the running track is not growing, or will not with the screen off. */
export function TrackWarnings({
  session: { track, writeError, runsInBackground },
}: TrackWarningsProps): ReactElement {
  const { t } = useTranslation();
  const isInaccurate = usePositionState(
    ({ problem, sample }) =>
      !problem && (sample?.horizontalAccuracyM ?? Infinity) > track.accuracyThresholdM,
  );

  return (
    <>
      {writeError !== null && (
        <Notice
          intent="danger"
          title={t('tracks.writeFailure.title')}
          message={`${describeError(t, writeError)} ${t('tracks.writeFailure.message')}`}
        />
      )}
      <PositionNotice />
      {isInaccurate && <Notice intent="warning" message={t('tracks.inaccurate')} />}
      {!runsInBackground && (
        <Notice
          intent="warning"
          title={t('tracks.foregroundOnly.title')}
          message={t('tracks.foregroundOnly.message')}
        >
          <OpenSettingsButton />
        </Notice>
      )}
    </>
  );
}
