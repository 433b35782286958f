import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { Figure } from '@/components/shared/Figure';
import { Row } from '@/components/shared/Row';
import { useBaseDistanceKm, useCorrectionState } from '@/hooks/devices/useNtrip';
import { usePolledValue } from '@/hooks/devices/usePolledValue';
import { useFormatters } from '@/hooks/useFormatters';

export function CorrectionFigures(): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber, formatBytes } = useFormatters();
  const { lastReceivedAtMs, receivedByteCount } = useCorrectionState((state) => state);
  const baseDistanceKm = useBaseDistanceKm();
  const nowMs = usePolledValue(Date.now);
  if (lastReceivedAtMs === null) {
    return null;
  }
  return (
    <Card>
      <Row>
        <Figure
          label={t('devices.ntrip.age')}
          value={formatNumber(Math.max(0, nowMs - lastReceivedAtMs) / 1000)}
          unit="s"
        />
        <Figure
          label={t('devices.ntrip.baseDistance')}
          value={formatNumber(baseDistanceKm, 1)}
          unit="km"
        />
        <Figure label={t('devices.ntrip.received')} value={formatBytes(receivedByteCount)} />
      </Row>
    </Card>
  );
}
