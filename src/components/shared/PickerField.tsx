import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type PickerChoice, PickerSheet } from './PickerSheet';
import { SelectField } from './SelectField';

interface PickerFieldProps<Value> {
  label: string;
  hint?: string;
  /** Shown when `selectedValue` is none of `choices`. */
  placeholder?: string;
  choices: PickerChoice<Value>[];
  selectedValue: Value;
  /** Not called when the user picks `selectedValue` again. */
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A `SelectField` with its `PickerSheet`. */
export function PickerField<Value>({
  label,
  hint,
  placeholder,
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
        hint={hint}
        placeholder={placeholder}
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
