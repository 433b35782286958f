import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { applyTypedDepth } from '@/domain/detector/depths';
import type { DetectorReading } from '@/domain/features/types';
import { useToolRunner } from '@/hooks/recording/useToolRunner';
import { useServices } from '@/hooks/useServices';

import { DepthDialog } from './DepthDialog';

interface LastVertexDepthDialogProps {
  reading: DetectorReading | null;
  onClose: () => void;
}

export function LastVertexDepthDialog({
  reading,
  onClose,
}: LastVertexDepthDialogProps): ReactElement {
  const { t } = useTranslation();
  const { recording } = useServices();
  const runOperation = useToolRunner();

  function handleSubmit(depthM: number): void {
    runOperation(recording.setLastReading(applyTypedDepth(reading, depthM)));
    onClose();
  }

  return (
    <DepthDialog
      title={t('detector.lastVertexDepth')}
      reading={reading}
      onSubmit={handleSubmit}
      onCancel={onClose}
    />
  );
}
