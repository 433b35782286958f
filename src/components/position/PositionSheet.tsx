import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/shared/Card';
import { ListCard } from '@/components/shared/ListCard';
import { Sheet } from '@/components/shared/Sheet';
import { PaletteContext } from '@/contexts/PaletteContext';
import type { ProjectSettings } from '@/domain/projects/types';
import { useKnownDevice } from '@/hooks/devices/useDevices';
import { usePositionState } from '@/hooks/position/usePosition';
import { brandPalette, colors } from '@/theme/colors';

import { AntennaHeightRow } from './AntennaHeightRow';
import { PositionFigures } from './PositionFigures';
import { PositionNotice } from './PositionNotice';
import { PositionWarnings } from './PositionWarnings';
import { ReceiverSummary } from './ReceiverSummary';
import { SignalBars } from './SignalBars';
import { SourceSection } from './SourceSection';

interface PositionSheetProps {
  project: ProjectSettings;
  onClose: () => void;
}

export function PositionSheet({ project, onClose }: PositionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { source, position, signal, problem } = usePositionState((state) => state);
  const receiver = useKnownDevice(source.id);
  const isReceiverConnected = receiver?.status.state === 'connected';
  const freshPosition = problem === null ? position : null;
  return (
    <Sheet title={t('position.detail.title')} subtitle={source.name} onClose={onClose}>
      <PositionNotice />
      {freshPosition && (
        <PositionWarnings position={freshPosition} project={project} isMocked={source.isMocked} />
      )}
      {isReceiverConnected && (
        <PaletteContext value={brandPalette}>
          <Card style={styles.skyCard}>
            <ReceiverSummary receiver={receiver} />
            {signal && signal.satellites.length > 0 && (
              <SignalBars satellites={signal.satellites} />
            )}
          </Card>
        </PaletteContext>
      )}
      {!isReceiverConnected && !receiver?.settings.isAntennaHeightApplied && (
        <ListCard>
          <AntennaHeightRow sourceId={source.id} antennaHeightM={source.antennaHeightM} />
        </ListCard>
      )}
      {freshPosition && (
        <PositionFigures position={freshPosition} signal={signal} crsCode={project.crsCode} />
      )}
      <SourceSection />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  skyCard: { backgroundColor: colors.brand },
});
