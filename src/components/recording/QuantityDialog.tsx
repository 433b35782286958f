import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Dialog } from '@/components/shared/Dialog';
import { NumberField } from '@/components/shared/NumberField';
import { parseTypedNumber } from '@/domain/text/parseTypedNumber';
import { useFormatters } from '@/hooks/useFormatters';

interface QuantityDialogProps {
  title: string;
  message?: string;
  label: string;
  unit: string;
  /** In `unit`, as is the submitted value. */
  maxValue: number;
  initialText?: string;
  submitLabel: string;
  onSubmit: (value: number) => void;
  onCancel: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** Asks for one number above 0. */
export function QuantityDialog({
  title,
  message,
  label,
  unit,
  maxValue,
  initialText = '',
  submitLabel,
  onSubmit,
  onCancel,
  children,
}: QuantityDialogProps): ReactElement {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormatters();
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
    } else if (parsed.value <= 0 || parsed.value > maxValue) {
      const maximum = `${formatNumber(Math.floor(maxValue))} ${unit}`;
      setError(t('recording.outOfRange', { maximum }));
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
          <Button isWide label={submitLabel} onPress={handleSubmit} />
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
