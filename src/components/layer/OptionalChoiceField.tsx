import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Choice } from '@/components/shared/ChoiceChips';
import { PickerSheet } from '@/components/shared/PickerSheet';
import { SelectField } from '@/components/shared/SelectField';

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
  const [isOpen, setIsOpen] = useState(false);
  const noChoice: Choice<string | null> = { value: null, label: t('common.none') };
  const selectedChoice = choices.find((choice) => choice.value === value) ?? noChoice;

  function handleSelect(newValue: string | null): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        valueText={selectedChoice.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          choices={[noChoice, ...choices]}
          selectedValues={[selectedChoice.value]}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
