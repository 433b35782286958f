import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueInput } from '@/components/forms/ValueInput';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { createField, isMediaField } from '@/domain/forms/fields';
import { canAutoNumber, parseOptionsText } from '@/domain/forms/fieldSettings';
import { CURRENT_DATE_DEFAULT } from '@/domain/forms/types';
import type { FieldSettingsForm } from '@/hooks/templates/useFieldSettingsForm';

interface EntrySettingsProps {
  form: FieldSettingsForm;
}

/** Whether a field is required, and the value with which it starts. */
export function EntrySettings({
  form: { settings, getError, updateSettings },
}: EntrySettingsProps): ReactElement {
  const { t } = useTranslation();
  const { type, unit, defaultInput } = settings;
  const isAutoNumbered = settings.isAutoNumbered && canAutoNumber(type);
  const hasValue = !isMediaField(settings);
  const startsToday = defaultInput === CURRENT_DATE_DEFAULT;
  const defaultLabel = isAutoNumbered
    ? t('templates.field.firstValue')
    : t('templates.field.defaultValue');

  function renderSwitch(
    name: 'required' | 'isMultiline' | 'isAutoNumbered' | 'remembersLastValue',
    subtitle?: string,
  ): ReactElement {
    return (
      <ListRow
        title={t(`templates.field.${name}`)}
        subtitle={subtitle}
        control="switch"
        isChecked={settings[name]}
        onPress={() => updateSettings({ [name]: !settings[name] })}
      />
    );
  }

  return (
    <>
      <ListCard>
        {renderSwitch('required')}
        {type === 'text' && renderSwitch('isMultiline')}
        {hasValue &&
          !isAutoNumbered &&
          renderSwitch('remembersLastValue', t('templates.field.rememberHint'))}
        {canAutoNumber(type) && renderSwitch('isAutoNumbered', t('templates.field.autoNumberHint'))}
        {type === 'date' && (
          <ListRow
            title={t('templates.field.startsToday')}
            control="switch"
            isChecked={startsToday}
            onPress={() =>
              updateSettings({ defaultInput: startsToday ? null : CURRENT_DATE_DEFAULT })
            }
          />
        )}
      </ListCard>
      {hasValue && type !== 'date' && (
        <ValueInput
          field={createField({
            key: '',
            label: defaultLabel,
            type,
            unit,
            options: parseOptionsText(settings.optionsText),
          })}
          value={defaultInput}
          error={getError('defaultInput')}
          hint={
            isAutoNumbered
              ? t('templates.field.firstValueHint')
              : t('templates.field.defaultValueHint')
          }
          onChange={(input) => updateSettings({ defaultInput: input })}
        />
      )}
    </>
  );
}
