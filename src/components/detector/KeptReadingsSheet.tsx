import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RejectionNotice } from '@/components/averaging/RejectionNotice';
import { DEVICE_ICONS } from '@/components/devices/deviceIcons';
import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Row } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import type { KeptReading } from '@/domain/detector/depths';
import { getLastVertex } from '@/domain/recording/draft';
import { useReadingFormatters } from '@/hooks/detector/useDetector';
import { useIsPositionAccepted } from '@/hooks/position/usePosition';
import { useRecordingState } from '@/hooks/recording/useRecording';
import { useToolRunner } from '@/hooks/recording/useToolRunner';
import { useFormatters } from '@/hooks/useFormatters';
import { useNotifications } from '@/hooks/useNotifications';
import { useServices } from '@/hooks/useServices';

interface KeptReadingsSheetProps {
  /** The oldest kept reading. */
  keptReading: KeptReading;
  count: number;
  precisionThresholdM: number;
  onClose: () => void;
}

export function KeptReadingsSheet({
  keptReading,
  count,
  precisionThresholdM,
  onClose,
}: KeptReadingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { detector } = useServices();
  const runOperation = useToolRunner();
  const { requestConfirmation } = useNotifications();
  const { formatDateTime } = useFormatters();
  const { formatDepth, formatSignal } = useReadingFormatters();
  const isPositionAccepted = useIsPositionAccepted();
  const { session } = useRecordingState();
  const canAttach = session !== null && getLastVertex(session.value.draft)?.reading === null;

  /** Each reading has its own location, so a second tap must not reach the next one. */
  function runAndClose(operation: Promise<void>): void {
    onClose();
    runOperation(operation);
  }

  async function handleDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('detector.kept.discardTitle'),
      message: t('detector.kept.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      runAndClose(detector.discardReading(keptReading));
    }
  }

  return (
    <Sheet
      title={t('detector.kept.title', { count })}
      subtitle={t('detector.kept.hint', { count })}
      onClose={onClose}
      footer={
        <Row>
          <Button
            variant="dangerOutline"
            label={t('common.discard')}
            onPress={() => void handleDiscard()}
          />
          <Button
            variant="accent"
            icon="map-marker-plus-outline"
            isWide
            label={t('detector.kept.place')}
            isDisabled={!isPositionAccepted}
            onPress={() => runAndClose(detector.placeAtPosition(keptReading))}
          />
        </Row>
      }
    >
      <ListCard>
        <ListRow
          icon={DEVICE_ICONS.detector}
          title={formatDepth(keptReading.reading)}
          subtitle={`${formatSignal(keptReading.reading)}\n${formatDateTime(keptReading.receivedAt)}`}
        />
      </ListCard>
      <RejectionNotice precisionThresholdM={precisionThresholdM} />
      {canAttach && (
        <Button
          variant="outline"
          icon="vector-point"
          label={t('detector.kept.attach')}
          onPress={() => runAndClose(detector.attachToLastVertex(keptReading))}
        />
      )}
    </Sheet>
  );
}
