import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Dialog } from '@/components/shared/Dialog';
import { ListRow } from '@/components/shared/ListRow';
import { NumberField } from '@/components/shared/NumberField';
import { findSettingsProblem } from '@/domain/accuracyClass/findSettingsProblem';
import type { AccuracyClassSettings } from '@/domain/accuracyClass/types';
import { parseTypedNumber } from '@/domain/text/parseTypedNumber';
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
  const { language, lengthUnit, lengthSymbol, formatInputNumber, formatLength } = useFormatters();
  const [input, setInput] = useState<{ text: string; error?: string } | null>(null);
  const title = t(`accuracyClass.settings.${name}.title`);
  const handleClose = (): void => setInput(null);

  function handleOpen(): void {
    setInput({ text: formatInputNumber(convertFromMetres(settings[name], lengthUnit)) });
  }

  function handleSubmit(): void {
    const text = input?.text ?? '';
    const parsed = parseTypedNumber(text, language);
    if (!parsed.isValid) {
      return setInput({ text, error: t(`common.number.${parsed.problem}`) });
    }
    const newSettings = { ...settings, [name]: convertToMetres(parsed.value, lengthUnit) };
    const problem = findSettingsProblem(newSettings);
    if (problem) {
      return setInput({ text, error: t(`accuracyClass.settings.${problem}`) });
    }
    onSave(newSettings, handleClose);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={formatLength(settings[name])}
        control="chevron"
        onPress={handleOpen}
      />
      {input && (
        <Dialog
          title={title}
          message={t(`accuracyClass.settings.${name}.message`)}
          onDismiss={handleClose}
          actions={
            <>
              <Button variant="outline" isWide label={t('common.cancel')} onPress={handleClose} />
              <Button isWide label={t('common.save')} onPress={handleSubmit} />
            </>
          }
        >
          <NumberField
            label={t('accuracyClass.settings.valueLabel')}
            unit={lengthSymbol}
            value={input.text}
            error={input.error}
            onChangeText={(text) => setInput({ text })}
            onSubmitEditing={handleSubmit}
            autoFocus
            selectTextOnFocus
          />
        </Dialog>
      )}
    </>
  );
}
