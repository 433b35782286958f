import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/shared/Figure';
import { Row } from '@/components/shared/Row';
import { getGeometryType } from '@/domain/geometry/coordinates';
import { computeAreaM2, computeLengthM } from '@/domain/geometry/measures';
import { useFormatters } from '@/hooks/useFormatters';
import { getEstimatePrefix } from '@/i18n/describeMeasurement';

import type { FeaturePartProps } from './types';

export function FeatureFigures({
  project: { crsCode },
  details: { feature },
}: FeaturePartProps): ReactElement | null {
  const { geometry, vertices, meanAccuracyM } = feature;
  const { t } = useTranslation();
  const { describeAccuracy, describeArea, describeLength, formatNumber } = useFormatters();
  const { lengthM, areaM2 } = useMemo(
    () => ({
      lengthM: computeLengthM(geometry, crsCode),
      areaM2: computeAreaM2(geometry, crsCode),
    }),
    [geometry, crsCode],
  );
  const geometryType = getGeometryType(geometry);
  const accuracy = describeAccuracy(meanAccuracyM);
  const accuracyFigure = (
    <Figure
      label={t('features.sheet.meanAccuracy')}
      value={getEstimatePrefix(vertices) + accuracy.value}
      unit={accuracy.unit}
    />
  );

  if (vertices.length === 1) {
    const measurement = vertices[0]?.measurement;
    return measurement ? (
      <Row>
        {accuracyFigure}
        <Figure
          isNarrow
          label={t('features.sheet.samples')}
          value={formatNumber(measurement.sampleCount)}
        />
        <Figure label={t('features.sheet.stdDev')} {...describeAccuracy(measurement.stdDevM)} />
      </Row>
    ) : null;
  }
  return (
    <>
      {geometryType === 'polygon' && (
        <Row>
          <Figure label={t('features.sheet.area')} {...describeArea(areaM2)} />
          <Figure label={t('features.sheet.perimeter')} {...describeLength(lengthM)} />
        </Row>
      )}
      <Row>
        {geometryType === 'line' && (
          <Figure label={t('features.sheet.length')} {...describeLength(lengthM)} />
        )}
        <Figure
          isNarrow={geometryType === 'line'}
          label={t('features.sheet.vertices')}
          value={formatNumber(vertices.length)}
        />
        {accuracyFigure}
      </Row>
    </>
  );
}
