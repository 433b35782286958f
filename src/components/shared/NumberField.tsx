import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

type NumberFieldProps = TextFieldProps & { allowsNegative?: boolean };

// The iOS number pads have no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Holds the raw text that the user types. Read it with `parseTypedNumber`. */
export function NumberField({
  allowsNegative = false,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  return (
    <TextField
      keyboardType={allowsNegative ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      returnKeyType="done"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
