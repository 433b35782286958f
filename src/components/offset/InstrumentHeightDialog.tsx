import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LengthDialog } from '@/components/shared/LengthDialog';
import type { Device } from '@/domain/devices/types';
import { SHOT_FIELDS } from '@/domain/offset/typedShot';
import { useSetInstrumentHeight } from '@/hooks/offset/useOffset';

interface InstrumentHeightDialogProps {
  rangefinder: Device;
  onClose: () => void;
}

export function InstrumentHeightDialog({
  rangefinder,
  onClose,
}: InstrumentHeightDialogProps): ReactElement {
  const { t } = useTranslation();
  const heightUpdate = useSetInstrumentHeight(rangefinder.id);

  return (
    <LengthDialog
      title={t('offset.fields.instrumentHeightM')}
      label={t('offset.settings.heightLabel')}
      lengthM={rangefinder.settings.instrumentHeightM}
      maxLengthM={SHOT_FIELDS.instrumentHeightM.max}
      onSubmit={(heightM) => heightUpdate.run(heightM, onClose)}
      onCancel={onClose}
    />
  );
}
