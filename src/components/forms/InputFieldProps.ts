import type { FieldFrameProps } from '@/components/shared/FieldFrame';
import type { InputValue } from '@/domain/forms/types';

export interface InputFieldProps extends Omit<FieldFrameProps, 'children'> {
  value: InputValue;
  onChange: (value: InputValue) => void;
}
