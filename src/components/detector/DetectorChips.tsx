import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/shared/Badge';
import { Touchable } from '@/components/shared/Touchable';
import type { Project } from '@/domain/projects/types';
import { useDetectorState, useReadingFormatters } from '@/hooks/detector/useDetector';
import { spacing } from '@/theme/metrics';

import { KeptReadingsSheet } from './KeptReadingsSheet';

interface DetectorChipsProps {
  project: Project;
}

export function DetectorChips({ project }: DetectorChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDepth } = useReadingFormatters();
  const { keptReadings, recordedReading } = useDetectorState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [oldestReading] = keptReadings;
  const keptLabel = t('detector.kept.title', { count: keptReadings.length });
  return (
    <>
      {oldestReading && (
        <Touchable aria-label={keptLabel} hitSlop={spacing.md} onPress={() => setIsSheetOpen(true)}>
          <Badge intent="warning" icon="map-marker-alert-outline" label={keptLabel} />
        </Touchable>
      )}
      {recordedReading && (
        <Badge intent="success" icon="check" label={formatDepth(recordedReading)} />
      )}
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
