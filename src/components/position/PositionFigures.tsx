import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/shared/DetailRow';
import { ListCard } from '@/components/shared/ListCard';
import { Section } from '@/components/shared/Section';
import { getCrs } from '@/domain/geodesy/crs';
import type { GroundPosition, SignalReport } from '@/domain/position/types';
import { usePositionAxes } from '@/hooks/position/usePositionAxes';
import { useFormatters } from '@/hooks/useFormatters';
import { formatSampleAccuracy } from '@/i18n/describeMeasurement';

interface PositionFiguresProps {
  position: GroundPosition;
  signal: SignalReport | null;
  crsCode: string;
}

export function PositionFigures({ position, signal, crsCode }: PositionFiguresProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatAccuracy, formatLength, formatNumber } = formatters;
  const axes = usePositionAxes(position, crsCode, 3);
  const crs = getCrs(crsCode);
  const { sample } = position;
  return (
    <>
      <Section title={t('position.detail.accuracy')}>
        <ListCard>
          <DetailRow
            label={t('position.detail.horizontal')}
            value={formatSampleAccuracy(formatters, sample)}
          />
          <DetailRow
            label={t('position.detail.vertical')}
            value={formatAccuracy(sample.verticalAccuracyM)}
          />
          {signal && (
            <DetailRow
              label="PDOP · HDOP · VDOP"
              value={[signal.pdop, signal.hdop, signal.vdop]
                .map((dop) => formatNumber(dop, 1))
                .join(' · ')}
            />
          )}
          {signal?.baseStationId ? (
            <DetailRow label={t('position.detail.baseStation')} value={signal.baseStationId} />
          ) : null}
        </ListCard>
      </Section>
      <Section title={crs.shortName}>
        <ListCard>
          {axes.map(({ label, value, suffix }) => (
            <DetailRow key={label} label={suffix ? `${label} (${suffix})` : label} value={value} />
          ))}
          {!crs.isGeographic && (
            <DetailRow
              label={t('position.detail.latitudeLongitude')}
              value={`${formatNumber(sample.latitudeDeg, 8)}° · ${formatNumber(sample.longitudeDeg, 8)}°`}
            />
          )}
          <DetailRow
            label={t('position.detail.ellipsoidalHeight')}
            value={formatLength(position.ellipsoidalHeightM, 3)}
          />
        </ListCard>
      </Section>
    </>
  );
}
