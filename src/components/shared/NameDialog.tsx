import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface NameDialogProps {
  title: string;
  initialName: string;
  isBusy?: boolean;
  /** Receives a trimmed name that is not empty. Close the dialog once the name is saved. */
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

export function NameDialog({
  title,
  initialName,
  isBusy,
  onSubmit,
  onCancel,
}: NameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isEmpty = name.trim() === '';

  function handleSubmit(): void {
    setWasSubmitted(true);
    if (!isEmpty) {
      onSubmit(name.trim());
    }
  }

  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Button variant="outline" isWide label={t('common.cancel')} onPress={onCancel} />
          <Button isWide isBusy={isBusy} label={t('common.save')} onPress={handleSubmit} />
        </>
      }
    >
      <TextField
        label={t('common.name')}
        value={name}
        error={wasSubmitted && isEmpty ? t('common.nameRequired') : undefined}
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
