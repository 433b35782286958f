import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RejectionNotice } from '@/components/averaging/RejectionNotice';
import { Notice } from '@/components/shared/Notice';
import { ELLIPSOID_HEIGHT_REFERENCE } from '@/domain/features/types';
import { getVerticalDatumLabel } from '@/domain/geodesy/geoidCatalogue';
import type { Project } from '@/domain/projects/types';
import type { LiveGuidance } from '@/hooks/stakeOut/useGuidance';
import { useFormatters } from '@/hooks/useFormatters';
import { formatSampleAccuracy } from '@/i18n/describeMeasurement';

interface GuidanceWarningsProps {
  project: Project;
  guidance: LiveGuidance | null;
}

/** Says why a figure is missing or cannot be trusted. */
export function GuidanceWarnings({ project, guidance }: GuidanceWarningsProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();

  if (!guidance?.position.validation.isAccepted) {
    return <RejectionNotice precisionThresholdM={project.precisionThresholdM} />;
  }
  const {
    height,
    position: { sample },
  } = guidance;

  function getReferenceLabel(reference: string): string {
    return reference === ELLIPSOID_HEIGHT_REFERENCE
      ? t('stakeOut.warnings.ellipsoid')
      : getVerticalDatumLabel(reference);
  }

  return (
    <>
      {(sample.horizontalAccuracyM ?? 0) > project.stakeToleranceM && (
        <Notice
          intent="warning"
          message={t('stakeOut.warnings.accuracy', {
            accuracy: formatSampleAccuracy(formatters, sample),
          })}
        />
      )}
      {guidance.station?.isBeyondEnd && (
        <Notice intent="info" message={t('stakeOut.warnings.beyondEnd')} />
      )}
      {height.status === 'noMeasuredHeight' && (
        <Notice intent="info" message={t('stakeOut.warnings.noMeasuredHeight')} />
      )}
      {height.status === 'referencesDiffer' && (
        <Notice
          intent="info"
          message={t('stakeOut.warnings.referencesDiffer', {
            design: getReferenceLabel(height.designReference),
            measured: getReferenceLabel(height.measuredReference),
          })}
        />
      )}
    </>
  );
}
