import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueInput } from '@/components/forms/ValueInput';
import { PickerField } from '@/components/shared/PickerField';
import { createComparisonField } from '@/domain/forms/comparisonField';
import type { FieldDefinition } from '@/domain/forms/types';
import type { FieldSettingsForm } from '@/hooks/templates/useFieldSettingsForm';

interface VisibilitySettingsProps {
  form: FieldSettingsForm;
  sources: FieldDefinition[];
}

export function VisibilitySettings({
  form: { settings, getError, updateSettings },
  sources,
}: VisibilitySettingsProps): ReactElement {
  const { t } = useTranslation();
  const source = sources.find(({ key }) => key === settings.conditionFieldKey);

  return (
    <>
      <PickerField
        label={t('templates.field.visibility')}
        choices={[
          { value: null, label: t('templates.field.always') },
          ...sources.map(({ key, label }) => ({
            value: key,
            label: t('templates.field.dependsOn', { label }),
          })),
        ]}
        selectedValue={settings.conditionFieldKey}
        onSelect={(conditionFieldKey) =>
          updateSettings({ conditionFieldKey, conditionInput: null })
        }
      />
      {source && (
        <ValueInput
          field={createComparisonField(
            source,
            t('templates.field.conditionValue', { label: source.label }),
          )}
          value={settings.conditionInput}
          error={getError('conditionInput')}
          onChange={(conditionInput) => updateSettings({ conditionInput })}
        />
      )}
    </>
  );
}
