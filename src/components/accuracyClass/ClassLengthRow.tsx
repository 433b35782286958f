import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/shared/ListRow';
import { NumberDialog } from '@/components/shared/NumberDialog';
import { findSettingsProblem } from '@/domain/accuracyClass/findSettingsProblem';
import type { AccuracyClassSettings } from '@/domain/accuracyClass/types';
import { convertFromMetres, convertToMetres } from '@/domain/units/conversions';
import { useFormatters } from '@/hooks/useFormatters';

interface ClassLengthRowProps {
  settings: AccuracyClassSettings;
  name: 'detectionUncertaintyM' | 'classALimitM' | 'classBLimitM';
  onSave: (settings: AccuracyClassSettings, onSaved: () => void) => void;
}

/** Shows one length of `settings`, and edits it in a dialog. */
export function ClassLengthRow({ settings, name, onSave }: ClassLengthRowProps): ReactElement {
  const { t } = useTranslation();
  const { lengthUnit, lengthSymbol, formatInputNumber, formatLength } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const title = t(`accuracyClass.settings.${name}.title`);
  const handleClose = (): void => setIsEditing(false);

  function applyLength(length: number): AccuracyClassSettings {
    return { ...settings, [name]: convertToMetres(length, lengthUnit) };
  }

  function findError(length: number): string | null {
    const problem = findSettingsProblem(applyLength(length));
    return problem && t(`accuracyClass.settings.${problem}`);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={formatLength(settings[name])}
        control="chevron"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <NumberDialog
          title={title}
          message={t(`accuracyClass.settings.${name}.message`)}
          label={t('accuracyClass.settings.valueLabel')}
          unit={lengthSymbol}
          initialText={formatInputNumber(convertFromMetres(settings[name], lengthUnit))}
          submitLabel={t('common.save')}
          findError={findError}
          onSubmit={(length) => onSave(applyLength(length), handleClose)}
          onCancel={handleClose}
        />
      )}
    </>
  );
}
