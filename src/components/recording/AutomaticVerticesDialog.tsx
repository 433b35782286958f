import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { QuantityDialog } from '@/components/shared/QuantityDialog';
import type { AutomaticInterval } from '@/domain/recording/automaticVertices';
import { convertToMetres } from '@/domain/units/conversions';
import { useFormatters } from '@/hooks/useFormatters';

interface AutomaticVerticesDialogProps {
  onStart: (interval: AutomaticInterval) => void;
  onClose: () => void;
}

const INTERVAL_TYPES = ['distance', 'time'] as const;
const DEFAULT_INTERVAL_TEXT = '5';
const MAX_INTERVAL = 1000;

export function AutomaticVerticesDialog({
  onStart,
  onClose,
}: AutomaticVerticesDialogProps): ReactElement {
  const { t } = useTranslation();
  const { lengthSymbol, lengthUnit } = useFormatters();
  const [type, setType] = useState<AutomaticInterval['type']>('distance');

  function handleSubmit(value: number): void {
    onStart(
      type === 'distance'
        ? { type, distanceM: convertToMetres(value, lengthUnit) }
        : { type, seconds: value },
    );
    onClose();
  }

  return (
    <QuantityDialog
      title={t('recording.options.automatic')}
      label={t('recording.automatic.interval')}
      unit={type === 'distance' ? lengthSymbol : 's'}
      maxValue={MAX_INTERVAL}
      initialText={DEFAULT_INTERVAL_TEXT}
      submitLabel={t('recording.automatic.start')}
      onSubmit={handleSubmit}
      onCancel={onClose}
    >
      <ChoiceChips
        choices={INTERVAL_TYPES.map((value) => ({
          value,
          label: t(`recording.automatic.${value}`),
        }))}
        selectedValue={type}
        onSelect={setType}
      />
    </QuantityDialog>
  );
}
