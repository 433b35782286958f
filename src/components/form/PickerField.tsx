import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type PickerChoice, PickerSheet } from '@/components/shared/PickerSheet';
import { SelectField } from '@/components/shared/SelectField';

interface PickerFieldProps<Value> {
  label: string;
  choices: PickerChoice<Value>[];
  selectedValue: Value;
  /** Not called when the user picks the selected value again. */
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A `SelectField` with its `PickerSheet`. */
export function PickerField<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
  style,
}: PickerFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = choices.find(({ value }) => value === selectedValue);

  function handleSelect(value: Value): void {
    setIsOpen(false);
    if (value !== selectedValue) onSelect(value);
  }

  return (
    <>
      <SelectField
        label={label}
        valueText={selectedChoice?.label ?? null}
        style={style}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          choices={choices}
          selectedValues={[selectedValue]}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
