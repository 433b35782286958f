import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LengthDialog } from '@/components/shared/LengthDialog';
import { MAX_EXTENSION_M } from '@/domain/recording/extend';

interface ExtendDialogProps {
  onExtend: (distanceM: number) => void;
  onClose: () => void;
}

export function ExtendDialog({ onExtend, onClose }: ExtendDialogProps): ReactElement {
  const { t } = useTranslation();

  function handleSubmit(distanceM: number): void {
    onExtend(distanceM);
    onClose();
  }

  return (
    <LengthDialog
      title={t('recording.extend.title')}
      message={t('recording.extend.message')}
      label={t('recording.extend.distance')}
      lengthM={null}
      maxLengthM={MAX_EXTENSION_M}
      submitLabel={t('common.add')}
      onSubmit={handleSubmit}
      onCancel={onClose}
    />
  );
}
