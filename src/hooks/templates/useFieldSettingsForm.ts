import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type FieldSettings,
  parseFieldSettings,
  toFieldSettings,
} from '@/domain/forms/fieldSettings';
import type { FieldDefinition } from '@/domain/forms/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useNotifications } from '@/hooks/useNotifications';
import { describeFieldProblem } from '@/i18n/describeField';

export interface FieldSettingsForm {
  settings: FieldSettings;
  hasChanges: boolean;
  getError: (name: keyof FieldSettings) => string | undefined;
  updateSettings: (changes: Partial<FieldSettings>) => void;
  submitSettings: () => void;
}

export function useFieldSettingsForm(
  field: FieldDefinition,
  onSubmit: (field: Omit<FieldDefinition, 'key'>) => void,
): FieldSettingsForm {
  const { t } = useTranslation();
  const { showToast } = useNotifications();
  const formatters = useFormatters();

  const schema = z.custom<FieldSettings>().transform((settings, context) => {
    const parsed = parseFieldSettings(settings, formatters.language);
    const addIssue = (name: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    for (const { name, problem } of parsed.numberProblems) {
      addIssue(name, describeFieldProblem(t, formatters, parsed.field, problem));
    }
    for (const { name, problem } of parsed.problems) {
      addIssue(name, t(`templates.problems.${problem}`));
    }
    return parsed.field;
  });
  const form = useForm({
    defaultValues: toFieldSettings(field, formatters.language),
    resolver: zodResolver(schema),
  });
  const settings = useWatch({ control: form.control, compute: (values: FieldSettings) => values });
  const { errors, isDirty, isSubmitted } = form.formState;

  return {
    settings,
    hasChanges: isDirty,
    getError: (name) => errors[name]?.message,
    updateSettings(changes) {
      form.setValues(changes, { shouldDirty: true });
      if (isSubmitted) void form.trigger();
    },
    submitSettings: () =>
      void form.handleSubmit(onSubmit, () =>
        showToast(t('templates.problems.summary'), 'danger'),
      )(),
  };
}
