import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_EXTENSION_M } from '@/domain/recording/extend';
import { convertFromMetres, convertToMetres } from '@/domain/units/conversions';
import { useFormatters } from '@/hooks/useFormatters';

import { QuantityDialog } from './QuantityDialog';

interface ExtendDialogProps {
  onExtend: (distanceM: number) => void;
  onClose: () => void;
}

export function ExtendDialog({ onExtend, onClose }: ExtendDialogProps): ReactElement {
  const { t } = useTranslation();
  const { lengthSymbol, lengthUnit } = useFormatters();

  function handleSubmit(distance: number): void {
    onExtend(convertToMetres(distance, lengthUnit));
    onClose();
  }

  return (
    <QuantityDialog
      title={t('recording.extend.title')}
      message={t('recording.extend.message')}
      label={t('recording.extend.distance')}
      unit={lengthSymbol}
      maxValue={convertFromMetres(MAX_EXTENSION_M, lengthUnit)}
      submitLabel={t('common.add')}
      onSubmit={handleSubmit}
      onCancel={onClose}
    />
  );
}
