import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Choice } from '@/components/shared/ChoiceChips';
import { PickerField } from '@/components/shared/PickerField';

interface OptionalChoiceFieldProps {
  label: string;
  hint?: string;
  choices: Choice<string>[];
  value: string | null;
  onChange: (value: string | null) => void;
}

/** A select field whose first choice is "None". */
export function OptionalChoiceField({
  label,
  hint,
  choices,
  value,
  onChange,
}: OptionalChoiceFieldProps): ReactElement {
  const { t } = useTranslation();
  const noChoice: Choice<string | null> = { value: null, label: t('common.none') };

  return (
    <PickerField
      label={label}
      hint={hint}
      choices={[noChoice, ...choices]}
      placeholder={noChoice.label}
      selectedValue={value}
      onSelect={onChange}
    />
  );
}
