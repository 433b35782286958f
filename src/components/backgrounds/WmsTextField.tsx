import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/shared/TextField';
import type { WmsFormValues } from '@/domain/backgrounds/wmsForm';

interface WmsTextFieldProps extends Omit<TextFieldProps, 'label'> {
  control: Control<WmsFormValues>;
  name: 'url' | 'username' | 'password' | 'name' | 'layerName' | 'crsCode';
  /** Makes the field required, and shows when it is not valid. */
  invalidText?: string;
}

export function WmsTextField({
  control,
  name,
  invalidText,
  ...fieldProps
}: WmsTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      label={t(`backgrounds.wms.fields.${name}`)}
      isRequired={invalidText !== undefined}
      error={fieldState.invalid ? invalidText : undefined}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
