import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { NumberField } from '@/components/shared/NumberField';
import type { TextFieldProps } from '@/components/shared/TextField';
import type { ProjectFormControl } from '@/hooks/projects/useProjectForm';

interface ProjectNumberFieldProps extends TextFieldProps {
  control: ProjectFormControl;
  name: 'threshold' | 'avgMinSamples' | 'avgMaxSeconds';
}

export function ProjectNumberField({
  control,
  name,
  ...fieldProps
}: ProjectNumberFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <NumberField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
        />
      )}
    />
  );
}
