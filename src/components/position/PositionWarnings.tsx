import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { getCrs, isInAreaOfUse } from '@/domain/geodesy/crs';
import type { GroundPosition } from '@/domain/position/types';
import type { ProjectSettings } from '@/domain/projects/types';
import { useFormatters } from '@/hooks/useFormatters';
import { formatSampleAccuracy } from '@/i18n/describeMeasurement';

interface PositionWarningsProps {
  position: GroundPosition;
  project: ProjectSettings;
  isMocked: boolean;
}

export function PositionWarnings({
  position,
  project,
  isMocked,
}: PositionWarningsProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { sample, validation } = position;
  return (
    <>
      {!validation.isAccepted && (
        <Notice
          intent="danger"
          title={t('position.rejection.title')}
          message={t(`position.rejection.${validation.reason}`, {
            accuracy: formatSampleAccuracy(formatters, sample),
            threshold: formatters.formatAccuracy(project.precisionThresholdM),
          })}
        />
      )}
      {!isInAreaOfUse(project.crsCode, position.coordinate) && (
        <Notice
          intent="warning"
          title={t('position.outsideArea.title', { crs: getCrs(project.crsCode).shortName })}
          message={t('position.outsideArea.message')}
        />
      )}
      {sample.isAccuracyEstimated && (
        <Notice intent="info" message={t('position.detail.estimatedAccuracy')} />
      )}
      {isMocked && <Notice intent="info" message={t('position.detail.mockedLocation')} />}
    </>
  );
}
