import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { DetectorReading } from '@/domain/features/types';
import { useFormatters } from '@/hooks/useFormatters';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { useServices } from '@/hooks/useServices';
import type { DetectorState } from '@/services/detector/detectorService';
import { setVertexDepth, type TypedDepth } from '@/services/detector/setVertexDepth';

interface ReadingFormatters {
  formatDepth: (reading: DetectorReading | null) => string;
  /** Returns the current and the frequency, or an empty text for a typed depth. */
  formatSignal: (reading: DetectorReading) => string;
}

export function useDetectorState(): DetectorState {
  return useStore(useServices().detector.store);
}

export function useSetVertexDepth(): ServiceMutation<TypedDepth> {
  return useServiceMutation(setVertexDepth);
}

export function useReadingFormatters(): ReadingFormatters {
  const { t } = useTranslation();
  const { formatLength, formatNumber, formatInputNumber } = useFormatters();
  return {
    formatDepth: (reading) =>
      reading?.depthM
        ? t('detector.depthValue', { depth: formatLength(reading.depthM) })
        : t('detector.noDepth'),
    formatSignal: ({ currentMA, frequencyHz }) =>
      [
        currentMA !== null && `${formatInputNumber(currentMA, 1)}\u00a0mA`,
        frequencyHz !== null && `${formatNumber(frequencyHz)}\u00a0Hz`,
      ]
        .filter(Boolean)
        .join(' · '),
  };
}
