import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

import { NumberDialog, type NumberDialogProps } from './NumberDialog';

interface QuantityDialogProps extends Omit<NumberDialogProps, 'findError'> {
  /** In `unit`, as is the submitted value. */
  maxValue: number;
}

/** Asks for one number above 0. */
export function QuantityDialog({ maxValue, ...dialogProps }: QuantityDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function findError(value: number): string | null {
    const maximum = `${formatNumber(Math.floor(maxValue))} ${dialogProps.unit}`;
    return value > 0 && value <= maxValue ? null : t('recording.outOfRange', { maximum });
  }

  return <NumberDialog {...dialogProps} findError={findError} />;
}
