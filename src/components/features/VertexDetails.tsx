import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/shared/DetailRow';
import { ListCard } from '@/components/shared/ListCard';
import type { Vertex } from '@/domain/features/types';
import { useReadingFormatters } from '@/hooks/detector/useDetector';
import { usePositionAxes } from '@/hooks/position/usePositionAxes';
import { useFormatters } from '@/hooks/useFormatters';
import { getEstimatePrefix } from '@/i18n/describeMeasurement';
import type { Formatters } from '@/i18n/formatters';

interface VertexDetailsProps {
  vertex: Vertex;
  crsCode: string;
}

const DECIMAL_COUNT = 3;

function listMeasurementRows(
  t: TFunction,
  formatters: Formatters,
  vertex: Vertex,
): [label: string, value: string][] {
  const { measurement } = vertex;
  if (!measurement) {
    return [];
  }
  const { formatAccuracy, formatDateTime, formatLength, formatNumber } = formatters;
  const sampleCount = t('features.sampleCount', { count: measurement.sampleCount });
  return [
    [t('features.vertex.fixType'), t(`position.fixType.${measurement.fixType}`)],
    [
      t('features.vertex.horizontalAccuracy'),
      getEstimatePrefix([vertex]) + formatAccuracy(measurement.horizontalAccuracyM),
    ],
    [t('features.vertex.verticalAccuracy'), formatAccuracy(measurement.verticalAccuracyM)],
    [t('features.vertex.averaging'), `${sampleCount} · σ ${formatAccuracy(measurement.stdDevM)}`],
    [t('features.vertex.satellites'), formatNumber(measurement.satelliteCount)],
    [t('features.vertex.antennaHeight'), formatLength(measurement.antennaHeightM, DECIMAL_COUNT)],
    [t('features.vertex.instrument'), measurement.instrumentName],
    [t('features.vertex.measuredAt'), formatDateTime(measurement.measuredAt)],
  ];
}

export function VertexDetails({ vertex, crsCode }: VertexDetailsProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatSignal } = useReadingFormatters();
  const axes = usePositionAxes(vertex, crsCode, DECIMAL_COUNT);

  return (
    <ListCard>
      {axes.map(({ label, value, suffix }) => (
        <DetailRow key={label} label={suffix ? `${label} (${suffix})` : label} value={value} />
      ))}
      {vertex.reading && (
        <DetailRow
          label={t('features.vertex.depth')}
          value={formatters.formatLength(vertex.reading.depthM)}
        />
      )}
      {vertex.reading?.raw ? (
        <DetailRow label={t('detector.signal')} value={formatSignal(vertex.reading)} />
      ) : null}
      <DetailRow
        label={t('features.vertex.origin')}
        value={t(`features.origin.${vertex.origin}`)}
      />
      {listMeasurementRows(t, formatters, vertex).map(([label, value]) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
    </ListCard>
  );
}
