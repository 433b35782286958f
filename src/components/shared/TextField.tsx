import type { ReactElement } from 'react';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = Omit<FieldFrameProps, 'children'> & Omit<InputBoxProps, 'hasError'>;

export function TextField({
  label,
  isRequired,
  error,
  hint,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <FieldFrame label={label} isRequired={isRequired} error={error} hint={hint} style={style}>
      <InputBox aria-label={label} hasError={error !== undefined} {...inputProps} />
    </FieldFrame>
  );
}
