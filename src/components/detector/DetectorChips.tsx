import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipButton } from '@/components/map/ChipButton';
import type { Project } from '@/domain/projects/types';
import { useDetectorState } from '@/hooks/detector/useDetector';

import { KeptReadingsSheet } from './KeptReadingsSheet';
import { RecordedDepthBadge } from './RecordedDepthBadge';

interface DetectorChipsProps {
  project: Project;
}

export function DetectorChips({ project }: DetectorChipsProps): ReactElement {
  const { t } = useTranslation();
  const { keptReadings, recordedReading } = useDetectorState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [oldestReading] = keptReadings;
  const keptLabel = t('detector.kept.title', { count: keptReadings.length });
  return (
    <>
      {oldestReading && (
        <ChipButton
          intent="warning"
          icon="map-marker-alert-outline"
          label={keptLabel}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {recordedReading && <RecordedDepthBadge reading={recordedReading} />}
      {oldestReading && isSheetOpen && (
        <KeptReadingsSheet
          keptReading={oldestReading}
          count={keptReadings.length}
          precisionThresholdM={project.precisionThresholdM}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
