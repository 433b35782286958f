import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LengthDialog } from '@/components/shared/LengthDialog';
import { applyTypedDepth, MAX_TYPED_DEPTH_M } from '@/domain/detector/depths';
import type { DetectorReading } from '@/domain/features/types';
import { useToolRunner } from '@/hooks/recording/useToolRunner';
import { useServices } from '@/hooks/useServices';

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
    <LengthDialog
      title={t('detector.lastVertexDepth')}
      label={t('features.vertex.depth')}
      lengthM={reading?.depthM ?? null}
      maxLengthM={MAX_TYPED_DEPTH_M}
      onSubmit={handleSubmit}
      onCancel={onClose}
    />
  );
}
