import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { convertFromMetres, convertToMetres } from '@/domain/units/conversions';
import { useFormatters } from '@/hooks/useFormatters';

import { QuantityDialog } from './QuantityDialog';

interface LengthDialogProps {
  title: string;
  message?: string;
  label: string;
  /** Defaults to Save. */
  submitLabel?: string;
  lengthM: number | null;
  maxLengthM: number;
  allowsZero?: boolean;
  onSubmit: (lengthM: number) => void;
  onCancel: () => void;
}

/** Asks for a positive length, in the user's unit. */
export function LengthDialog({
  lengthM,
  maxLengthM,
  submitLabel,
  onSubmit,
  ...dialogProps
}: LengthDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatInputNumber, lengthSymbol, lengthUnit } = useFormatters();
  return (
    <QuantityDialog
      {...dialogProps}
      unit={lengthSymbol}
      maxValue={convertFromMetres(maxLengthM, lengthUnit)}
      initialText={formatInputNumber(lengthM && convertFromMetres(lengthM, lengthUnit))}
      submitLabel={submitLabel ?? t('common.save')}
      onSubmit={(length) => onSubmit(convertToMetres(length, lengthUnit))}
    />
  );
}
