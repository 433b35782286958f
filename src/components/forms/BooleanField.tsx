import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FieldFrame } from '@/components/shared/FieldFrame';
import type { InputValue } from '@/domain/forms/types';

import type { InputFieldProps } from './InputFieldProps';

/** Two chips and not a switch, so that "No" differs from no answer. */
export function BooleanField({ value, onChange, ...frameProps }: InputFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame {...frameProps}>
      <ChoiceChips<InputValue>
        choices={[
          { value: true, label: t('common.yes') },
          { value: false, label: t('common.no') },
        ]}
        selectedValue={value}
        onSelect={(answer) => onChange(answer === value && !frameProps.isRequired ? null : answer)}
      />
    </FieldFrame>
  );
}
