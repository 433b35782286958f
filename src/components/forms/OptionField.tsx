import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { PickerSheet } from '@/components/shared/PickerSheet';
import { Row } from '@/components/shared/Row';
import { SelectField } from '@/components/shared/SelectField';
import type { FieldDefinition } from '@/domain/forms/types';

import type { InputFieldProps } from './InputFieldProps';

interface OptionFieldProps extends InputFieldProps {
  field: FieldDefinition;
}

const MAX_CHIP_COUNT = 8;

/** A single or multiple choice: chips when it is short, and a searchable list when it is long. */
export function OptionField({
  field,
  value,
  onChange,
  ...frameProps
}: OptionFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const isMultiple = field.type === 'multipleChoice';
  const role = isMultiple ? 'checkbox' : 'radio';
  const selectedOptions = value === null ? [] : [value].flat().map(String);
  const options = uniq([...field.options, ...selectedOptions]);

  function handleSelect(option: string): void {
    if (isMultiple) {
      const toggledOptions = xor(selectedOptions, [option]);
      const orderedOptions = options.filter((other) => toggledOptions.includes(other));
      onChange(orderedOptions.length === 0 ? null : orderedOptions);
    } else {
      onChange(option === value && !field.required ? null : option);
      setIsListOpen(false);
    }
  }

  if (options.length <= MAX_CHIP_COUNT) {
    return (
      <FieldFrame {...frameProps}>
        <Row>
          {options.map((option) => (
            <Chip
              key={option}
              role={role}
              label={option}
              isSelected={selectedOptions.includes(option)}
              onPress={() => handleSelect(option)}
            />
          ))}
        </Row>
      </FieldFrame>
    );
  }
  return (
    <>
      <SelectField
        {...frameProps}
        valueText={value === null ? null : selectedOptions.join(', ')}
        placeholder={t('forms.choose')}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <PickerSheet
          title={field.label}
          choices={options.map((option) => ({ value: option, label: option }))}
          selectedValues={selectedOptions}
          control={role}
          footer={
            isMultiple && <Button label={t('common.done')} onPress={() => setIsListOpen(false)} />
          }
          onSelect={handleSelect}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
