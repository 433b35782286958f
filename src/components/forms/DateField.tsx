import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { SelectField } from '@/components/shared/SelectField';
import { Sheet } from '@/components/shared/Sheet';
import { isDateText, toDateText } from '@/domain/forms/dates';
import { useFormViews } from '@/hooks/forms/useFormViews';
import { useFormatters } from '@/hooks/useFormatters';

import type { InputFieldProps } from './InputFieldProps';

export function DateField({ value, onChange, ...frameProps }: InputFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, language } = useFormatters();
  const { DatePicker, datePickerPresentation } = useFormViews();
  // The date that the open picker shows. `null` while it is closed.
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const dateText = typeof value === 'string' && isDateText(value) ? value : null;
  const isDialog = datePickerPresentation === 'dialog';

  function handlePick(date: Date | null): void {
    setPickerDate(null);
    onChange(date && toDateText(date));
  }

  const picker = pickerDate && (
    <DatePicker
      date={pickerDate}
      language={language}
      clearLabel={t('common.clear')}
      onChange={isDialog ? handlePick : setPickerDate}
      onClear={() => handlePick(null)}
      onDismiss={() => setPickerDate(null)}
    />
  );

  return (
    <>
      <SelectField
        {...frameProps}
        icon="calendar"
        valueText={dateText && formatDate(dateText)}
        placeholder={t('forms.choose')}
        onPress={() => setPickerDate(dateText ? parseISO(dateText) : new Date())}
      />
      {isDialog || !picker ? (
        picker
      ) : (
        <Sheet
          title={frameProps.label}
          onClose={() => setPickerDate(null)}
          footer={
            <Row>
              <Button
                variant="outline"
                label={t('common.clear')}
                onPress={() => handlePick(null)}
              />
              <Button isWide label={t('common.done')} onPress={() => handlePick(pickerDate)} />
            </Row>
          }
        >
          {picker}
        </Sheet>
      )}
    </>
  );
}
