import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseTypedNumber } from '@/domain/text/parseTypedNumber';
import { useFormatters } from '@/hooks/useFormatters';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { NumberField } from './NumberField';

export interface NumberDialogProps {
  title: string;
  message?: string;
  label: string;
  unit: string;
  initialText?: string;
  submitLabel: string;
  isBusy?: boolean;
  /** Returns the text that refuses `value`, or `null` to accept it. */
  findError: (value: number) => string | null;
  onSubmit: (value: number) => void;
  onCancel: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** Asks for one number. */
export function NumberDialog({
  title,
  message,
  label,
  unit,
  initialText = '',
  submitLabel,
  isBusy,
  findError,
  onSubmit,
  onCancel,
  children,
}: NumberDialogProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  function handleChangeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function handleSubmit(): void {
    const parsed = parseTypedNumber(text, language);
    if (!parsed.isValid) {
      setError(t(`common.number.${parsed.problem}`));
      return;
    }
    const valueError = findError(parsed.value);
    if (valueError !== null) {
      setError(valueError);
    } else {
      onSubmit(parsed.value);
    }
  }

  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onCancel}
      actions={
        <>
          <Button variant="outline" isWide label={t('common.cancel')} onPress={onCancel} />
          <Button isWide isBusy={isBusy} label={submitLabel} onPress={handleSubmit} />
        </>
      }
    >
      {children}
      <NumberField
        label={label}
        unit={unit}
        value={text}
        error={error}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
