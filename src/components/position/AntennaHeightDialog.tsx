import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Dialog } from '@/components/shared/Dialog';
import { NumberField } from '@/components/shared/NumberField';
import { parseTypedNumber } from '@/domain/text/parseTypedNumber';
import { convertFromMetres, convertToMetres } from '@/domain/units/conversions';
import { useSetAntennaHeight } from '@/hooks/position/usePositionMutations';
import { useFormatters } from '@/hooks/useFormatters';

/** Catches a height typed in centimetres. */
const MAX_ANTENNA_HEIGHT_M = 15;

interface AntennaHeightDialogProps {
  sourceId: string;
  antennaHeightM: number;
  onClose: () => void;
}

export function AntennaHeightDialog({
  sourceId,
  antennaHeightM,
  onClose,
}: AntennaHeightDialogProps): ReactElement {
  const { t } = useTranslation();
  const { language, lengthUnit, lengthSymbol, formatInputNumber, formatLength } = useFormatters();
  const heightUpdate = useSetAntennaHeight(sourceId);
  const [text, setText] = useState(
    formatInputNumber(convertFromMetres(antennaHeightM, lengthUnit)),
  );
  const [error, setError] = useState<string>();

  function handleSave(): void {
    const parsed = parseTypedNumber(text, language);
    if (!parsed.isValid) {
      setError(t(`common.number.${parsed.problem}`));
      return;
    }
    const heightM = convertToMetres(parsed.value, lengthUnit);
    if (heightM < 0 || heightM > MAX_ANTENNA_HEIGHT_M) {
      setError(t('position.antenna.outOfRange', { max: formatLength(MAX_ANTENNA_HEIGHT_M, 0) }));
      return;
    }
    heightUpdate.run(heightM, onClose);
  }

  return (
    <Dialog
      title={t('position.antenna.label')}
      message={t('position.antenna.explanation')}
      onDismiss={onClose}
      actions={
        <>
          <Button variant="outline" isWide label={t('common.cancel')} onPress={onClose} />
          <Button
            isWide
            isBusy={heightUpdate.isPending}
            label={t('common.save')}
            onPress={handleSave}
          />
        </>
      }
    >
      <NumberField
        label={t('position.antenna.field')}
        unit={lengthSymbol}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={handleSave}
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
