import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FixBadge } from '@/components/features/FixBadge';
import { Badge } from '@/components/shared/Badge';
import { Row } from '@/components/shared/Row';
import type { FeatureWithVertices } from '@/domain/features/types';
import { useFormatters } from '@/hooks/useFormatters';
import { getEstimatePrefix } from '@/i18n/describeMeasurement';

import { SizeBadge } from './SizeBadge';

interface QualityBadgesProps {
  feature: FeatureWithVertices;
  crsCode: string;
}

/** Sums up the measurement that the form belongs to. */
export function QualityBadges({ feature, crsCode }: QualityBadgesProps): ReactElement {
  const { t } = useTranslation();
  const { formatAccuracy } = useFormatters();
  const { vertices, fixType, meanAccuracyM } = feature;
  const pointVertex = vertices.length === 1 ? vertices[0] : undefined;
  const measurement = pointVertex?.measurement;

  return (
    <Row>
      {fixType !== null && <FixBadge fixType={fixType} />}
      {measurement && (
        <Badge label={t('features.sampleCount', { count: measurement.sampleCount })} />
      )}
      {measurement && <Badge label={`σ ${formatAccuracy(measurement.stdDevM)}`} />}
      {pointVertex && pointVertex.origin !== 'gnss' && (
        <Badge intent="neutral" label={t(`features.origin.${pointVertex.origin}`)} />
      )}
      {!pointVertex && <Badge label={t('features.vertexCount', { count: vertices.length })} />}
      <SizeBadge geometry={feature.geometry} crsCode={crsCode} />
      {!pointVertex && meanAccuracyM !== null && (
        <Badge label={`± ${getEstimatePrefix(vertices)}${formatAccuracy(meanAccuracyM)}`} />
      )}
    </Row>
  );
}
