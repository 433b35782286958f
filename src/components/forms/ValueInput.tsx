import type { ReactElement } from 'react';

import { NumberField } from '@/components/shared/NumberField';
import { TextField } from '@/components/shared/TextField';
import type { FieldDefinition, InputValue } from '@/domain/forms/types';

import { BarcodeField } from './BarcodeField';
import { BooleanField } from './BooleanField';
import { DateField } from './DateField';
import { OptionField } from './OptionField';

interface ValueInputProps {
  field: FieldDefinition;
  value: InputValue;
  error?: string;
  hint?: string;
  /** Receives `null` when the input is emptied. */
  onChange: (value: InputValue) => void;
}

/** The input that suits the type of `field`, for any type but a photo or a sketch. */
export function ValueInput({ field, value, error, hint, onChange }: ValueInputProps): ReactElement {
  const frameProps = { label: field.label, isRequired: field.required, error, hint };
  const textProps = {
    ...frameProps,
    value: value === null ? '' : String(value),
    onChangeText: (text: string) => onChange(text === '' ? null : text),
  };

  switch (field.type) {
    case 'number':
      return (
        <NumberField
          {...textProps}
          unit={field.unit}
          allowsNegative={field.min === null || field.min < 0}
        />
      );
    case 'choice':
    case 'multipleChoice':
      return <OptionField {...frameProps} field={field} value={value} onChange={onChange} />;
    case 'boolean':
      return <BooleanField {...frameProps} value={value} onChange={onChange} />;
    case 'date':
      return <DateField {...frameProps} value={value} onChange={onChange} />;
    case 'barcode':
      return <BarcodeField {...textProps} />;
    default:
      return (
        <TextField {...textProps} multiline={field.isMultiline} autoCorrect={field.isMultiline} />
      );
  }
}
