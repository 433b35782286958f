import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { TextField } from '@/components/shared/TextField';
import { parseOptionsText } from '@/domain/forms/fieldSettings';
import type { FieldSettingsForm } from '@/hooks/templates/useFieldSettingsForm';
import { usePickOptionsFile } from '@/hooks/templates/useTemplates';

interface OptionSettingsProps {
  form: FieldSettingsForm;
}

export function OptionSettings({
  form: { settings, getError, updateSettings },
}: OptionSettingsProps): ReactElement {
  const { t } = useTranslation();
  const importing = usePickOptionsFile();
  const options = parseOptionsText(settings.optionsText);

  function handleImport(): void {
    importing.run(undefined, (importedOptions) =>
      updateSettings({ optionsText: uniq([...options, ...importedOptions]).join('\n') }),
    );
  }

  return (
    <>
      <TextField
        label={t('templates.field.options')}
        isRequired
        multiline
        autoCorrect={false}
        value={settings.optionsText}
        error={getError('optionsText')}
        hint={`${t('templates.optionCount', { count: options.length })} · ${t('templates.field.optionsHint')}`}
        onChangeText={(optionsText) => updateSettings({ optionsText })}
      />
      <Button
        variant="outline"
        icon="tray-arrow-down"
        label={t('templates.field.importOptions')}
        isBusy={importing.isPending}
        onPress={handleImport}
      />
    </>
  );
}
