import { useTranslation } from 'react-i18next';

import { getCrs } from '@/domain/geodesy/crs';
import { getCrsTransform } from '@/domain/geodesy/transform';
import type { GroundPosition } from '@/domain/position/types';
import { useFormatters } from '@/hooks/useFormatters';
import { describeHeightReference } from '@/i18n/describeMeasurement';

interface PositionAxis {
  label: string;
  value: string;
  /** The height reference of Z. */
  suffix?: string;
}

/** A degree has five more decimals than a metre at about the same resolution. */
const EXTRA_DEGREE_DECIMAL_COUNT = 5;

/** Returns the coordinates of `position` in the project's CRS, as text. */
export function usePositionAxes(
  position: Pick<GroundPosition, 'coordinate' | 'heightReference'>,
  crsCode: string,
  decimalCount: number,
): PositionAxis[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [x, y, z] = getCrsTransform(crsCode).fromWgs84(position.coordinate);
  const { heightReference } = position;

  const height: PositionAxis = { label: 'Z', value: formatNumber(z ?? null, decimalCount) };
  if (heightReference !== null) {
    height.suffix = describeHeightReference(t, heightReference);
  }

  if (getCrs(crsCode).isGeographic) {
    const degreeDecimalCount = decimalCount + EXTRA_DEGREE_DECIMAL_COUNT;
    return [
      { label: t('position.axes.latitude'), value: `${formatNumber(y, degreeDecimalCount)}°` },
      { label: t('position.axes.longitude'), value: `${formatNumber(x, degreeDecimalCount)}°` },
      height,
    ];
  }
  const isProjectable = Number.isFinite(x) && Number.isFinite(y);
  return [
    { label: 'X', value: formatNumber(isProjectable ? x : null, decimalCount) },
    { label: 'Y', value: formatNumber(isProjectable ? y : null, decimalCount) },
    height,
  ];
}
