import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberDialog } from '@/components/shared/NumberDialog';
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
  const { lengthUnit, lengthSymbol, formatInputNumber, formatLength } = useFormatters();
  const heightUpdate = useSetAntennaHeight(sourceId);

  function findError(height: number): string | null {
    const heightM = convertToMetres(height, lengthUnit);
    return heightM >= 0 && heightM <= MAX_ANTENNA_HEIGHT_M
      ? null
      : t('position.antenna.outOfRange', { max: formatLength(MAX_ANTENNA_HEIGHT_M, 0) });
  }

  return (
    <NumberDialog
      title={t('position.antenna.label')}
      message={t('position.antenna.explanation')}
      label={t('position.antenna.field')}
      unit={lengthSymbol}
      initialText={formatInputNumber(convertFromMetres(antennaHeightM, lengthUnit))}
      submitLabel={t('common.save')}
      isBusy={heightUpdate.isPending}
      findError={findError}
      onSubmit={(height) => heightUpdate.run(convertToMetres(height, lengthUnit), onClose)}
      onCancel={onClose}
    />
  );
}
