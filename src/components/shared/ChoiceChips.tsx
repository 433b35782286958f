import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { Row } from './Row';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChoiceChipsProps<Value> {
  choices: readonly Choice<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function ChoiceChips<const Value>({
  choices,
  selectedValue,
  onSelect,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <Row>
      {choices.map(({ value, label, detail }, index) => (
        <Chip
          key={index}
          label={label}
          detail={detail}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </Row>
  );
}
