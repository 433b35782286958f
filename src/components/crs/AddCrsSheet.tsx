import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { TextField } from '@/components/shared/TextField';
import { type CrsPurpose, defineCrs } from '@/domain/geodesy/customCrs';
import { usePickPrjText } from '@/hooks/geodesy/useGeodesy';
import { describeError } from '@/i18n/describeError';

interface AddCrsSheetProps {
  purpose: CrsPurpose;
  onAdd: (crsCode: string) => void;
  onClose: () => void;
}

export function AddCrsSheet({ purpose, onAdd, onClose }: AddCrsSheetProps): ReactElement {
  const { t } = useTranslation();
  const pickPrjText = usePickPrjText();
  const [title, setTitle] = useState('');
  const [definitionText, setDefinitionText] = useState('');
  const [errorText, setErrorText] = useState<string>();

  function handleDefinitionChange(text: string): void {
    setDefinitionText(text);
    setErrorText(undefined);
  }

  function handleAdd(): void {
    try {
      onAdd(defineCrs(definitionText, title, purpose));
    } catch (error) {
      setErrorText(describeError(t, error));
    }
  }

  return (
    <Sheet
      title={t('crs.add.title')}
      footer={<Button label={t('common.add')} onPress={handleAdd} />}
      onClose={onClose}
    >
      <TextField
        label={t('crs.add.definition')}
        hint={t('crs.add.definitionHint')}
        placeholder="+proj=tmerc +lon_0=173 +k=0.9996 …"
        value={definitionText}
        error={errorText}
        onChangeText={handleDefinitionChange}
        isRequired
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        variant="outline"
        icon="file-outline"
        label={t('crs.add.openPrj')}
        isBusy={pickPrjText.isPending}
        onPress={() =>
          pickPrjText.run(undefined, (text) => handleDefinitionChange(text ?? definitionText))
        }
      />
      <TextField label={t('crs.add.name')} value={title} onChangeText={setTitle} maxLength={60} />
    </Sheet>
  );
}
