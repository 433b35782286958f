import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

import { NumberDialog, type NumberDialogProps } from './NumberDialog';

interface QuantityDialogProps extends Omit<NumberDialogProps, 'findError'> {
  /** In `unit`, as is the submitted value. */
  maxValue: number;
  allowsZero?: boolean;
}

/** Asks for one positive number. */
export function QuantityDialog({
  maxValue,
  allowsZero = false,
  ...dialogProps
}: QuantityDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function findError(value: number): string | null {
    const maximum = `${formatNumber(Math.floor(maxValue))} ${dialogProps.unit}`;
    const isInRange = value === 0 ? allowsZero : value > 0 && value <= maxValue;
    return isInRange ? null : t('recording.outOfRange', { maximum });
  }

  return <NumberDialog {...dialogProps} findError={findError} />;
}
