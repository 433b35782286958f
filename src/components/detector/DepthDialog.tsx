import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LengthDialog } from '@/components/shared/LengthDialog';
import { MAX_TYPED_DEPTH_M } from '@/domain/detector/depths';
import type { DetectorReading } from '@/domain/features/types';

interface DepthDialogProps {
  title: string;
  reading: DetectorReading | null;
  onSubmit: (depthM: number) => void;
  onCancel: () => void;
}

export function DepthDialog({ reading, ...dialogProps }: DepthDialogProps): ReactElement {
  const { t } = useTranslation();
  const depthM = reading?.depthM ?? null;
  const hasDepth = depthM !== null;
  return (
    <LengthDialog
      {...dialogProps}
      message={hasDepth ? t('detector.clearDepthHint') : undefined}
      label={t('features.vertex.depth')}
      lengthM={depthM}
      maxLengthM={MAX_TYPED_DEPTH_M}
      allowsZero={hasDepth}
    />
  );
}
